// The routes that read a vehicle's past.
import { dayBounds, HOUR, MINUTE, roundTo, shiftDay } from '@fleet/core/common';
import { vehicleLabel } from '@fleet/core/fleet';
import { historyRoutes, positionRoutes, utilizationPct } from '@fleet/core/tracking';
import type { Fleet } from '@fleet/server/fleet';
import { decodeCursor, encodeCursor, type Member, type Platform } from '@fleet/server/platform';
import type { Latest } from '../latest';
import { forScreen, historyOfDay, tripsOfDay, type VehicleDay } from './day';
import { positionsCsv, toGpx } from './exports';
import { positionsPage } from './positions';
import { readRoute, trackOf } from './stored';
import { dayTotals, drivingDays, type Totals } from './totals';

type DayRequest = Member & { params: { id: string }; query: { day?: string } };

export function serveHistory(
  { platform, fleet }: { platform: Platform; fleet: Fleet },
  { latest }: Latest,
  totals: Totals,
): void {
  const { http, database, clock } = platform;
  const unchecked = { checkAnswer: false };

  const dayAskedFor = async ({ db, org, params, query }: DayRequest): Promise<VehicleDay> => ({
    db,
    vehicle: await trackOf(db, params.id),
    day: query.day ?? clock.today(org.timeZone),
    timeZone: org.timeZone,
  });

  http.route(
    positionRoutes.list,
    async ({ db, params, query }) =>
      positionsPage(platform, db, await trackOf(db, params.id), query),
    unchecked,
  );

  http.route(historyRoutes.trips, async (request) => {
    const { cursor, limit } = request.query;
    const after = cursor ? String(decodeCursor(cursor, 1)[0]) : '';
    const trips = await tripsOfDay(platform, await dayAskedFor(request));
    const rest = trips.filter(({ startTs }) => startTs > after);
    const items = rest.slice(0, limit);
    return { items, next: rest.length > limit ? encodeCursor([items.at(-1)?.startTs]) : null };
  });

  http.route(
    historyRoutes.day,
    async (request) => historyOfDay(platform, await dayAskedFor(request)),
    unchecked,
  );

  http.route(historyRoutes.trail, async ({ db, org, params, query }) => {
    const vehicle = await trackOf(db, params.id);
    const { ts } = await latest(org.id, params.id);
    if (!ts) return { route: [] };
    const to = Date.parse(ts);
    const { route } = await readRoute(database, vehicle, { from: to - query.minutes * MINUTE, to });
    return { route: forScreen(route) };
  });

  http.route(historyRoutes.drivingDays, async ({ db, params, query }) => {
    const { from: fromDay = '1970-01-01', to: toDay = '2999-12-31' } = query;
    return {
      items: await drivingDays(db, (await trackOf(db, params.id)).track, { fromDay, toDay }),
    };
  });

  http.route(historyRoutes.summary, async ({ db, org, params, query: { days } }) => {
    const { track } = await trackOf(db, params.id);
    const toDay = clock.today(org.timeZone);
    const fromDay = shiftDay(toDay, 1 - days);
    const use = await totals.useOf(org.id, { fromDay, toDay }, track);
    const used = use ?? { km: 0, engineHours: 0 };
    const period = { from: dayBounds(fromDay, org.timeZone).from, to: clock.now() };
    const [down] = (await fleet.downtime.within(org.id, period, [params.id])).values();
    return {
      day: toDay,
      today: await dayTotals(db, track, toDay),
      days,
      distanceKm: used.km,
      engineHours: roundTo(used.engineHours, 2),
      utilizationPct: roundTo(utilizationPct(used.engineHours, days), 1),
      downtimeHours: roundTo((down?.downMs ?? 0) / HOUR, 2),
    };
  });

  async function dayToExport(request: DayRequest) {
    const { vehicle, day, timeZone } = await dayAskedFor(request);
    const { from, to } = dayBounds(day, timeZone);
    const stored = await readRoute(database, vehicle, { from, to: to - 1 });
    return { ...stored, name: `${vehicleLabel(vehicle)} ${day}` };
  }
  http.route(historyRoutes.gpx, async (request) => {
    const { name, route } = await dayToExport(request);
    return { filename: `${name}.gpx`, content: toGpx(name, route) };
  });
  http.route(historyRoutes.csv, async (request) => {
    const { name, reports } = await dayToExport(request);
    const content = positionsCsv(reports, request.org);
    return { filename: `${name}.csv`, contentType: 'text/csv; charset=utf-8', content };
  });
}
