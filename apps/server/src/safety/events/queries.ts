// Reading events in the API's shape.
import { severities, type PageQuery } from '@fleet/core/common';
import { eventTypes } from '@fleet/core/devices';
import {
  eventStates,
  MAX_OPEN_COUNT,
  type EventFilter,
  type SafetyEvent,
} from '@fleet/core/safety';
import { vehicleLabelSql } from '@fleet/server/fleet';
import { decodeCursor, found, isAnyOf, paginate, type Db } from '@fleet/server/platform';
import { sql } from 'kysely';
import type { SafetyDeps } from '../deps';

const newestFirst = { 'safetyEvents.ts': 'ts', 'safetyEvents.id': 'id' } as const;

const matching = (db: Db, { from, to, ...equal }: EventFilter) =>
  db
    .selectFrom('safetyEvents')
    .where((is) =>
      is.and([
        is.and(equal),
        ...(from ? [is('ts', '>=', from)] : []),
        ...(to ? [is('ts', '<', to)] : []),
      ]),
    );

const choices = (chosen: string | undefined, all: readonly string[]) =>
  sql<object>`unnest(${chosen ? [chosen] : all}::text[])`;

/**
 * The newest page of each combination of state, type and severity. Every one is a short walk
 * along one index, so any filter answers as fast in a million events as in a thousand.
 */
function newestOfEachKind(db: Db, { limit, cursor }: PageQuery, filter: EventFilter) {
  const { state, type, severity, ...span } = filter;
  let newest = matching(db, span)
    .select(['ts', 'id'])
    .where(sql<boolean>`state = each_state and type = each_type and severity = each_severity`)
    .orderBy('ts', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor)
    newest = newest.where(sql<boolean>`(ts, id) < (${sql.join(decodeCursor(cursor, 2))})`);
  return db
    .selectFrom([
      choices(state, eventStates).as('eachState'),
      choices(type, eventTypes).as('eachType'),
      choices(severity, severities).as('eachSeverity'),
    ])
    .crossJoinLateral(newest.as('safetyEvents'))
    .select(['safetyEvents.ts', 'safetyEvents.id']);
}

export function createEventQueries({ platform: { database }, video }: SafetyDeps) {
  /** Newest first. */
  async function readMany(orgId: number, ids: string[]): Promise<SafetyEvent[]> {
    if (ids.length === 0) return [];
    const rows = await database
      .forOrg(orgId)
      .selectFrom('safetyEvents as event')
      .innerJoin('vehicles', 'vehicles.id', 'event.vehicleId')
      .leftJoin('drivers', 'drivers.id', 'event.driverId')
      .leftJoin('users', 'users.id', 'event.assigneeId')
      .select(['event.id', 'vehicleId', 'driverId', 'ts', 'event.type', 'severity', 'state'])
      .select(['lat', 'lon', 'speedKmh', 'sensorData', 'assigneeId'])
      .select(['drivers.name as driverName', 'users.name as assigneeName'])
      .select(vehicleLabelSql().as('vehicleLabel'))
      .where(isAnyOf('event.id', ids))
      .orderBy('ts', 'desc')
      .orderBy('event.id', 'desc')
      .execute();
    const clips = await video.clips.ofEvents(orgId, ids);
    return rows.map((row) => ({
      ...row,
      orgId: String(orgId),
      clipIds: clips.get(row.id)?.map(({ id }) => id) ?? [],
    }));
  }

  return {
    /** A 404 unless it is this organization's. */
    read: async (orgId: number, id: string) => found((await readMany(orgId, [id]))[0], 'Event'),

    async list(orgId: number, { limit, cursor, ...filter }: PageQuery & EventFilter) {
      const db = database.forOrg(orgId);
      const page = { limit, cursor };
      const { items, next } =
        filter.vehicleId || filter.driverId
          ? await paginate(matching(db, filter).select(['ts', 'id']), page, newestFirst, 'desc')
          : await paginate(newestOfEachKind(db, page, filter), page, newestFirst, 'desc');
      const ids = items.map(({ id }) => id);
      return { items: await readMany(orgId, ids), next };
    },

    openCount(orgId: number) {
      const db = database.forOrg(orgId);
      // The order makes the planner take the index, not search the table for the first few.
      const some = matching(db, { state: 'open' })
        .select('type')
        .orderBy('type')
        .limit(MAX_OPEN_COUNT);
      return db
        .selectFrom(some.as('some'))
        .select(({ fn }) => fn.countAll<number>().as('open'))
        .executeTakeFirstOrThrow();
    },
  };
}
export type EventQueries = ReturnType<typeof createEventQueries>;
