// What happens by itself: reminders, the digest, service by use and notices of unfit trips.
import { DAY, HOUR } from '@fleet/core/common';
import { complianceRoutes } from '@fleet/core/compliance';
import { noticeRoutes } from '@fleet/core/notices';
import { eventRoutes } from '@fleet/core/safety';
import { Journey } from '@fleet/core/testing';
import { createTestStorage, startMailbox, startTestServer } from '@fleet/server/testing';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { newClerk } from '../testing/clerk';

let mailbox;
let storage;
let server;
let clerk;
const start = (startAt) => startTestServer({ storage, env: mailbox.env, startAt });

beforeAll(async () => {
  mailbox = await startMailbox();
  storage = await createTestStorage();
  server = await start('2027-03-10T15:00:00Z');
});
afterAll(async () => {
  await server.close();
  await Promise.all([mailbox.close(), storage.remove()]);
});
beforeEach(async () => {
  clerk = await newClerk(server);
});

const notices = async () =>
  (await server.api(clerk.admin.token).call(noticeRoutes.list)).items.reverse();
const round = () => server.platform.jobs.runNow('compliance-round');
async function roundAfter(ms) {
  server.clock.advance(ms);
  await round();
}
async function send(device, positions) {
  expect((await device.api.send('POST', '/api/ingest/positions', { positions })).status).toBe(200);
  await server.tracking.catchUp();
}
const hourOfDriving = (hoursAgo) =>
  new Journey(server.clock.now() - hoursAgo * HOUR).park(2).drive(60, 60).park(2).positions;

test('reminders climb their ladder once each, across a restart', async () => {
  const rule = await clerk.require({ warnDays: 10 });
  await clerk.addItem((await clerk.addVehicle()).id, clerk.day(11), { requirementId: rule.id });
  const reminded = async () => (await notices()).map(({ body }) => body.replace(/ \(.*/, ''));
  for (let day = 0; day < 11; day++) await roundAfter(DAY);
  expect(await reminded()).toEqual(['Due in 10 days', 'Due in 7 days', 'Due today']);

  await server.close();
  server = await start(server.clock.iso());
  await round();
  expect(await reminded()).toHaveLength(3);
  await roundAfter(9 * DAY);
  await roundAfter(DAY);
  await roundAfter(4 * DAY);
  expect((await reminded()).slice(3)).toEqual(['9 days overdue', '14 days overdue']);
  await expect.poll(() => mailbox.lettersTo(clerk.admin.user.email)).toHaveLength(5);
});

test('many reminders make one notice, and one digest a day for whoever owns them', async () => {
  server.clock.set(`${clerk.day(1)}T05:00:00Z`);
  const [owner, manager] = [await clerk.addUser('manager'), await clerk.addUser('manager')];
  const { id } = await clerk.addVehicle({ name: 'Van 1' });
  await server.platform.jobs.instead('compliance-round', async () => {
    for (let days = -1; days < 5; days++)
      await clerk.addItem(id, clerk.day(days), { title: `Job ${days}` });
    await clerk.addItem(id, clerk.day(20), { title: 'Tires', ownerId: owner.user.id });
  });
  await round();
  expect(await notices()).toMatchObject([
    {
      title: '7 compliance items need attention',
      body: '1 overdue, 6 coming due',
      severity: 'info',
    },
  ]);
  const letters = async (user) => {
    await server.platform.jobs.runNow('mail');
    return mailbox.lettersTo(user.user.email).filter(({ subject }) => subject.includes('reminder'));
  };
  expect(await letters(clerk.admin)).toEqual([]);

  await roundAfter(2 * HOUR);
  await clerk.addItem(id, clerk.day(1), { title: 'Added later' });
  await round();
  expect(await letters(clerk.admin)).toMatchObject([
    {
      subject: 'Test Haulage: 6 compliance reminders',
      text: expect.stringContaining('Van 1, Job -1: 1 day overdue'),
    },
  ]);
  expect(await letters(owner)).toMatchObject([
    { text: expect.stringContaining('Tires: Due in 20 days') },
  ]);
  expect(await letters(manager)).toEqual([]);
  await roundAfter(DAY);
  expect((await letters(clerk.admin))[1].text).toContain('Added later');
});

test.each([
  ['distance', { everyKm: 100 }, { dueKm: 5100 }],
  ['engine hours', { everyHours: 1.7 }, { dueHours: 1.7 }],
])('service falls due by %s, with a forecast from recent use', async (_, limit, expected) => {
  server.clock.set(`${clerk.day(1)}T00:30:00Z`);
  const rule = await clerk.require({ kind: 'service', title: 'Oil', ...limit });
  const { vehicle, device } = await clerk.addPairedVehicle();
  await clerk.record(vehicle.id, rule.id, { odometerKm: 5000 });
  const next = async () => (await clerk.items(vehicle.id)).find(({ state }) => state !== 'done');
  expect(await next()).toMatchObject({ ...expected, state: 'open', forecastOn: null });

  server.clock.advance(3 * HOUR);
  await send(device, hourOfDriving(2));
  await roundAfter(DAY);
  expect(await next()).toMatchObject({ state: 'due_soon', forecastOn: clerk.day(1) });

  await send(device, hourOfDriving(2));
  await round();
  expect(await next()).toMatchObject({ state: 'overdue', limitPassedOn: clerk.day() });
  expect(await clerk.worklist()).toMatchObject([{ status: 'overdue', byUse: true, unfit: true }]);
  expect((await notices()).at(-1).body).toBe('Past its usage limit');

  // Entered a day late: the next limit counts from the meters as they stood then.
  await clerk.record(vehicle.id, rule.id, { completedOn: clerk.day(-1) });
  const [[field, first]] = Object.entries(expected);
  expect((await next())[field]).toBeCloseTo(
    first + (field === 'dueKm' ? 60 : 1),
    field === 'dueKm' ? -0.5 : 1,
  );
});

test('an unfit vehicle or driver that sets off is noticed once per trip, and is no safety event', async () => {
  server.clock.set(`${clerk.day(1)}T12:00:00Z`);
  const { vehicle, device } = await clerk.addPairedVehicle({ name: 'Truck 7' });
  const item = await clerk.addItem(vehicle.id, clerk.day(200));
  await clerk.complete(item.id, { passed: false });
  const warnings = async () => (await notices()).filter(({ severity }) => severity === 'warning');

  await send(device, hourOfDriving(20));
  expect(await warnings()).toEqual([]);
  const trip = hourOfDriving(2);
  const half = trip.length >> 1;
  for (const part of [trip.slice(half), trip.slice(0, half), trip]) await send(device, part);
  expect(await warnings()).toMatchObject([
    { title: 'Truck 7 started a trip while unfit to drive', body: 'Truck 7: Inspection failed' },
  ]);

  await clerk.call(complianceRoutes.undo, { params: item });
  await clerk.addDriver({
    name: 'Ana',
    licenseExpiry: clerk.day(-1),
    currentVehicleId: vehicle.id,
  });
  server.clock.advance(3 * HOUR);
  await send(device, hourOfDriving(2));
  expect((await warnings()).slice(1)).toMatchObject([
    { title: 'Truck 7 started a trip with an unfit driver', body: 'Ana: Driving license overdue' },
  ]);
  expect((await clerk.call(eventRoutes.list)).items).toEqual([]);
});
