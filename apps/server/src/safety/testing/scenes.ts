// A staffed vehicle, and the reports that its device sends.
import { randomUUID } from 'node:crypto';
import { DAY, HOUR, SECOND, toIso, type Written } from '@fleet/core/common';
import { assignmentRoutes, type DriverForm } from '@fleet/core/fleet';
import { eventRoutes } from '@fleet/core/safety';
import type { TestOrg } from '@fleet/server/testing';

const KM_PER_DEGREE = 111.195;

type Report = Partial<Written<typeof eventRoutes.report, 'body'>>;

export const ago = (ms: number) => toIso(Date.now() - ms);

export const eventBody = (report: Report = {}) => ({
  ...{ id: randomUUID(), ts: ago(0), type: 'fatigue' as const },
  ...{ lat: 52.1, lon: 5.1, speedKmh: 72, ...report },
});

/** A vehicle with three cameras, and a driver who has had it for 100 days. */
export async function staffedVehicle(
  org: TestOrg,
  form: Partial<DriverForm> = {},
  name = 'Van 12',
) {
  const { vehicle, device } = await org.addPairedVehicle(
    { name },
    { cameras: ['road', 'cabin', 'dms'] },
  );
  const driver = await org.addDriver({ name: 'Ana Ruiz', consentAt: '2020-01-01', ...form });
  const assignment = await org.admin.call(assignmentRoutes.create, {
    body: { driverId: driver.id, vehicleId: vehicle.id, from: ago(100 * DAY) },
  });
  let lat = 40;

  /** Drives north, one fix for each speed. */
  async function sendSpeeds(start: number, speeds: number[], everyMs = 10 * SECOND) {
    const positions = speeds.map((speedKmh, index) => {
      if (index > 0) lat += (speedKmh * everyMs) / HOUR / KM_PER_DEGREE;
      return { ts: toIso(start + index * everyMs), lat, lon: 5, speedKmh, ignition: true };
    });
    const response = await device.api.send('POST', '/api/ingest/positions', { positions });
    if (!response.ok) throw new Error(await response.text());
  }

  return {
    vehicle,
    device,
    driver,
    assignment,
    sendSpeeds,
    /** At 60 km/h, a kilometer for each fix. */
    drive: (km: number, endedAgoMs = HOUR) =>
      sendSpeeds(Date.now() - endedAgoMs - km * 60 * SECOND, Array(km + 1).fill(60), 60 * SECOND),
    async report(report?: Report) {
      const { eventId } = await device.api.call(eventRoutes.report, { body: eventBody(report) });
      return org.admin.call(eventRoutes.read, { params: { id: eventId } });
    },
  };
}
