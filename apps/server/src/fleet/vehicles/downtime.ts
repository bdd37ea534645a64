// Downtime: intervals entered by hand, and time in the workshop.
import { toIso } from '@fleet/core/common';
import { coveredMs, downtimeRoutes, type Span } from '@fleet/core/fleet';
import { found, isAnyOf, paginate, type Db, type Platform } from '@fleet/server/platform';
import { checkSpan, overlaps, requireListed } from '../expressions';

export function createDowntime({ http, database, clock }: Platform) {
  const read = async (db: Db, id: string) =>
    found(
      await db.selectFrom('downtime').selectAll().where('id', '=', id).executeTakeFirst(),
      'Downtime',
    );

  http.route(downtimeRoutes.list, ({ db, query }) => {
    const all = db.selectFrom('downtime').selectAll();
    const listed = query.vehicleId ? all.where('vehicleId', '=', query.vehicleId) : all;
    return paginate(listed, query, { from: 'from', id: 'id' }, 'desc');
  });
  http.route(downtimeRoutes.read, ({ db, params }) => read(db, params.id));
  http.route(downtimeRoutes.create, async ({ db, body }) => {
    await requireListed(db, 'vehicles', body.vehicleId);
    checkSpan(body);
    return db.insertInto('downtime').values(body).returningAll().executeTakeFirstOrThrow();
  });
  http.route(downtimeRoutes.update, async ({ db, params, body }) => {
    const changed = { ...(await read(db, params.id)), ...body };
    checkSpan(changed);
    const { from, to, reason } = changed;
    await db
      .updateTable('downtime')
      .set({ from, to, reason })
      .where('id', '=', params.id)
      .execute();
    return changed;
  });
  http.route(downtimeRoutes.remove, async ({ db, params }) => {
    await read(db, params.id);
    await db.deleteFrom('downtime').where('id', '=', params.id).execute();
  });

  return {
    /**
     * Per vehicle that has any, how much of the period so far it was down, and how much it was
     * retired or archived. Overlaps count once, and retired time is not downtime.
     */
    async within(orgId: number, period: Span, vehicleIds?: string[]) {
      const db = database.forOrg(orgId);
      const elapsed = { from: period.from, to: Math.min(period.to, clock.now()) };
      const touching = (table: 'downtime' | 'statusSpans') => {
        const rows = db
          .selectFrom(table)
          .selectAll()
          .where(overlaps(table, toIso(elapsed.from), toIso(elapsed.to)));
        return (vehicleIds ? rows.where(isAnyOf('vehicleId', vehicleIds)) : rows).execute();
      };
      const spans = new Map<string, { all: Span[]; retired: Span[] }>();
      for (const row of [...(await touching('downtime')), ...(await touching('statusSpans'))]) {
        const span = { from: Date.parse(row.from), to: row.to ? Date.parse(row.to) : Infinity };
        const own = spans.get(row.vehicleId) ?? { all: [], retired: [] };
        spans.set(row.vehicleId, own);
        own.all.push(span);
        if (row.status === 'retired') own.retired.push(span);
      }
      return new Map(
        [...spans].map(([vehicleId, { all, retired }]) => {
          const retiredMs = coveredMs(retired, elapsed);
          return [vehicleId, { downMs: coveredMs(all, elapsed) - retiredMs, retiredMs }];
        }),
      );
    },
  };
}
