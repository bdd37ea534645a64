// A whole incident: a braking van's track, an event, and three clips that start at different times.
import { toIso } from '@fleet/core/common';
import { displace, positionRoutes } from '@fleet/core/tracking';
import type { TestOrg } from '@fleet/server/testing';
import { footageMp4 } from '@fleet/simulator/footage';
import { addCameraVehicle } from './dashcam';

/** Seconds before the event. */
export const clipLeads = { road: 10, cabin: 9, dms: 8 };

export async function stageIncident(server: { clock: { now(): number } }, org: TestOrg) {
  const van = await addCameraVehicle(server, org, {}, 'Van 12');
  const driver = await org.addDriver({ consentAt: '2020-01-01', currentVehicleId: van.vehicle.id });
  const ts = Math.ceil(server.clock.now() / 1000) * 1000 + 11_000;
  let eastM = 0;
  const positions = Array.from({ length: 141 }, (_, index) => {
    const second = index - 70;
    const speedKmh = Math.min(80, 20 + Math.abs(second - 3) * (second < 3 ? 12 : 3));
    eastM += speedKmh / 3.6;
    const place = displace({ lat: 50, lon: 8 }, eastM, 150 * Math.sin(eastM / 400));
    return { ts: toIso(ts + second * 1000), ...place, speedKmh, heading: 90, ignition: true };
  });
  await van.device.api.call(positionRoutes.ingest, { body: { positions } });
  const sensorData = { eyesClosedMs: 1800, fatigueLevel: 7, braking: true };
  const event = await van.raise(ts, 'fatigue', { ...positions[70], sensorData });
  for (const { id, camera } of event.clips) {
    const fromMs = ts - clipLeads[camera] * 1000;
    const mp4 = await footageMp4(camera, { fromMs, durationS: clipLeads[camera] + 10 });
    await van.put(id, mp4, { startTs: toIso(fromMs) });
  }
  return { ...van, ...event, driver };
}
