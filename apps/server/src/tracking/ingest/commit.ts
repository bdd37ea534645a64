// One group commit: stores the new reports and moves the markers, all or nothing.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { groupBy } from '@fleet/core/common';
import { NEVER } from '@fleet/core/trips';
import type { Database, Platform } from '@fleet/server/platform';
import { forEachTrack } from '../store/bulk';
import { packReports } from '../store/packing';
import { utcDayOf } from '../store/reading';
import { type Change, type Delivery, planChanges } from './changes';
import { advancedHeadsSql, createMarkerCache } from './heads';
import { packMarker } from './marker';

/** A row for each UTC day of each change. The first also carries the change's marker. */
function rowsOf(changes: Change[]) {
  const rows = [];
  for (const change of changes) {
    const { orgId, track, fresh } = change;
    const isOneDay = utcDayOf(fresh[0]?.ts ?? 0) === utcDayOf(fresh.at(-1)?.ts ?? 0);
    const days = isOneDay ? [fresh] : [...groupBy(fresh, ({ ts }) => utcDayOf(ts)).values()];
    for (const reports of days)
      rows.push({ orgId, track, change, reports, isFirst: reports === days[0] });
  }
  return rows;
}

type Row = ReturnType<typeof rowsOf>[number];

/** Gives the organizations whose changes were stored: those that nobody else has committed to. */
const store = (database: Database, changes: Change[]) =>
  forEachTrack<{ orgId: number }, Row>(
    database,
    rowsOf(changes),
    {
      seq: ['int8', ({ change }) => change.seq],
      first_ts: ['int8', ({ reports }) => reports[0]?.ts ?? null],
      last_ts: ['int8', ({ reports }) => reports.at(-1)?.ts ?? null],
      count: ['int', ({ reports }) => reports.length],
      data: ['bytea', ({ reports }) => packReports(reports)],
      shown_seq: ['int8', ({ change }) => (change.shown ? change.seq : 0)],
      due_ts: ['int8', ({ change }) => change.marker.dueTs],
      marker: ['bytea', ({ change, isFirst }) => (isFirst ? packMarker(change.marker) : null)],
    },
    `, ${advancedHeadsSql}, batches as (
       insert into position_batches
       select org_id, track, seq, first_ts, last_ts, count, data from given
       where count > 0 and org_id in (table advanced)
     ), markers as (
       insert into tracks (org_id, track, seq, shown_seq, due_ts, marker)
       select org_id, track, seq, shown_seq, nullif(due_ts, ${NEVER}), marker from given
       where marker is not null and org_id in (table advanced)
       on conflict (org_id, track) do update set seq = excluded.seq, due_ts = excluded.due_ts,
         shown_seq = greatest(tracks.shown_seq, excluded.shown_seq), marker = excluded.marker
     )
     select org_id as "orgId" from advanced`,
    'store-positions',
  );

const orgsOf = (items: { orgId: number }[]) => new Set(items.map(({ orgId }) => orgId));

export function createCommitter(platform: Platform) {
  const { database, clock, live } = platform;
  const cache = createMarkerCache(platform);

  /** Gives the deliveries of the organizations for which nothing was written. */
  async function write(deliveries: Delivery[], meanwhile: () => void) {
    const changes = await planChanges(database, cache, deliveries, clock.now());
    const [advanced] = await Promise.all([
      store(database, changes).then(orgsOf),
      nextTurn().then(() => database.detached(meanwhile)),
    ]);
    const shownOrgs = new Set<number>();
    for (const { orgId, track, shown } of changes) {
      if (!advanced.has(orgId)) cache.spoil(orgId, track);
      else if (shown) shownOrgs.add(orgId);
    }
    advanced.forEach(cache.committed);
    for (const orgId of shownOrgs) live.changed(orgId, ['positions']);
    return deliveries.filter(({ orgId }) => !advanced.has(orgId));
  }

  /** Resolves once all of it is on disk. One call at a time. `meanwhile` runs as the database writes. */
  return async (deliveries: Delivery[], meanwhile: () => void) => {
    try {
      // With no other writer about, one statement does it all, and no lock is waited for first.
      const isAlone = [...orgsOf(deliveries)].every(cache.isLikelyCurrent);
      const left = isAlone ? await write(deliveries, meanwhile) : deliveries;
      if (left.length === 0) return;
      await database.transaction(async () => {
        await cache.lockAndCatchUp([...orgsOf(left)]);
        await write(left, meanwhile);
      });
    } catch (error) {
      cache.clear();
      throw error;
    }
  };
}
