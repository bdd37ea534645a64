// Puts names to times and points: who was driving, and in which of the fleet's places.
import { toIso, groupBy } from '@fleet/core/common';
import type { Span } from '@fleet/core/fleet';
import { placeFinder, type Point } from '@fleet/core/tracking';
import { overlaps } from '@fleet/server/fleet';
import { type Db, isAnyOf } from '@fleet/server/platform';

export async function placeNamer(db: Db) {
  const find = placeFinder(await db.selectFrom('places').select(['name', 'shape']).execute());
  return (point: Point | undefined) => (point && find(point)?.name) ?? null;
}

/** Answers for the given vehicles, at any time within the span. */
export async function driverNamer(db: Db, vehicleIds: readonly string[], span: Span) {
  const assignments = await db
    .selectFrom('assignments')
    .innerJoin('drivers', 'drivers.id', 'assignments.driverId')
    .select(['vehicleId', 'driverId', 'name', 'from', 'to'])
    .where(isAnyOf('vehicleId', vehicleIds))
    .where(overlaps('assignments', toIso(span.from), toIso(span.to + 1)))
    .execute();
  const byVehicle = groupBy(assignments, ({ vehicleId }) => vehicleId);
  return (vehicleId: string, ts: number) => {
    const at = toIso(ts);
    const held = byVehicle.get(vehicleId)?.find(({ from, to }) => from <= at && (!to || at < to));
    return { driverId: held?.driverId ?? null, driverName: held?.name ?? null };
  };
}
