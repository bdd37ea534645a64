// The live map's data: every vehicle's marker, or those that changed since a cursor.
import { roundTo, toIso } from '@fleet/core/common';
import { type Feed, positionRoutes } from '@fleet/core/tracking';
import { NEVER } from '@fleet/core/trips';
import { type Db, invalid, isAnyOf, type Platform } from '@fleet/server/platform';
import { sql } from 'kysely';
import { takeHeads } from './ingest/heads';
import { latestPosition, markerView, unpackMarker } from './ingest/marker';

async function changesSince(db: Db, cursor: string | undefined) {
  if (cursor && !/^\d{1,15}$/.test(cursor)) {
    throw invalid({ since: 'Use the "cursor" of the previous answer' });
  }
  const head = (await db.selectFrom('trackHeads').select('seq').executeTakeFirst())?.seq ?? 0;
  // A cursor from the future was given out before the data was restored from a backup.
  const whole = !cursor || Number(cursor) > head;
  const since = whole ? 0 : Number(cursor);
  const rows = await db
    .selectFrom('tracks')
    .select(['track', 'listed', 'shownSeq', 'marker'])
    .select(({ ref }) => ref('vehicleId').$notNull().as('vehicleId'))
    .select(sql<boolean>`listed_seq > ${since}`.as('isNew'))
    .where('shownSeq', '>', since)
    .orderBy('track')
    .execute();
  return {
    whole,
    cursor: String(rows.reduce((newest, row) => Math.max(newest, row.shownSeq), head)),
    listed: rows.filter((row) => row.listed),
    removed: whole ? [] : rows.filter((row) => !row.listed && row.isNew),
  };
}

function toFeed(changes: Awaited<ReturnType<typeof changesSince>>, serverTime: number): Feed {
  const { listed } = changes;
  const markers = listed.map((row) => unpackMarker(row.marker));
  const views = markers.map(markerView);
  const column = (value: (view: NonNullable<(typeof views)[number]>) => number | null) =>
    views.map((view) => view && value(view));
  return {
    cursor: changes.cursor,
    serverTime,
    whole: changes.whole,
    ids: Object.fromEntries(
      listed.filter((row) => row.isNew).map((row) => [row.track, row.vehicleId]),
    ),
    removed: changes.removed.map((row) => row.track),
    key: listed.map((row) => row.track),
    reportAge: markers.map(({ lastReportAt }) =>
      lastReportAt === NEVER ? null : serverTime - lastReportAt,
    ),
    fixAge: column((view) => view.lastReportAt - view.ts),
    parkedAge: column((view) => view.parkedSince && view.lastReportAt - view.parkedSince),
    lat: column((view) => roundTo(view.lat, 6)),
    lon: column((view) => roundTo(view.lon, 6)),
    speedKmh: column((view) => view.speedKmh),
    heading: column((view) => Math.round(view.heading)),
    ignition: column((view) => Number(view.ignition)),
  };
}

export function serveLatest({ http, database, clock, effects, live }: Platform) {
  effects.on('vehicleSaved', async ({ orgId, ids }) => {
    const [head] = await takeHeads(database, [orgId]);
    await database.query(
      `insert into tracks (org_id, track, vehicle_id, listed, shown_seq, listed_seq)
       select org_id, key, id, archived_at is null and status <> 'retired', $3, $3
       from vehicles where org_id = $1 and id = any($2)
       on conflict (org_id, track) do update
         set listed = excluded.listed, shown_seq = $3, listed_seq = $3`,
      [orgId, ids, head?.seq],
    );
    live.changed(orgId, ['positions']);
  });

  const unchecked = { checkAnswer: false };
  http.route(
    positionRoutes.latest,
    async ({ db, query }) => {
      const { listed, removed, cursor } = await changesSince(db, query.since);
      const now = clock.now();
      return {
        items: listed.map((row) => latestPosition(row.vehicleId, unpackMarker(row.marker), now)),
        removed: removed.map((row) => row.vehicleId),
        cursor,
        serverTime: toIso(now),
      };
    },
    unchecked,
  );
  http.route(
    positionRoutes.feed,
    async ({ db, query }) => toFeed(await changesSince(db, query.since), clock.now()),
    unchecked,
  );

  /** A vehicle that never reported has the state `none`. */
  async function latestOf(orgId: number, vehicleIds: readonly string[]) {
    const rows = await database
      .forOrg(orgId)
      .selectFrom('vehicles')
      .innerJoin('tracks', 'tracks.track', 'vehicles.key')
      .select(['id', 'marker'])
      .where(isAnyOf('id', vehicleIds))
      .execute();
    const markers = new Map(rows.map((row) => [row.id, row.marker]));
    return (id: string) => latestPosition(id, unpackMarker(markers.get(id)), clock.now());
  }

  return {
    latest: async (orgId: number, vehicleId: string) =>
      (await latestOf(orgId, [vehicleId]))(vehicleId),
    latestOfMany: async (orgId: number, vehicleIds: readonly string[]) =>
      vehicleIds.map(await latestOf(orgId, vehicleIds)),
  };
}
export type Latest = ReturnType<typeof serveLatest>;
