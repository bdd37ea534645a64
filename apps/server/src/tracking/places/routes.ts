// The routes for places, their visits, and "who was here?".
import { DAY } from '@fleet/core/common';
import { MAX_VISIT_SPAN_DAYS, placeRoutes } from '@fleet/core/tracking';
import { conflict, type Db, found, invalid, paginate, type Platform } from '@fleet/server/platform';
import { findVisits } from './visits';

const DEFAULT_SPAN_MS = 7 * DAY;
/** Every history answer reads them all. */
const MAX_PLACES = 10_000;

export function servePlaces(platform: Platform): void {
  const { http, clock } = platform;
  const read = async (db: Db, id: string) =>
    found(
      await db.selectFrom('places').selectAll().where('id', '=', id).executeTakeFirst(),
      'Place',
    );

  function spanOf(query: { from?: string; to?: string }) {
    const to = query.to ? Date.parse(query.to) : clock.now();
    const from = query.from ? Date.parse(query.from) : to - DEFAULT_SPAN_MS;
    if (to <= from) throw invalid({ to: 'The end must come after the start' });
    // A month of local days can be an hour longer than it looks.
    if (to - from >= (MAX_VISIT_SPAN_DAYS + 1) * DAY) {
      throw invalid({ from: `Search at most ${MAX_VISIT_SPAN_DAYS} days at a time` });
    }
    return { from, to };
  }

  http.route(placeRoutes.list, ({ db, query }) =>
    paginate(db.selectFrom('places').selectAll(), query, { name: 'name', id: 'id' }),
  );
  http.route(placeRoutes.read, ({ db, params }) => read(db, params.id));
  http.route(placeRoutes.create, async ({ db, body }) => {
    const last = await db
      .selectFrom('places')
      .select('id')
      .offset(MAX_PLACES - 1)
      .limit(1)
      .execute();
    if (last.length > 0) {
      throw conflict(`An organization can have ${MAX_PLACES.toLocaleString('en')} places`);
    }
    return db.insertInto('places').values(body).returningAll().executeTakeFirstOrThrow();
  });
  http.route(placeRoutes.update, async ({ db, params: { id }, body }) => {
    const { name, shape } = { ...(await read(db, id)), ...body };
    await db.updateTable('places').set({ name, shape }).where('id', '=', id).execute();
    return { id, name, shape };
  });
  http.route(placeRoutes.remove, async ({ db, params: { id } }) => {
    await read(db, id);
    await db.deleteFrom('places').where('id', '=', id).execute();
  });

  http.route(placeRoutes.visits, async ({ db, params, query }) =>
    findVisits(platform, db, (await read(db, params.id)).shape, spanOf(query)),
  );
  http.route(placeRoutes.whoWasHere, ({ db, query }) => {
    const { lat, lon, radiusM } = query;
    return findVisits(platform, db, { kind: 'circle', lat, lon, radiusM }, spanOf(query));
  });
}
