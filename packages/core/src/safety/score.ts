// The safety score, and the insight that is drawn from the same figures.
import { roundTo, type Severity } from '../common';
import type { EventType } from '../devices';

export const SCORE_DAYS = 30;

/** Shorter distances count as this, so one event on a short drive does not zero a score. */
const MIN_KM = 100;

export const severityWeights: Record<Severity, number> = { critical: 5, warning: 2, info: 0 };

const pointsLost = (weight: number, km: number) => (100 * weight) / Math.max(km, MIN_KM);

/** `weight` is the sum over the period's events, false positives left out. */
export const safetyScore = (weight: number, km: number) =>
  roundTo(Math.max(0, 100 - pointsLost(weight, km)), 1);

/** Null until there is a distance to divide by. */
export const per100Km = (events: number, km: number) =>
  km >= 1 ? roundTo((100 * events) / km, 2) : null;

export interface TypeTally {
  type: EventType;
  events: number;
  weight: number;
}

export interface DrivingRecord {
  km: number;
  tallies: readonly TypeTally[];
}

/** The behavior that costs a driver most points, beside the fleet's rate of it. */
export function costliestBehavior(driver: DrivingRecord, fleet: DrivingRecord) {
  const [worst] = [...driver.tallies].sort(
    (a, b) => b.weight - a.weight || a.type.localeCompare(b.type),
  );
  if (!worst?.weight) return null;
  const fleetEvents = fleet.tallies.find(({ type }) => type === worst.type)?.events ?? 0;
  return {
    type: worst.type,
    events: worst.events,
    points: roundTo(Math.min(100, pointsLost(worst.weight, driver.km)), 1),
    per100Km: per100Km(worst.events, driver.km),
    fleetPer100Km: per100Km(fleetEvents, fleet.km),
  };
}
