// Vehicles' odometers, engine hours and recent use, as tracking has them.
import { shiftDay } from '@fleet/core/common';
import type { DailyUse, Meters } from '@fleet/core/compliance';
import { isAnyOf } from '@fleet/server/platform';
import { sql } from 'kysely';
import type { Scope } from '../scope';

const unused: DailyUse = { kmPerDay: 0, hoursPerDay: 0 };

export async function usageOf(scope: Scope, vehicleIds: readonly string[]) {
  if (vehicleIds.length === 0) return new Map<string, Meters & DailyUse>();
  const { db, fleet, tracking, org, today } = scope;
  const vehicles = await fleet.vehicles
    .select(db)
    .where(isAnyOf('vehicles.id', vehicleIds))
    .execute();
  const recent = await tracking.recentUse(org.id, vehicleIds, today);
  return new Map(
    vehicles.map(({ id, odometerKm, engineHours }) => [
      id,
      { odometerKm, engineHours, ...(recent.get(id) ?? unused) },
    ]),
  );
}

/** The meters now, and at the end of an earlier day. */
export async function metersOn(
  { fleet, tracking, org, today }: Scope,
  vehicleId: string,
  day: string,
) {
  const { key, odometerKm, engineHours } = await fleet.vehicles.get(org.id, vehicleId);
  const since = await tracking.useOf(org.id, { fromDay: shiftDay(day, 1), toDay: today }, key);
  const earlier = {
    odometerKm: Math.max(0, odometerKm - (since?.km ?? 0)),
    engineHours: Math.max(0, engineHours - (since?.engineHours ?? 0)),
  };
  return { now: { odometerKm, engineHours }, earlier };
}

/** Vehicles in use with an item that has passed its limit, or come back under it, unnoticed. */
export async function vehiclesPastLimit({ db, fleet }: Scope): Promise<string[]> {
  const rows = await db
    .selectFrom('complianceItems as item')
    .innerJoin(fleet.vehicles.select(db).as('vehicle'), 'vehicle.id', 'item.subjectId')
    .select('vehicle.id')
    .distinct()
    .where(
      sql<boolean>`coalesce(due_km, due_hours) is not null and completed_on is null and removed_on is null`,
    )
    .where('vehicle.status', '<>', 'retired')
    .where('vehicle.archivedAt', 'is', null)
    .where(
      sql<boolean>`coalesce(odometer_km > due_km or engine_hours > due_hours, false) <> (limit_passed_on is not null)`,
    )
    .execute();
  return rows.map(({ id }) => id);
}
