// One group commit: drops repeats, stores the rest, and moves the markers, all or nothing.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE, groupBy } from '@fleet/core/common';
import type { IngestResult } from '@fleet/core/tracking';
import { NEVER } from '@fleet/core/trips';
import type { Database, Platform } from '@fleet/server/platform';
import type { TrackId } from '../schema';
import { forEachTrack } from '../store/bulk';
import { compareReports, packReports, type StoredReport } from '../store/packing';
import { readRanges, type TrackRange, utcDayOf } from '../store/reading';
import { createMarkerCache, type Head, takeHeads } from './heads';
import { AHEAD_LIMIT_MS, type Marker, moveMarker, packMarker } from './marker';

/** Reports for one track from one sender. With none, it only brings the marker up to the time. */
export interface Delivery extends TrackId {
  reports: StoredReport[];
  arrivedAt: number;
  /** Counted into as the commit goes. */
  result: IngestResult;
}

interface Change extends TrackId {
  seq: number;
  marker: Marker;
  arrivals: { report: StoredReport; delivery: Delivery }[];
  /** What is stored already, wherever it could matter. */
  stored: StoredReport[];
  fresh: StoredReport[];
  isDue: boolean;
  shown: boolean;
}

const LOOK_AHEAD_MS = 10 * MINUTE;

function arrivalsOf(deliveries: Delivery[], { sealedBefore }: Head) {
  const arrivals: Change['arrivals'] = [];
  for (const delivery of deliveries) {
    for (const report of delivery.reports) {
      if (report.ts < sealedBefore) delivery.result.discarded++;
      else arrivals.push({ report, delivery });
    }
  }
  return arrivals.sort((a, b) => compareReports(a.report, b.report));
}

/** Where a repeat could hide, or a report whose time has come. A live report needs neither. */
function rangeToRead({ orgId, track, marker, arrivals, isDue }: Change, now: number) {
  const from = Math.min(arrivals[0]?.report.ts ?? Infinity, isDue ? marker.dueTs : Infinity);
  const newestOld = arrivals.findLast(({ report }) => report.ts <= marker.storedTs)?.report.ts;
  const to = Math.max(newestOld ?? NEVER, isDue ? now + LOOK_AHEAD_MS : NEVER);
  return from <= to ? { orgId, track, from, to } : undefined;
}

function releaseDue(change: Change, now: number) {
  const { marker, stored } = change;
  for (const report of stored) {
    if (report.ts >= marker.dueTs && report.ts <= now) moveMarker(marker, report);
  }
  const beyond = marker.storedTs > now + LOOK_AHEAD_MS ? now + LOOK_AHEAD_MS : NEVER;
  const waiting = stored.find(({ ts }) => ts > Math.max(now, marker.reportTs));
  marker.dueTs = waiting?.ts ?? beyond;
  change.shown = true;
}

function takeArrivals(change: Change, now: number) {
  const { marker, stored, fresh } = change;
  let next = 0;
  for (const { report, delivery } of change.arrivals) {
    let old = stored[next];
    while (old && compareReports(old, report) < 0) old = stored[++next];
    const last = fresh.at(-1);
    if ((old && !compareReports(old, report)) || (last && !compareReports(last, report))) {
      delivery.result.duplicates++;
      continue;
    }
    delivery.result.stored++;
    fresh.push(report);
    marker.storedTs = Math.max(marker.storedTs, report.ts);
    if (report.ts < marker.ts) continue;
    change.shown = true;
    marker.lastReportAt = Math.max(marker.lastReportAt, Math.min(report.ts, delivery.arrivedAt));
    if (report.ts <= now + AHEAD_LIMIT_MS) moveMarker(marker, report);
    else if (marker.dueTs === NEVER || report.ts < marker.dueTs) marker.dueTs = report.ts;
  }
}

/** A row for each UTC day of a change. The first also carries the change's marker. */
function rowsOf(change: Change) {
  const { orgId, track, fresh } = change;
  const isOneDay = utcDayOf(fresh[0]?.ts ?? 0) === utcDayOf(fresh.at(-1)?.ts ?? 0);
  const days = isOneDay ? [fresh] : [...groupBy(fresh, ({ ts }) => utcDayOf(ts)).values()];
  return days.map((reports, index) => ({ orgId, track, change, reports, isFirst: index === 0 }));
}

const store = (database: Database, changes: Change[]) =>
  forEachTrack(
    database,
    changes.flatMap(rowsOf),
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
    `, batches as (
       insert into position_batches
       select org_id, track, seq, first_ts, last_ts, count, data from given where count > 0
     )
     insert into tracks (org_id, track, seq, shown_seq, due_ts, marker)
     select org_id, track, seq, shown_seq, nullif(due_ts, ${NEVER}), marker
     from given where marker is not null
     on conflict (org_id, track) do update set seq = excluded.seq, due_ts = excluded.due_ts,
       shown_seq = greatest(tracks.shown_seq, excluded.shown_seq), marker = excluded.marker`,
  );

export function createCommitter({ database, clock, live }: Platform) {
  const cache = createMarkerCache(database);

  async function plan(deliveries: Delivery[], now: number) {
    const byOrg = groupBy(deliveries, ({ orgId }) => orgId);
    const heads = await takeHeads(database, [...byOrg.keys()]);
    await cache.catchUp(heads);
    const changes = heads.flatMap((head) =>
      [...groupBy(byOrg.get(head.orgId) ?? [], ({ track }) => track)].map(
        ([track, own]): Change => {
          // Changed in place: a commit that fails empties the cache.
          const marker = cache.get(track);
          return {
            orgId: head.orgId,
            track,
            seq: head.seq,
            marker,
            arrivals: arrivalsOf(own, head),
            stored: [],
            fresh: [],
            isDue: marker.dueTs !== NEVER && marker.dueTs <= now,
            shown: false,
          };
        },
      ),
    );
    const readers: Change[] = [];
    const ranges: TrackRange[] = [];
    for (const change of changes) {
      const range = rangeToRead(change, now);
      if (range) ranges[readers.push(change) - 1] = range;
    }
    const stored = await readRanges(database, ranges);
    readers.forEach((change, index) => (change.stored = stored[index] ?? []));
    return { heads, changes };
  }

  async function write(deliveries: Delivery[], meanwhile: () => void) {
    const now = clock.now();
    const { heads, changes } = await plan(deliveries, now);
    for (const change of changes) {
      if (change.isDue) releaseDue(change, now);
      takeArrivals(change, now);
    }
    const changed = changes.filter(({ fresh, isDue }) => fresh.length > 0 || isDue);
    await Promise.all([
      store(database, changed),
      nextTurn().then(() => database.detached(meanwhile)),
    ]);
    const shownOrgs = new Set(changed.filter(({ shown }) => shown).map(({ orgId }) => orgId));
    for (const orgId of shownOrgs) live.changed(orgId, ['positions']);
    database.afterCommit(() => cache.committed(heads));
  }

  /** Resolves once all of it is on disk. One call at a time. `meanwhile` runs as the database writes. */
  return (deliveries: Delivery[], meanwhile: () => void) =>
    database
      .transaction(() => write(deliveries, meanwhile))
      .catch((error: unknown) => {
        cache.clear();
        throw error;
      });
}
