// Follows a vehicle fix by fix: holds back impossible jumps, and fills in speed and heading.
import { MINUTE, SECOND } from '../common';
import type { PositionReport } from '../devices';
import { headingBetween, metersBetween, type Point } from '../tracking';

export const NEVER = -1;

const TOP_SPEED_MS = 300 / 3.6;
/** What a receiver may be off by, between two fixes. */
const ERROR_M = 100;
/** Some receivers repeat their last position for this long, and then catch up in one hop. */
const REPEATS_MS = 30 * SECOND;
const LONGEST_FREEZE_MS = 5 * MINUTE;
const VOTES_TO_BELIEVE = 2;
const HELD_TO_BELIEVE_MS = 15 * SECOND;
/** A coordinate of exactly 0 is a receiver's "unknown", except right by the equator or meridian. */
const ZERO_WITHIN_M = 50_000;
/** Distance is taken in strides of at least this length, so that jitter adds none. */
const STRIDE_M = 20;
const STRIDE_MS = 15 * SECOND;
const SHORTEST_TIMING_MS = 3 * SECOND;
/** One fix may be off, so a worked-out speed rises by at most this much a second, and a stride. */
const GAIN_KMH = { second: 4.5, stride: 50 };

/** Only numbers, so that it is cheap to store. `ts` to `heading` are the last believed fix. */
export class Follower {
  ts = NEVER;
  lat = 0;
  lon = 0;
  speedKmh = 0;
  heading = 0;
  /** The distance that the last fix added. */
  strideM = 0;
  changedTs = NEVER;
  strideTs = NEVER;
  strideLat = 0;
  strideLon = 0;
  doubtFromTs = NEVER;
  doubtTs = NEVER;
  doubtLat = 0;
  doubtLon = 0;
  doubtVotes = 0;
}

export type Fix = PositionReport & Point;
export const hasFix = <Report extends PositionReport>(report: Report): report is Report & Point =>
  report.lat !== null && report.lon !== null;

const reachable = (meters: number, ms: number) => meters <= ERROR_M + (TOP_SPEED_MS * ms) / SECOND;

/** Notes a fix that cannot be reached, and says whether enough of them now agree. */
function outvoted(follower: Follower, fix: Fix): boolean {
  const meters = metersBetween({ lat: follower.doubtLat, lon: follower.doubtLon }, fix);
  if (follower.doubtTs !== NEVER && reachable(meters, fix.ts - follower.doubtTs)) {
    // A repeat of the same coordinates is no second opinion until it has lasted.
    if (meters > 0 || fix.ts - follower.doubtFromTs >= HELD_TO_BELIEVE_MS) follower.doubtVotes++;
  } else {
    follower.doubtFromTs = fix.ts;
    follower.doubtVotes = 0;
  }
  follower.doubtTs = fix.ts;
  follower.doubtLat = fix.lat;
  follower.doubtLon = fix.lon;
  return follower.doubtVotes >= VOTES_TO_BELIEVE;
}

function startStride(follower: Follower, fix: Fix) {
  follower.strideTs = fix.ts;
  follower.strideLat = fix.lat;
  follower.strideLon = fix.lon;
}

/** In m/s. A hop out of a standstill may be a frozen position catching up. */
function credibleSpeed({ ts, strideTs, speedKmh }: Follower, fix: Fix, meters: number) {
  if (speedKmh === 0) {
    const frozenMs = fix.ts - Math.max(strideTs, ts - LONGEST_FREEZE_MS);
    return Math.max(GAIN_KMH.stride / 3.6, (meters * SECOND) / frozenMs);
  }
  const seconds = Math.max(fix.ts - ts, SHORTEST_TIMING_MS) / SECOND;
  return (speedKmh + Math.min(GAIN_KMH.second * seconds, GAIN_KMH.stride)) / 3.6;
}

function stride(follower: Follower, fix: Fix, repeated: boolean) {
  const start = { lat: follower.strideLat, lon: follower.strideLon };
  const meters = metersBetween(start, fix);
  const ms = fix.ts - Math.max(follower.strideTs, follower.ts - REPEATS_MS);
  const whole = meters >= STRIDE_M && (ms >= SHORTEST_TIMING_MS || follower.speedKmh === 0);
  const awaitsRefresh = repeated && fix.ts - follower.ts < SHORTEST_TIMING_MS && ms < STRIDE_MS;
  if (ms > 0 && (whole || (ms >= SHORTEST_TIMING_MS && !awaitsRefresh))) {
    const speed = repeated || (!whole && ms >= STRIDE_MS) ? 0 : (meters * SECOND) / ms;
    const most = Math.min(credibleSpeed(follower, fix, meters), TOP_SPEED_MS);
    follower.speedKmh = Math.round(Math.min(speed, most) * 36) / 10;
  }
  if (!whole) return;
  follower.strideM = meters;
  if (fix.heading === null) follower.heading = Math.round(headingBetween(start, fix)) % 360;
  startStride(follower, fix);
}

/** `leap`: the fix is believed, but not the way to it. Fixes must come in time order. */
export function follow(follower: Follower, fix: Fix): 'step' | 'leap' | 'doubted' {
  const meters = metersBetween(follower, fix);
  let leap = follower.ts === NEVER;
  if (!leap) {
    if ((fix.lat === 0 || fix.lon === 0) && meters > ZERO_WITHIN_M) return 'doubted';
    const knownAt = Math.max(follower.changedTs, follower.ts - REPEATS_MS);
    if (!reachable(meters, fix.ts - knownAt)) {
      if (!outvoted(follower, fix)) return 'doubted';
      const frozenMs = fix.ts - follower.changedTs;
      leap = frozenMs > LONGEST_FREEZE_MS || !reachable(meters, frozenMs);
    }
  }
  follower.strideM = 0;
  if (leap) startStride(follower, fix);
  else stride(follower, fix, meters === 0);
  if (leap || meters > 0) follower.changedTs = fix.ts;
  follower.ts = fix.ts;
  follower.lat = fix.lat;
  follower.lon = fix.lon;
  follower.speedKmh = fix.speedKmh ?? follower.speedKmh;
  follower.heading = fix.heading ?? follower.heading;
  follower.doubtTs = NEVER;
  return leap ? 'leap' : 'step';
}
