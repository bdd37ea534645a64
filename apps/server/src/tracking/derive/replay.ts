// Runs one task's reports through the logbook, and says what to save.
import { DAY, HOUR } from '@fleet/core/common';
import {
  type Logbook,
  logReport,
  NEVER,
  type PeriodAt,
  type Segment,
  takeFinishedTallies,
  talliesSoFar,
  type Tally,
} from '@fleet/core/trips';
import type { DerivedFix, TrackId } from '../schema';
import { jsonBytes } from '../store/bulk';
import type { StoredReport } from '../store/packing';
import type { Task } from './plan';

export interface Checkpoint extends TrackId {
  ts: number;
  logbook: Buffer;
}

export interface ClosedSegment extends TrackId {
  closedTs: number;
  segment: Segment;
  /** Of a trip, once it has been traced. */
  traced?: { path: Buffer; level: number; cells: string };
}

export interface Replay extends TrackId {
  task: Task;
  reports: StoredReport[];
  book: Logbook;
  /** It went through the newest report derived so far, so `book` is the new head. */
  reachedHead: boolean;
  checkpoints: Checkpoint[];
  closed: ClosedSegment[];
  /** These replace the totals of the periods that start from `totalsFrom` until `totalsUntil`. */
  tallies: Tally[];
  totalsFrom: number;
  totalsUntil: number;
  fixes: DerivedFix[];
  startedTrips: { ts: number; driverId: string | null }[];
}

const tripStart = ({ drive }: Logbook) => (drive?.farFixes ? drive.start.ts : undefined);

export function replay(
  task: Task,
  reports: StoredReport[],
  periodAt: PeriodAt,
  now: number,
): Replay {
  const { orgId, track, start: book } = task;
  // `start` may be the head itself, and is changed in place.
  const reachedHead = task.to >= task.head.ts;
  const knownTrip = tripStart(task.head);
  const totalsFrom = book.tallies[0]?.from ?? NEVER;
  const freshFrom = task.freshFrom ?? Infinity;
  const context = { periodAt, closed: [] as Segment[] };
  const checkpoints: Checkpoint[] = [];
  const closed: ClosedSegment[] = [];
  const tallies: Tally[] = [];
  const fixes: DerivedFix[] = [];
  const tripStarts: number[] = [];

  function checkpoint() {
    tallies.push(...takeFinishedTallies(book));
    if (book.ts !== NEVER) {
      checkpoints.push({ orgId, track, ts: book.ts, logbook: jsonBytes(book) });
    }
  }

  for (const report of reports) {
    // Late data is mostly recent, so recent days get the closer checkpoints.
    const every = report.ts > now - DAY ? HOUR : DAY;
    if (Math.floor(report.ts / every) !== Math.floor(book.ts / every)) checkpoint();
    if (logReport(book, report, context) && report.ts >= freshFrom) {
      const { ts, lat, lon, speedKmh } = book.follower;
      fixes.push({ ts, lat, lon, speedKmh });
    }
    for (let segment; (segment = context.closed.shift());) {
      closed.push({ orgId, track, closedTs: report.ts, segment });
      if (segment.kind === 'trip' && segment.to >= freshFrom) tripStarts.push(segment.from);
    }
  }

  if (reachedHead) {
    tallies.push(...takeFinishedTallies(book), ...talliesSoFar(book));
    const underWay = tripStart(book);
    if (underWay !== undefined && book.ts >= freshFrom) tripStarts.push(underWay);
  } else if (reports.length > 0) checkpoint();

  return {
    orgId,
    track,
    task,
    reports,
    book,
    reachedHead,
    checkpoints,
    closed,
    tallies,
    totalsFrom,
    totalsUntil: reachedHead ? Number.MAX_SAFE_INTEGER : (book.tallies[0]?.from ?? NEVER),
    fixes,
    startedTrips: tripStarts
      .filter((ts) => ts !== knownTrip)
      .map((ts) => ({ ts, driverId: periodAt(ts).driverId })),
  };
}
