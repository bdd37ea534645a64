import { HOUR, toIso } from '@fleet/core/common';
import {
  assignmentRoutes,
  deviceRoutes,
  downtimeRoutes,
  driverRoutes,
  vehicleRoutes,
} from '@fleet/core/fleet';
import { serverForFile } from '@fleet/server/testing/shared-server';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { pairingAt } from './devices/directory';

const server = await serverForFile();
const { fleet, clock } = server;
const of = ({ id }) => ({ params: { id } });
const fieldsOf = async (answer) => Object.keys((await answer).body.error.fields);

describe('vehicles', () => {
  test('plates are unique without case, spaces or hyphens, until archived', async () => {
    const [org, other] = [await server.newOrg(), await server.newOrg()];
    const first = await org.addVehicle({ plate: 'AB-12 cd' });
    const body = { plate: 'ab 12–CD', type: 'car' };
    expect(await fieldsOf(org.admin.attempt(vehicleRoutes.create, { body }))).toEqual(['plate']);
    expect(
      await fieldsOf(
        org.admin.attempt(vehicleRoutes.update, { ...of(await org.addVehicle()), body }),
      ),
    ).toEqual(['plate']);
    await other.addVehicle(body);
    await org.admin.call(vehicleRoutes.remove, of(first));
    expect((await org.addVehicle(body)).plate).toBe(body.plate);
  });

  test('a change touches only the fields sent', async () => {
    const org = await server.newOrg();
    const vehicle = await org.addVehicle({ name: 'Unit 1', group: 'North', odometerKm: 1200 });
    const changed = await org.admin.call(vehicleRoutes.update, {
      ...of(vehicle),
      body: { group: '' },
    });
    expect(changed).toEqual({ ...vehicle, group: null, odometerKm: 1200 });
  });

  test('the list is in the order of the names shown, with numbers by value', async () => {
    const org = await server.newOrg();
    await org.addVehicle({ plate: 'A1', name: 'Van 10' });
    await org.addVehicle({ plate: 'B2', name: 'van 9' });
    await org.addVehicle({ plate: 'C3' });
    const renamed = await org.addVehicle({ plate: 'D4', name: 'Zulu' });
    await org.admin.call(vehicleRoutes.update, { ...of(renamed), body: { name: 'Bus' } });
    const { items } = await org.admin.call(vehicleRoutes.list);
    expect(items.map(({ plate }) => plate)).toEqual(['D4', 'C3', 'B2', 'A1']);
  });

  test('pages give every vehicle once, and search takes text literally', async () => {
    const org = await server.newOrg();
    for (const plate of ['E', 'B%', 'D-1', 'A', 'C']) await org.addVehicle({ plate });
    const list = (query) => org.admin.call(vehicleRoutes.list, { query });
    const pages = [await list({ limit: 2 })];
    while (pages.at(-1).next) pages.push(await list({ limit: 2, cursor: pages.at(-1).next }));
    expect(pages.map(({ items }) => items.map(({ plate }) => plate))).toEqual([
      ['A', 'B%'],
      ['C', 'D-1'],
      ['E'],
    ]);
    expect((await list({ search: '%' })).items).toMatchObject([{ plate: 'B%' }]);
    expect((await list({ search: 'd 1' })).items).toMatchObject([{ plate: 'D-1' }]);
  });

  test('a blank filter is no filter', async () => {
    const org = await server.newOrg();
    await org.addVehicle();
    const response = await org.admin.send('GET', '/api/vehicles?type&status=&limit=');
    expect((await response.json()).items).toHaveLength(1);
  });

  test('its deviceId pairs, swaps and unpairs', async () => {
    const [org, other] = [await server.newOrg(), await server.newOrg()];
    const { vehicle, device } = await org.addPairedVehicle();
    const [spare, foreign] = [await org.addDevice(), await other.addDevice()];
    const give = (deviceId) =>
      org.admin.attempt(vehicleRoutes.update, { ...of(vehicle), body: { deviceId } });
    const paired = async () => (await org.admin.call(vehicleRoutes.read, of(vehicle))).deviceId;
    expect((await give(foreign.id)).status).toBe(404);
    expect(await paired()).toBe(device.id);
    for (const id of [device.id, spare.id, null]) {
      expect((await give(id)).body.deviceId).toBe(id);
      expect(await paired()).toBe(id);
    }
  });

  test('archiving frees the device and the driver', async () => {
    const org = await server.newOrg();
    const { vehicle, device } = await org.addPairedVehicle();
    const driver = await org.addDriver({ currentVehicleId: vehicle.id });
    await org.admin.call(vehicleRoutes.remove, of(vehicle));
    expect((await org.admin.call(vehicleRoutes.list)).items).toEqual([]);
    expect((await org.admin.call(deviceRoutes.read, of(device))).vehicleId).toBeNull();
    expect((await org.admin.call(driverRoutes.read, of(driver))).currentVehicleId).toBeNull();
  });

  test('workshop time and entered downtime count once where they overlap', async () => {
    const org = await server.newOrg();
    const vehicle = await org.addVehicle({ status: 'in_service' });
    const start = clock.now();
    clock.advance(3 * HOUR);
    await org.admin.call(vehicleRoutes.update, { ...of(vehicle), body: { status: 'active' } });
    const body = {
      vehicleId: vehicle.id,
      from: toIso(start + 2 * HOUR),
      to: toIso(start + 5 * HOUR),
      reason: 'Tires',
    };
    await org.admin.call(downtimeRoutes.create, { body });
    clock.advance(10 * HOUR);
    const times = await fleet.downtime.within(org.orgId, { from: start, to: start + 24 * HOUR });
    expect(times.get(vehicle.id)).toEqual({ downMs: 5 * HOUR, retiredMs: 0 });
    expect(
      await fieldsOf(
        org.admin.attempt(downtimeRoutes.create, { body: { ...body, to: body.from } }),
      ),
    ).toEqual(['to']);
  });
});

describe('devices', () => {
  test('a serial is unique across organizations, and a refusal saves nothing', async () => {
    const [org, other] = [await server.newOrg(), await server.newOrg()];
    const device = await org.addDevice();
    const body = { serial: `00${device.serial}` };
    expect(await fieldsOf(other.admin.attempt(deviceRoutes.create, { body }))).toEqual(['serial']);
    expect((await other.admin.call(deviceRoutes.list)).items).toEqual([]);
    await org.admin.call(deviceRoutes.remove, of(device));
    expect((await other.addDevice(body)).serial).toBe(body.serial);
    expect(await fleet.devices.byKey(device.key)).toBeUndefined();
  });

  test("a vehicle takes one device, and only its own organization's", async () => {
    const [org, other] = [await server.newOrg(), await server.newOrg()];
    const { vehicle } = await org.addPairedVehicle();
    const body = { serial: 'second-device', vehicleId: vehicle.id };
    expect(await fieldsOf(org.admin.attempt(deviceRoutes.create, { body }))).toEqual(['vehicleId']);
    expect((await other.admin.attempt(deviceRoutes.create, { body })).status).toBe(404);
  });

  test('a record belongs to the vehicle of its own time', async () => {
    const org = await server.newOrg();
    const { vehicle: first, device } = await org.addPairedVehicle();
    const second = await org.addVehicle();
    const start = clock.now();
    for (const vehicleId of [null, second.id]) {
      await fleet.devices.byKey(device.key);
      clock.advance(2 * HOUR);
      await org.admin.call(deviceRoutes.update, { ...of(device), body: { vehicleId } });
    }
    const known = await fleet.devices.byKey(device.key);
    const owners = [-99, 1, 3, 5].map((hours) => pairingAt(known, start + hours * HOUR)?.vehicleId);
    expect(owners).toEqual([first.id, first.id, undefined, second.id]);
  });

  test('one that becomes a JT/T 808 device gets the standard clock, unless another is given', async () => {
    const org = await server.newOrg();
    const offsetAfter = async (device, body) =>
      (await org.admin.call(deviceRoutes.update, { ...of(device), body })).utcOffsetMin;
    const [plain, set] = [await org.addDevice(), await org.addDevice()];
    expect(await offsetAfter(plain, { protocol: 'jt808' })).toBe(480);
    expect(await offsetAfter(set, { protocol: 'jt808', utcOffsetMin: 0 })).toBe(0);
    expect(await offsetAfter(set, { protocol: 'jt808', cameras: ['road'] })).toBe(0);
  });

  test('a trouble shows until its remedy is applied, or a day of reports has followed', async () => {
    const org = await server.newOrg();
    const device = await org.addDevice();
    const known = await fleet.devices.byKey(device.key);
    const trouble = async () => (await org.admin.call(deviceRoutes.read, of(device))).trouble;
    async function after(step) {
      fleet.devices.noteTrouble(known, 'Refused.');
      expect(await trouble()).toBe('Refused.');
      await step();
      return trouble();
    }
    const edit = (body) => () => org.admin.call(deviceRoutes.update, { ...of(device), body });
    const heardIn = (hours) => () => {
      clock.advance(hours * HOUR);
      fleet.devices.seen(known);
    };
    expect(await after(edit({ cameras: ['road'] }))).toBe('Refused.');
    expect(await after(heardIn(23))).toBe('Refused.');
    expect(await after(heardIn(25))).toBeNull();
    expect(await after(edit({ protocol: 'jt808' }))).toBeNull();
    expect(await after(() => org.admin.call(deviceRoutes.rotateKey, of(device)))).toBeNull();
  });

  test('a new key ends the old one and lets the device register again', async () => {
    const org = await server.newOrg();
    const device = await org.addDevice({ protocol: 'jt808' });
    const known = () => fleet.devices.bySerial(device.serial);
    const { register, authenticate } = fleet.devices;
    expect(await authenticate(await known(), 'adopted')).toBe(true);
    expect([
      await authenticate(await known(), 'other'),
      await register(await known(), 'new'),
    ]).toEqual([false, false]);
    const { key } = await org.admin.call(deviceRoutes.rotateKey, of(device));
    expect([await fleet.devices.byKey(device.key), (await fleet.devices.byKey(key)).id]).toEqual([
      undefined,
      device.id,
    ]);
    expect([
      await register(await known(), 'new'),
      await authenticate(await known(), 'adopted'),
    ]).toEqual([true, false]);
  });
});

describe('drivers', () => {
  test('after any assignments, each hour has the driver who was named for it last', async () => {
    const org = await server.newOrg();
    const vehicles = [await org.addVehicle(), await org.addVehicle()];
    const drivers = [await org.addDriver(), await org.addDriver()];
    const stint = fc.record({
      driver: fc.nat(1),
      vehicle: fc.nat(1),
      from: fc.nat(4),
      hours: fc.integer({ min: 1, max: 4 }),
    });
    let base = Date.parse('2025-01-01');
    const property = fc.asyncProperty(
      fc.array(stint, { minLength: 2, maxLength: 5 }),
      async (stints) => {
        base += 24 * HOUR;
        const expected = Array.from({ length: 8 }, () => [null, null]);
        for (const { driver, vehicle, from, hours } of stints) {
          const driverId = drivers[driver].id;
          const span = { from: toIso(base + from * HOUR), to: toIso(base + (from + hours) * HOUR) };
          await org.admin.call(assignmentRoutes.create, {
            body: { driverId, vehicleId: vehicles[vehicle].id, ...span },
          });
          for (const seats of expected.slice(from, from + hours)) {
            if (seats[1 - vehicle] === driverId) seats[1 - vehicle] = null;
            seats[vehicle] = driverId;
          }
        }
        const driversAt = (hour) =>
          Promise.all(
            vehicles.map(({ id }) => fleet.assignments.driverAt(org.orgId, id, base + hour * HOUR)),
          );
        expect(await Promise.all(expected.map((_, hour) => driversAt(hour)))).toEqual(expected);
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 15 });
  });

  test('a backdated assignment with no end keeps the ones after it', async () => {
    const org = await server.newOrg();
    const vehicle = await org.addVehicle();
    const [current, earlier] = [
      await org.addDriver({ currentVehicleId: vehicle.id }),
      await org.addDriver(),
    ];
    const body = { driverId: earlier.id, vehicleId: vehicle.id, from: clock.iso(-HOUR) };
    await org.admin.call(assignmentRoutes.create, { body });
    const { items } = await org.admin.call(assignmentRoutes.list);
    expect(items).toMatchObject([
      { driverId: current.id, to: null },
      { driverId: earlier.id, to: items[0].from },
    ]);
  });

  test.each(['vehicle', 'driver'])(
    'an archived %s has its past corrected, but is not assigned again',
    async (kind) => {
      const org = await server.newOrg();
      const [vehicle, driver] = [await org.addVehicle(), await org.addDriver()];
      const assignment = await org.admin.call(assignmentRoutes.create, {
        body: { driverId: driver.id, vehicleId: vehicle.id, from: clock.iso(-HOUR) },
      });
      if (kind === 'vehicle') await org.admin.call(vehicleRoutes.remove, of(vehicle));
      else await org.admin.call(driverRoutes.remove, of(driver));
      const correct = (body) =>
        org.admin.attempt(assignmentRoutes.update, { ...of(assignment), body });
      expect((await correct({ from: clock.iso(-2 * HOUR) })).status).toBe(200);
      for (const to of [null, clock.iso(HOUR)])
        expect(await fieldsOf(correct({ to }))).toEqual(['to']);
    },
  );

  test('a consent covers the days from its grant to the eve of its withdrawal', async () => {
    const org = await server.newOrg();
    const { id } = await org.addDriver({ consentAt: '2026-03-01' });
    await fleet.drivers.withdrawConsent(org.orgId, id, '2026-06-01');
    const stale = { params: { id }, body: { consentAt: '2026-03-01' } };
    expect(await fieldsOf(org.admin.attempt(driverRoutes.update, stale))).toEqual(['consentAt']);
    await org.admin.call(driverRoutes.update, {
      params: { id },
      body: { consentAt: '2026-09-01' },
    });
    const days = ['2026-02-28', '2026-03-01', '2026-05-31', '2026-06-01', '2026-09-01'];
    const covered = await Promise.all(
      days.map((day) => fleet.drivers.hasConsent(org.orgId, id, day)),
    );
    expect(covered).toEqual([false, true, true, false, true]);
  });
});
