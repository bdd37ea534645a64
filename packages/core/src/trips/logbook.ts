// Turns reports, taken in time order, into trips, stops, idling, gaps and totals.
// Its state is plain JSON, so the work can pause after any report and resume with the same result.
import { MINUTE, SECOND } from '../common';
import type { PositionReport } from '../devices';
import { metersBetween, MOVING_ABOVE_KMH, OFFLINE_AFTER_MS, type Point } from '../tracking';
import {
  type Drive,
  extendDrive,
  haltAt,
  isFar,
  type Moment,
  ONE_PLACE_M,
  settledTallies,
  startDrive,
  type Step,
  stoodMs,
  STOP_AFTER_MS,
} from './drive';
import { follow, Follower, hasFix, NEVER } from './follower';
import { CLEARLY_DRIVING_KMH, ignitionAt } from './ignition';
import { type Segment, segmentAt, tripSegment } from './segments';
import { addTallies, type PeriodAt, spread, type Tally, tallyFor } from './tally';

export const SILENCE_MS = OFFLINE_AFTER_MS;
const IDLE_SHOWN_AFTER_MS = 3 * MINUTE;
/** A receiver that wakes up is often under way before its first fix. */
const SAME_STOP_M = 500;
/** After a cold start, or a phone's sleep, it can be this far on. */
const LATE_FIRST_FIX_M = 3000;
const FALSE_START_MS = 30 * SECOND;
const BACKDATE_MS = MINUTE;
const TOWN_M_PER_MS = 25 / 3600;

interface Stop {
  start: Moment;
  /** Where it stands now, after any shunting too short for a trip. */
  spot: Point;
  /** Where it was lost from sight, if it turned up here without a trip. */
  lostAt: Moment | null;
}

export interface Logbook {
  ts: number;
  ignition: boolean | null;
  follower: Follower;
  speedReported: boolean;
  stop: Stop | null;
  drive: Drive | null;
  idleFrom: Moment | null;
  /** Totals of the periods that can still change, without the drive under way. */
  tallies: Tally[];
}

export const newLogbook = (): Logbook => ({
  ts: NEVER,
  ignition: null,
  follower: new Follower(),
  speedReported: false,
  stop: null,
  drive: null,
  idleFrom: null,
  tallies: [],
});

const momentOf = ({ ts, lat, lon }: Moment): Moment => ({ ts, lat, lon });
const pointOf = ({ lat, lon }: Point): Point => ({ lat, lon });
const stopAt = (start: Moment, lostAt: Moment | null = null): Stop => ({
  start,
  spot: pointOf(start),
  lostAt,
});

/** A stop, and the gap that led to it. */
export function stopSegments({ start, lostAt }: Stop, to: number): Segment[] {
  const gap = lostAt ? [segmentAt('gap', lostAt, start.ts, metersBetween(lostAt, start))] : [];
  return to > start.ts ? [...gap, segmentAt('stop', start, to)] : gap;
}

/** Ends the drive at its halt. One that never became a trip leaves no trace. */
export function endDrive(book: Logbook, closed: Segment[]) {
  const { drive, stop } = book;
  book.drive = null;
  if (!drive || !stop) return;
  if (drive.farFixes === 0) {
    if (metersBetween(stop.spot, drive.halt) > ONE_PLACE_M) stop.spot = pointOf(drive.halt);
    return;
  }
  closed.push(...stopSegments(stop, drive.start.ts), tripSegment(drive));
  addTallies(book.tallies, settledTallies(drive));
  book.stop = stopAt(drive.halt);
}

/** Ends the drive of a vehicle whose last fix was `last`: there, unless it had halted before. */
export function endDriveInSilence(book: Logbook, last: Moment, closed: Segment[]) {
  if (book.drive?.rolling) haltAt(book.drive, momentOf(last), false);
  endDrive(book, closed);
}

export function endIdling(book: Logbook, to: number, closed: Segment[]) {
  if (book.idleFrom && to - book.idleFrom.ts >= IDLE_SHOWN_AFTER_MS) {
    closed.push(segmentAt('idle', book.idleFrom, to));
  }
  book.idleFrom = null;
}

/** When an untracked step began: at its start, unless a parked vehicle is just setting off. */
function setOffAt({ from, to, fromSpeedKmh, speedKmh }: Step): number {
  if (fromSpeedKmh > CLEARLY_DRIVING_KMH || speedKmh <= MOVING_ABOVE_KMH) return from.ts;
  const meters = metersBetween(from, to);
  const ts = to.ts - Math.round(meters / TOWN_M_PER_MS);
  return meters <= LATE_FIRST_FIX_M && ts - from.ts > SILENCE_MS ? ts : from.ts;
}

/** The vehicle is at `to`, and did not get there on a trip that we saw. */
function turnUp(book: Logbook, stop: Stop, step: Step, closed: Segment[]) {
  const { from, to } = step;
  const leftAt = setOffAt(step);
  if (metersBetween(stop.start, to) <= SAME_STOP_M) {
    if (to.ts - from.ts > SILENCE_MS) stop.spot = pointOf(to);
  } else if (stop.lostAt && leftAt - stop.start.ts < STOP_AFTER_MS) {
    book.stop = stopAt(to, stop.lostAt);
  } else {
    closed.push(...stopSegments(stop, leftAt));
    book.stop = stopAt(to, { ...from, ts: Math.max(leftAt, stop.start.ts) });
  }
}

function driveOn(book: Logbook, drive: Drive, step: Step, periodAt: PeriodAt) {
  extendDrive(drive, step, periodAt);
  if (drive.farFixes > 1) return;
  if (isFar(drive, step.to)) {
    if (metersBetween(step.from, step.to) > 0) drive.farFixes++;
  } else if (drive.farFixes === 1 && metersBetween(drive.start, step.to) <= ONE_PLACE_M) {
    book.drive = null;
  }
}

/** When a step away from rest began. A long one is mostly rest, and then a drive at town speed. */
function firstMovement({ from, to, fromSpeedKmh }: Step): number {
  const meters = metersBetween(from, to);
  if (meters === 0) return to.ts;
  if (to.ts - from.ts <= BACKDATE_MS || fromSpeedKmh > MOVING_ABOVE_KMH) return from.ts;
  return Math.max(from.ts, to.ts - Math.round(meters / TOWN_M_PER_MS));
}

function takeStep(book: Logbook, step: Step, off: boolean, leap: boolean, context: Context) {
  const { periodAt, closed } = context;
  const { from, to } = step;
  const silent = to.ts - from.ts > SILENCE_MS;
  const before = book.drive;
  if (before) {
    const atStart = !before.farFixes && metersBetween(before.start, to) <= ONE_PLACE_M;
    const falseStart = atStart && step.speedKmh <= MOVING_ABOVE_KMH;
    if (silent || (leap && !before.farFixes)) endDriveInSilence(book, from, closed);
    else if (stoodMs(before, step) >= (falseStart ? FALSE_START_MS : STOP_AFTER_MS)) {
      endDrive(book, closed);
    } else return driveOn(book, before, step, periodAt);
  }
  const stop = (book.stop ??= stopAt(to));
  if (silent || leap || off) return turnUp(book, stop, step, closed);
  if (step.speedKmh <= MOVING_ABOVE_KMH && metersBetween(stop.spot, to) <= ONE_PLACE_M) return;
  const ts = Math.max(stop.start.ts, book.ignition === false ? to.ts : firstMovement(step));
  book.drive = startDrive({ ts, lat: stop.spot.lat, lon: stop.spot.lon }, periodAt);
  driveOn(book, book.drive, step, periodAt);
}

export interface Context {
  periodAt: PeriodAt;
  /** Receives each segment once it can no longer change. */
  closed: Segment[];
}

/** Takes the next report, and says whether its fix was believed: it is then in `book.follower`. */
export function logReport(book: Logbook, report: PositionReport, context: Context): boolean {
  const { follower } = book;
  const { periodAt, closed } = context;
  const ms = report.ts - book.ts;
  if (ms > SILENCE_MS) endIdling(book, book.ts, closed);
  else if (book.ignition) {
    spread(book.tallies, periodAt, book.ts, report.ts, (tally, share) => {
      tally.engineMs += ms * share;
    });
  }
  tallyFor(book.tallies, periodAt(report.ts));

  const from = momentOf(follower);
  const fromSpeedKmh = follower.speedKmh;
  const verdict = hasFix(report) ? follow(follower, report) : 'doubted';
  const ignition = ignitionAt(report, book, follower.speedKmh);
  if (verdict !== 'doubted') {
    const to = momentOf(follower);
    const step: Step = {
      from: from.ts === NEVER ? to : from,
      to,
      meters: follower.strideM,
      fromSpeedKmh,
      speedKmh: follower.speedKmh,
      speedsReported: book.speedReported && report.speedKmh !== null,
      engineInferred: book.ignition === null,
    };
    takeStep(book, step, ignition === false, verdict === 'leap', context);
    book.speedReported = report.speedKmh !== null;
  } else if (report.ts - follower.ts > SILENCE_MS) endDriveInSilence(book, follower, closed);

  const here = { ts: report.ts, lat: follower.lat, lon: follower.lon };
  if (ignition === false && book.drive) {
    const stoodLong = report.ts - book.drive.halt.ts >= STOP_AFTER_MS;
    if (!stoodLong) haltAt(book.drive, here, false);
    endDrive(book, closed);
  }
  if (!ignition || follower.speedKmh > MOVING_ABOVE_KMH) endIdling(book, report.ts, closed);
  else if (follower.ts !== NEVER) book.idleFrom ??= here;
  book.ts = report.ts;
  book.ignition = ignition;
  return verdict !== 'doubted';
}
