// The live map's data: every vehicle's marker, or those that changed since a cursor.
import { roundTo, toIso } from '@fleet/core/common';
import { type Feed, positionRoutes } from '@fleet/core/tracking';
import { NEVER } from '@fleet/core/trips';
import { type Db, invalid, isAnyOf, mapInTurns, type Platform } from '@fleet/server/platform';
import { sql } from 'kysely';
import { takeHeads } from './ingest/heads';
import {
  latestPosition,
  MARKER_BYTES,
  markerView,
  Marker,
  packMarker,
  unpackMarker,
} from './ingest/marker';

/** Without `allIds`, only a vehicle that is new since the cursor comes with its id. */
type Entry = [key: number, vehicleId: string | null];

async function changesSince(db: Db, cursor: string | undefined, { allIds = false } = {}) {
  if (cursor && !/^\d{1,15}$/.test(cursor)) {
    throw invalid({ since: 'Use the "cursor" of the previous answer' });
  }
  const head = (await db.selectFrom('trackHeads').select('seq').executeTakeFirst())?.seq ?? 0;
  // A cursor from the future was given out before the data was restored from a backup.
  const whole = !cursor || Number(cursor) > head;
  const since = whole ? 0 : Number(cursor);
  // One row of aggregates: the driver spends more on a row of its own than all the rest costs.
  const changed = await db
    .selectFrom('tracks')
    .select([
      sql<number | null>`max(shown_seq)`.as('newest'),
      sql<Entry[] | null>`json_agg(json_build_array(
        track, case when ${allIds} or listed_seq > ${since} then vehicle_id end
      ) order by track) filter (where listed)`.as('listed'),
      sql<string | null>`encode(string_agg(
        coalesce(marker, ${packMarker(new Marker())}), '' order by track
      ) filter (where listed), 'base64')`.as('markers'),
      sql<[number, string][] | null>`json_agg(json_build_array(track, vehicle_id) order by track)
        filter (where not listed and listed_seq > ${since})`.as('removed'),
    ])
    .where('shownSeq', '>', since)
    .executeTakeFirstOrThrow();
  const listed = changed.listed ?? [];
  const packed = Buffer.from(changed.markers ?? '', 'base64');
  return {
    whole,
    cursor: String(Math.max(head, changed.newest ?? 0)),
    /** The marker is good only during its visit. */
    mapListed<Result>(visit: (entry: Entry, marker: Marker) => Result) {
      const marker = new Marker();
      return mapInTurns(listed, (entry, row) =>
        visit(entry, unpackMarker(packed, row * MARKER_BYTES, marker)),
      );
    },
    removed: whole ? [] : (changed.removed ?? []),
  };
}

async function toFeed(changes: Awaited<ReturnType<typeof changesSince>>, serverTime: number) {
  const { cursor, whole } = changes;
  const feed: Feed = {
    cursor,
    serverTime,
    whole,
    ids: {},
    removed: changes.removed.map(([key]) => key),
    key: [],
    reportAge: [],
    fixAge: [],
    parkedAge: [],
    lat: [],
    lon: [],
    speedKmh: [],
    heading: [],
    ignition: [],
  };
  await changes.mapListed(([key, vehicleId], marker) => {
    const view = markerView(marker);
    const { lastReportAt } = marker;
    if (vehicleId) feed.ids[key] = vehicleId;
    feed.key.push(key);
    feed.reportAge.push(lastReportAt === NEVER ? null : serverTime - lastReportAt);
    feed.fixAge.push(view && lastReportAt - view.ts);
    feed.parkedAge.push(view?.parkedSince == null ? null : lastReportAt - view.parkedSince);
    feed.lat.push(view && roundTo(view.lat, 6));
    feed.lon.push(view && roundTo(view.lon, 6));
    feed.speedKmh.push(view && view.speedKmh);
    feed.heading.push(view && Math.round(view.heading));
    feed.ignition.push(view && Number(view.ignition));
  });
  return feed;
}

export function serveLatest({ http, database, clock, effects, live }: Platform) {
  effects.on('vehicleSaved', async ({ orgId, ids }) => {
    const [head] = await takeHeads(database, [orgId], 1);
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
      const changes = await changesSince(db, query.since, { allIds: true });
      const { removed, cursor } = changes;
      const now = clock.now();
      return {
        items: await changes.mapListed(([, id], marker) => latestPosition(id ?? '', marker, now)),
        removed: removed.map(([, id]) => id),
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
