// Tells users when an unfit vehicle or driver sets off anyway.
import { DAY, dayOf } from '@fleet/core/common';
import { vehicleLabel } from '@fleet/core/fleet';
import type { Effects } from '@fleet/server/platform';
import type { Scope } from '../scope';
import { unfitSubjects } from '../views/summary';

type Trip = Effects['tripsStarted']['trips'][number];

const subjectsOf = ({ vehicleId, driverId }: Trip) =>
  driverId ? [vehicleId, driverId] : [vehicleId];

/** Late data can move a trip's start back, so a notice also stands for the trips before it. */
async function isNoticed({ db }: Scope, series: string, startTs: string) {
  const notice = await db
    .selectFrom('notices')
    .select('seq')
    .where('dedupeKey', 'like', `${series}%`)
    .where('dedupeKey', '>=', series + startTs)
    .executeTakeFirst();
  return Boolean(notice);
}

export async function noteUnfitTrips(scope: Scope, started: readonly Trip[]) {
  const { org, fleet, notices, platform } = scope;
  const trips = started.filter(({ startTs }) => startTs > platform.clock.iso(-DAY));
  if (trips.length === 0) return;
  const unfitNow = await unfitSubjects(scope, trips.flatMap(subjectsOf));
  const unfitIds = new Set(unfitNow.map(({ subjectId }) => subjectId));

  for (const trip of trips.filter((each) => subjectsOf(each).some((id) => unfitIds.has(id)))) {
    const today = dayOf(Date.parse(trip.startTs), org.timeZone);
    const unfit = await unfitSubjects({ ...scope, today }, subjectsOf(trip));
    const series = `unfit-trip:${trip.vehicleId}:`;
    if (!unfit[0] || (await isNoticed(scope, series, trip.startTs))) continue;
    const vehicle = vehicleLabel(await fleet.vehicles.get(org.id, trip.vehicleId));
    const isVehicleUnfit = unfit.some(({ subject }) => subject === 'vehicle');
    await notices.post(org.id, {
      kind: 'compliance',
      severity: 'warning',
      title: `${vehicle} started a trip ${isVehicleUnfit ? 'while unfit to drive' : 'with an unfit driver'}`,
      body: unfit.map(({ label, reasons }) => `${label}: ${reasons.join(', ')}`).join('. '),
      link: `/map?vehicle=${trip.vehicleId}`,
      driverId: unfit.find(({ subject }) => subject === 'driver')?.subjectId,
      dedupeKey: series + trip.startTs,
      byMail: true,
    });
  }
}
