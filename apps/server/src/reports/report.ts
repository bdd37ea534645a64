// Works out the report from daily totals, downtime and event counts.
import { DAY, dayBounds, daysBetween, HOUR, roundTo, shiftDay, toIso } from '@fleet/core/common';
import {
  DEFAULT_REPORT_DAYS,
  type DriverRank,
  periodErrors,
  type Report,
  type ReportQuery,
} from '@fleet/core/reports';
import { per100Km, safetyScore } from '@fleet/core/safety';
import { PLANNED_HOURS_PER_DAY, utilizationPct } from '@fleet/core/tracking';
import { type Fleet, vehicleLabelSql } from '@fleet/server/fleet';
import { invalid, type Organization, type Platform } from '@fleet/server/platform';
import type { Safety } from '@fleet/server/safety';
import type { Tracking } from '@fleet/server/tracking';

export interface ReportDeps {
  platform: Platform;
  fleet: Fleet;
  tracking: Tracking;
  safety: Safety;
}

interface Use {
  km: number;
  engineHours: number;
  /** The days that count towards utilization, and the engine hours that do. */
  plannedDays: number;
  plannedEngineHours: number;
  downMs: number;
  events: number;
}

const figuresOf = (use: Use) => ({
  utilizationPct: roundTo(utilizationPct(use.plannedEngineHours, use.plannedDays), 1),
  engineHours: roundTo(use.engineHours, 2),
  downtimeHours: roundTo(use.downMs / HOUR, 2),
  distanceKm: roundTo(use.km, 3),
  events: use.events,
  eventsPer100Km: per100Km(use.events, use.km),
});

function total(uses: readonly Use[]): Use {
  const sum = (field: keyof Use) => uses.reduce((all, use) => all + use[field], 0);
  return {
    km: sum('km'),
    engineHours: sum('engineHours'),
    plannedDays: sum('plannedDays'),
    plannedEngineHours: sum('plannedEngineHours'),
    downMs: sum('downMs'),
    events: sum('events'),
  };
}

function periodOf({ from, to }: ReportQuery, today: string, timeZone: string) {
  const toDay = to ?? today;
  const fromDay = from ?? shiftDay(toDay, 1 - DEFAULT_REPORT_DAYS);
  const errors = periodErrors(fromDay, toDay);
  if (errors) throw invalid(errors);
  const days = daysBetween(fromDay, toDay) + 1;
  const span = { from: dayBounds(fromDay, timeZone).from, to: dayBounds(toDay, timeZone).to };
  return { fromDay, toDay, days, span, from: toIso(span.from), to: toIso(span.to) };
}

/** Equal scores share a rank, and the longer distance is listed first. */
function ranked(drivers: Omit<DriverRank, 'rank'>[]): DriverRank[] {
  let rank = 0;
  return drivers
    .sort(
      (a, b) => b.score - a.score || b.distanceKm - a.distanceKm || a.name.localeCompare(b.name),
    )
    .map((driver, index) => {
      if (driver.score !== drivers[index - 1]?.score) rank = index + 1;
      return { rank, ...driver };
    });
}

export async function buildReport(
  { platform, fleet, tracking, safety }: ReportDeps,
  org: Organization,
  query: ReportQuery,
): Promise<Report> {
  const db = platform.database.forOrg(org.id);
  const period = periodOf(query, platform.clock.today(org.timeZone), org.timeZone);
  const { group } = query;
  const vehicles = await db
    .selectFrom('vehicles')
    .select(['id', 'key', 'group', 'status', 'archivedAt', vehicleLabelSql().as('label')])
    .$if(Boolean(group), (all) => all.where('group', '=', group ?? ''))
    .execute();
  const vehicleIds = group ? vehicles.map(({ id }) => id) : undefined;
  const vehicleKeys = group ? vehicles.map(({ key }) => key) : undefined;
  const scope = { from: period.from, to: period.to, vehicleIds };
  const [used, down, vehicleEvents, driverEvents, drivers] = await Promise.all([
    tracking.fleetUse(org.id, period, vehicleKeys),
    fleet.downtime.within(org.id, period.span, vehicleIds),
    safety.tallyBy(org.id, 'vehicleId', scope),
    safety.tallyBy(org.id, 'driverId', scope),
    db.selectFrom('drivers').select(['id', 'name']).execute(),
  ]);

  const rows = vehicles.flatMap((vehicle) => {
    const { meters = 0, engineMs = 0 } = used.vehicles.get(vehicle.key) ?? {};
    const [km, engineHours] = [meters / 1000, engineMs / HOUR];
    const { downMs = 0, retiredMs = 0 } = down.get(vehicle.id) ?? {};
    const events = vehicleEvents.get(vehicle.id)?.events ?? 0;
    const hasLeft = vehicle.status === 'retired' || vehicle.archivedAt !== null;
    if (hasLeft && km + engineHours + events + downMs === 0) return [];
    const plannedDays = Math.max(0, period.days - retiredMs / DAY);
    // One vehicle above 100% must not hide another's standing still.
    const plannedEngineHours = Math.min(engineHours, plannedDays * PLANNED_HOURS_PER_DAY);
    return { vehicle, use: { km, engineHours, plannedDays, plannedEngineHours, downMs, events } };
  });

  return {
    from: period.fromDay,
    to: period.toDay,
    group: group || null,
    ...figuresOf(total(rows.map(({ use }) => use))),
    vehicles: rows
      .sort((a, b) => b.use.km - a.use.km || a.vehicle.key - b.vehicle.key)
      .map(({ vehicle: { id, label, group }, use }) => ({
        vehicleId: id,
        label,
        group,
        ...figuresOf(use),
      })),
    drivers: ranked(
      drivers.flatMap(({ id, name }) => {
        const km = (used.driverMeters.get(id) ?? 0) / 1000;
        const { events = 0, weight = 0 } = driverEvents.get(id) ?? {};
        if (km + events === 0) return [];
        const score = safetyScore(weight, km);
        return {
          driverId: id,
          name,
          score,
          distanceKm: km,
          events,
          eventsPer100Km: per100Km(events, km),
        };
      }),
    ),
  };
}
