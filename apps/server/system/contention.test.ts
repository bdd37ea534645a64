// People and devices changing the same records at once. Only PostgreSQL runs them side by side.
import { randomUUID } from 'node:crypto';
import { DAY, HOUR, toIso } from '@fleet/core/common';
import { evidenceRoutes } from '@fleet/core/evidence';
import { assignmentRoutes, driverRoutes } from '@fleet/core/fleet';
import { eventRoutes } from '@fleet/core/safety';
import { serverForFile } from '@fleet/server/testing/shared-server';
import { expect, onTestFinished, test, vi } from 'vitest';

const server = await serverForFile();

const alarm = (ts: number) => ({
  body: { id: randomUUID(), ts: toIso(ts), type: 'harsh_brake', lat: 50, lon: 8, speedKmh: 60 },
});

test('drivers change vehicles while alarms arrive, and nobody is turned away', async () => {
  const org = await server.newOrg();
  const { attempt } = org.admin;
  const [van, truck] = [await org.addPairedVehicle(), await org.addPairedVehicle()];
  const driver = await org.addDriver({ currentVehicleId: van.vehicle.id });
  for (const [round, { vehicle, device }] of [van, truck, van, truck].entries()) {
    const other = vehicle === van.vehicle ? truck : van;
    const past = { from: server.clock.iso(-(9 - round) * HOUR), to: server.clock.iso(-HOUR) };
    const answers = await Promise.all([
      device.api.attempt(eventRoutes.report, alarm(server.clock.now())),
      attempt(driverRoutes.update, {
        params: driver,
        body: { currentVehicleId: other.vehicle.id },
      }),
      attempt(assignmentRoutes.create, {
        body: { driverId: driver.id, vehicleId: vehicle.id, ...past },
      }),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 201]);
  }
  expect((await org.admin.call(eventRoutes.list)).items).toHaveLength(4);
});

test('a hold that is confirmed during a purge keeps its event', async () => {
  const org = await server.newOrg();
  const { device } = await org.addPairedVehicle();
  const { eventId } = await device.api.call(eventRoutes.report, alarm(Date.now() - 9 * DAY));
  const params = { id: eventId };

  // The hold is sent just after the purge's last look at the holds, and given time to win.
  const { holds } = server.video;
  const { heldEvents } = holds;
  let hold;
  const looks = vi.spyOn(holds, 'heldEvents').mockImplementationOnce(heldEvents);
  looks.mockImplementationOnce(async (...asked) => {
    const held = await heldEvents(...asked);
    hold = org.admin.attempt(evidenceRoutes.hold, { params });
    await Promise.race([hold, new Promise((waited) => setTimeout(waited, 500))]);
    return held;
  });
  onTestFinished(() => looks.mockRestore());
  await server.safety.retention.purge(org.orgId, { before: server.clock.iso(-DAY) });

  const { status } = await hold;
  expect((await org.admin.attempt(eventRoutes.read, { params })).status).toBe(status);
});
