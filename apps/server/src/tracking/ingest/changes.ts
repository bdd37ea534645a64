// What a commit's reports change: which of them are new, and where each marker moves.
import { MINUTE } from '@fleet/core/common';
import { NEVER } from '@fleet/core/trips';
import type { Database } from '@fleet/server/platform';
import type { TrackId } from '../schema';
import { compareReports, type StoredReport } from '../store/packing';
import { readRanges, type TrackRange } from '../store/reading';
import type { MarkerCache } from './heads';
import { AHEAD_LIMIT_MS, type Marker, moveMarker } from './marker';

/** Reports for one track from one sender. With none, it only brings the marker up to the time. */
export interface Delivery extends TrackId {
  reports: StoredReport[];
  arrivedAt: number;
  /** Counted by the commit. The rest of the reports were too old to keep. */
  stored: number;
  duplicates: number;
}

interface Arrival {
  report: StoredReport;
  delivery: Delivery;
}

export interface Change extends TrackId {
  seq: number;
  marker: Marker;
  arrivals: Arrival[];
  /** What is stored already, wherever it could matter. */
  stored: StoredReport[];
  fresh: StoredReport[];
  isDue: boolean;
  shown: boolean;
}

const LOOK_AHEAD_MS = 10 * MINUTE;

const inOrder = (a: Arrival, b: Arrival) => compareReports(a.report, b.report);

/** A change for each track, with its arrivals in order. */
function changesOf(deliveries: Delivery[], cache: MarkerCache, now: number) {
  const changes = new Map<number, Change>();
  for (const delivery of deliveries) {
    const { orgId, track } = delivery;
    const { seq, sealedBefore } = cache.head(orgId);
    delivery.stored = delivery.duplicates = 0;
    let change = changes.get(track);
    if (!change) {
      const marker = cache.get(track);
      const isDue = marker.dueTs !== NEVER && marker.dueTs <= now;
      change = {
        orgId,
        track,
        seq: seq + 1,
        marker,
        arrivals: [],
        stored: [],
        fresh: [],
        isDue,
        shown: false,
      };
      changes.set(track, change);
    }
    for (const report of delivery.reports) {
      if (report.ts >= sealedBefore) change.arrivals.push({ report, delivery });
    }
  }
  for (const { arrivals } of changes.values()) if (arrivals.length > 1) arrivals.sort(inOrder);
  return [...changes.values()];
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
      delivery.duplicates++;
      continue;
    }
    delivery.stored++;
    fresh.push(report);
    marker.storedTs = Math.max(marker.storedTs, report.ts);
    if (report.ts < marker.ts) continue;
    change.shown = true;
    marker.lastReportAt = Math.max(marker.lastReportAt, Math.min(report.ts, delivery.arrivedAt));
    if (report.ts <= now + AHEAD_LIMIT_MS) moveMarker(marker, report);
    else if (marker.dueTs === NEVER || report.ts < marker.dueTs) marker.dueTs = report.ts;
  }
}

/** Moves the cached markers in place, and counts into the deliveries. */
export async function planChanges(
  database: Database,
  cache: MarkerCache,
  deliveries: Delivery[],
  now: number,
): Promise<Change[]> {
  const changes = changesOf(deliveries, cache, now);
  const readers: Change[] = [];
  const ranges: TrackRange[] = [];
  for (const change of changes) {
    const range = rangeToRead(change, now);
    if (range) ranges[readers.push(change) - 1] = range;
  }
  const stored = await readRanges(database, ranges);
  readers.forEach((change, index) => (change.stored = stored[index] ?? []));
  for (const change of changes) {
    if (change.isDue) releaseDue(change, now);
    takeArrivals(change, now);
  }
  return changes.filter(({ fresh, isDue }) => fresh.length > 0 || isDue);
}
