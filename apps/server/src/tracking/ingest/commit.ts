// One group commit: drops repeats, stores the rest, and moves the markers, all or nothing.
import { MINUTE } from '@fleet/core/common';
import type { IngestResult } from '@fleet/core/tracking';
import { NEVER } from '@fleet/core/trips';
import type { Platform } from '@fleet/server/platform';
import type { TrackId } from '../schema';
import { forEachTrack, groupBy } from '../store/bulk';
import { compareReports, packReports, type StoredReport } from '../store/packing';
import { readRanges, type TrackRange, utcDayOf } from '../store/reading';
import { createMarkerCache, type Head, takeHeads } from './heads';
import { AHEAD_LIMIT_MS, type Marker, moveMarker, newMarker, packMarker } from './marker';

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

function batchesOf({ orgId, track, seq, fresh }: Change) {
  const days = [...groupBy(fresh, ({ ts }) => utcDayOf(ts)).values()];
  return days.map((reports) => ({ orgId, track, seq, reports }));
}
type Batch = ReturnType<typeof batchesOf>[number];

export function createCommitter({ database, clock, live }: Platform) {
  const cache = createMarkerCache(database);

  async function plan(deliveries: Delivery[], now: number) {
    const byOrg = groupBy(deliveries, ({ orgId }) => orgId);
    const heads = await takeHeads(database, [...byOrg.keys()]);
    await cache.catchUp(heads);
    const changes = heads.flatMap((head) =>
      [...groupBy(byOrg.get(head.orgId) ?? [], ({ track }) => track)].map(
        ([track, own]): Change => {
          const marker = { ...(cache.get(track) ?? newMarker()) };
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

  const storeBatches = (batches: Batch[]) =>
    forEachTrack(
      database,
      batches,
      {
        seq: ['int8', ({ seq }) => seq],
        first_ts: ['int8', ({ reports }) => reports[0].ts],
        last_ts: ['int8', ({ reports }) => reports.at(-1)?.ts ?? NEVER],
        count: ['int', ({ reports }) => reports.length],
        data: ['bytea', ({ reports }) => packReports(reports)],
      },
      'insert into position_batches select * from given',
    );

  const storeMarkers = (changes: Change[]) =>
    forEachTrack(
      database,
      changes,
      {
        seq: ['int8', ({ seq }) => seq],
        shown_seq: ['int8', ({ seq, shown }) => (shown ? seq : 0)],
        due_ts: ['int8', ({ marker }) => (marker.dueTs === NEVER ? null : marker.dueTs)],
        marker: ['bytea', ({ marker }) => packMarker(marker)],
      },
      `insert into tracks (org_id, track, seq, shown_seq, due_ts, marker) select * from given
       on conflict (org_id, track) do update set seq = excluded.seq, due_ts = excluded.due_ts,
         shown_seq = greatest(tracks.shown_seq, excluded.shown_seq), marker = excluded.marker`,
    );

  async function write(deliveries: Delivery[]) {
    const now = clock.now();
    const { heads, changes } = await plan(deliveries, now);
    for (const change of changes) {
      if (change.isDue) releaseDue(change, now);
      takeArrivals(change, now);
    }
    const changed = changes.filter(({ fresh, isDue }) => fresh.length > 0 || isDue);
    await Promise.all([storeBatches(changed.flatMap(batchesOf)), storeMarkers(changed)]);
    const shownOrgs = new Set(changed.filter(({ shown }) => shown).map(({ orgId }) => orgId));
    for (const orgId of shownOrgs) live.changed(orgId, ['positions']);
    database.afterCommit(() => cache.committed(heads, changed));
  }

  /** Resolves once all of it is on disk. One call at a time. */
  return (deliveries: Delivery[]) =>
    database
      .transaction(() => write(deliveries))
      .catch((error: unknown) => {
        cache.clear();
        throw error;
      });
}
