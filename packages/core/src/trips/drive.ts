// One drive, from its first movement: its distance, its time, and where it last came to a halt.
import { MINUTE, SECOND } from '../common';
import { type Box, metersBetween, MOVING_ABOVE_KMH, type Point, unwrapLon } from '../tracking';
import { addTallies, type PeriodAt, spread, sumOf, type Tally, tallyFor } from './tally';

export const TRIP_STARTS_AT_M = 200;
export const STOP_AFTER_MS = 5 * MINUTE;
/** "In one place" allows for this much drift. */
export const ONE_PLACE_M = 60;
/** With fixes further apart than this, speed says too little about the way between them. */
const SPEED_MEASURES_MS = 20 * SECOND;
/** A speed signal that disagrees with the route by more than this is broken or in other units. */
const SPEED_TRUSTED_WITHIN = 0.25;
/** One that accounts for less of the route's outline than this read 0 for part of the way. */
const SPEED_COMPLETE_FROM = 0.92;
const OUTLINE_EVERY_MS = 30 * SECOND;
/** A device that reports standing all the while is drifting, unless it gets this far. */
const DRIFT_LIMIT_M = 1000;
const STANDING_KMH = 2;
const BRAKING_MS = MINUTE;
const CRAWL_M_PER_MS = MOVING_ABOVE_KMH / 3600;

export type Moment = Point & { ts: number };

/** The way from one believed fix to the next. */
export interface Step {
  from: Moment;
  to: Moment;
  meters: number;
  fromSpeedKmh: number;
  speedKmh: number;
  /** Both speeds are the device's own. */
  speedsReported: boolean;
  /** The device says nothing of its ignition, so the engine counts as on while driving. */
  engineInferred: boolean;
}

export interface Drive {
  start: Moment;
  /** Fixes at trip distance from the start. With none this is no trip yet; one may be a stray. */
  farFixes: number;
  mayBeDrift: boolean;
  box: Box;
  /** The first fix in the place where the vehicle is now. */
  halt: Moment;
  /** It was still rolling at `halt`. */
  rolling: boolean;
  /** The route in long chords, which scattered fixes hardly lengthen. */
  outline: { end: Moment; meters: number };
  untilHalt: Tally[];
  /** Becomes part of the trip only if the vehicle drives on. */
  sinceHalt: Tally[];
}

export function startDrive(start: Moment, periodAt: PeriodAt): Drive {
  const untilHalt: Tally[] = [];
  tallyFor(untilHalt, periodAt(start.ts)).trips = 1;
  const box = { south: start.lat, north: start.lat, west: start.lon, east: start.lon };
  return {
    start,
    farFixes: 0,
    mayBeDrift: true,
    box,
    halt: start,
    rolling: true,
    outline: { end: start, meters: 0 },
    untilHalt,
    sinceHalt: [],
  };
}

const outlineTo = ({ outline }: Drive, point: Point) =>
  outline.meters + metersBetween(outline.end, point);

export function haltAt(drive: Drive, moment: Moment, rolling: boolean) {
  if (moment.ts - drive.outline.end.ts >= OUTLINE_EVERY_MS) {
    drive.outline = { end: moment, meters: outlineTo(drive, moment) };
  }
  addTallies(drive.untilHalt, drive.sinceHalt);
  drive.sinceHalt = [];
  drive.halt = moment;
  drive.rolling = rolling;
}

/** How long the vehicle has stood. One that turns up elsewhere is allowed a crawl to get there. */
export function stoodMs(drive: Drive, { from, to }: Step): number {
  const left = metersBetween(drive.halt, to) > ONE_PLACE_M;
  const crawlMs = left ? Math.min(to.ts - from.ts, metersBetween(from, to) / CRAWL_M_PER_MS) : 0;
  return to.ts - drive.halt.ts - crawlMs;
}

function widen(box: Box, point: Point) {
  const lon = unwrapLon(point.lon, (box.west + box.east) / 2);
  box.south = Math.min(box.south, point.lat);
  box.north = Math.max(box.north, point.lat);
  box.west = Math.min(box.west, lon);
  box.east = Math.max(box.east, lon);
}

export function extendDrive(drive: Drive, step: Step, periodAt: PeriodAt) {
  const { to, meters, speedKmh, fromSpeedKmh } = step;
  const from = Math.max(step.from.ts, drive.start.ts);
  const ms = to.ts - from;
  const bySpeed = step.speedsReported && from === step.from.ts && ms <= SPEED_MEASURES_MS;
  const metersBySpeed = bySpeed ? ((fromSpeedKmh + speedKmh) / 2 / 3600) * ms : meters;
  const moving = speedKmh > MOVING_ABOVE_KMH;
  const driving = moving || meters > CRAWL_M_PER_MS * Math.max(ms, SPEED_MEASURES_MS / 2);
  const left = metersBetween(drive.halt, to) > ONE_PLACE_M;
  const arrived = drive.rolling && !moving && to.ts - drive.halt.ts <= BRAKING_MS;
  const movedOn = left || arrived;
  if (movedOn) haltAt(drive, to, moving);
  spread(movedOn ? drive.untilHalt : drive.sinceHalt, periodAt, from, to.ts, (tally, share) => {
    tally.meters += meters * share;
    tally.metersBySpeed += metersBySpeed * share;
    if (driving) tally.drivingMs += ms * share;
    if (step.engineInferred) tally.engineMs += ms * share;
    tally.maxSpeedKmh = Math.max(tally.maxSpeedKmh, speedKmh);
  });
  widen(drive.box, to);
  if (!step.speedsReported || Math.max(speedKmh, fromSpeedKmh) >= STANDING_KMH) {
    drive.mayBeDrift = false;
  }
}

export const isFar = (drive: Drive, point: Point) =>
  metersBetween(drive.start, point) >= (drive.mayBeDrift ? DRIFT_LIMIT_M : TRIP_STARTS_AT_M);

/** The drive's tallies up to its halt, with the better of its two measures of distance. */
export function settledTallies(drive: Drive): Tally[] {
  const { untilHalt, halt } = drive;
  const lengths = [sumOf(untilHalt, 'meters'), outlineTo(drive, halt)];
  const metersBySpeed = sumOf(untilHalt, 'metersBySpeed');
  const bySpeed = lengths.some(
    (length) => Math.abs(metersBySpeed / length - 1) <= SPEED_TRUSTED_WITHIN,
  );
  const least = Math.min(...lengths);
  const droppedOut = metersBySpeed < (least - ONE_PLACE_M) * SPEED_COMPLETE_FROM;
  const stretch = droppedOut ? least / metersBySpeed : 1;
  return untilHalt.map((tally) => ({
    ...tally,
    meters: bySpeed ? tally.metersBySpeed * stretch : tally.meters,
    metersBySpeed: 0,
  }));
}
