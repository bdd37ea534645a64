// A vehicle with a device, and ways to read back what the server made of its reports.
import { deviceRoutes, type DeviceForm } from '@fleet/core/fleet';
import { eventRoutes } from '@fleet/core/safety';
import { positionRoutes } from '@fleet/core/tracking';
import { terminalOf } from '@fleet/protocols/jt808';
import type { TestOrg, TestServer } from '@fleet/server/testing';
import { expect } from 'vitest';
import { dialJt808 } from './wires';

export async function addTracker(server: TestServer, org: TestOrg, form: Partial<DeviceForm>) {
  const { vehicle, device } = await org.addPairedVehicle({}, form);
  const { call } = org.admin;
  return {
    ...device,
    vehicle,
    ref: { id: device.id, orgId: org.orgId },
    positions: async () =>
      (await call(positionRoutes.list, { params: { id: vehicle.id }, query: { limit: 1000 } }))
        .items,
    /** Oldest first. */
    events: async () =>
      (await call(eventRoutes.list, { query: { vehicleId: vehicle.id } })).items.reverse(),
    async status() {
      await server.fleet.devices.flush();
      return call(deviceRoutes.read, { params: { id: device.id } });
    },
  };
}

/** A JT/T 808 device on an authenticated connection. */
export async function addDashcam(server: TestServer, org: TestOrg, form: Partial<DeviceForm> = {}) {
  const tracker = await addTracker(server, org, { protocol: 'jt808', ...form });
  const dial = (edition?: 2013 | 2019) =>
    dialJt808(server.jt808Port, terminalOf(tracker.serial, edition));
  async function connect(edition?: 2013 | 2019) {
    const wire = await dial(edition);
    expect(await wire.authenticate()).toBe(0);
    return wire;
  }
  return { ...tracker, dial, connect, wire: await connect() };
}

/** Whole seconds, as JT/T 808 has them, counted from an hour before the tests began. */
const epoch = Math.floor(Date.now() / 1000 - 3600) * 1000;
export const second = (count: number) => epoch + count * 1000;
/** A worker keeps this module for many files, so the present is not at a fixed count. */
export const countNow = () => Math.floor((Date.now() - epoch) / 1000);
export const isoSecond = (count: number) => new Date(second(count)).toISOString();
