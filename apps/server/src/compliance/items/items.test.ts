// Items and their states, through the API.
import {
  complianceRecordRoutes as records,
  complianceRoutes as items,
  complianceViewRoutes as views,
  requirementRoutes as rules,
} from '@fleet/core/compliance';
import { driverRoutes, vehicleRoutes } from '@fleet/core/fleet';
import { startTestServer } from '@fleet/server/testing';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { newClerk } from '../testing/clerk';

let server;
let clerk;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2027-03-10T12:00:00Z');
  clerk = await newClerk(server);
});

const datesOf = (list) => list.map(({ dueDate, state }) => [dueDate, state]);

describe('states', () => {
  test('setting done by a change is refused with the way to do it, never ignored', async () => {
    const { id } = await clerk.addItem((await clerk.addVehicle()).id, '2027-03-20');
    const change = (body) => clerk.call(items.update, { params: { id }, body });
    await expect(change({ state: 'done' })).rejects.toThrow(/complete/);
    expect(await change({ state: 'due_soon', dueDate: '2027-06-01' })).toMatchObject({
      state: 'open',
    });
  });

  test.each([
    ['Pacific/Auckland', '2028-02-28T10:59:00Z', '2028-02-28T11:00:00Z'],
    ['America/Los_Angeles', '2028-02-29T07:59:00Z', '2028-02-29T08:00:00Z'],
  ])(
    'in %s they turn at the local midnight before 29 February',
    async (timeZone, before, after) => {
      server.clock.set(before);
      const local = await newClerk(server, { timeZone });
      const { id } = await local.addVehicle();
      for (const due of ['2028-02-28', '2028-02-29', '2028-03-29', '2028-03-30'])
        await local.addItem(id, due);
      async function expectStates(states) {
        expect((await local.items(id)).map(({ state }) => state)).toEqual(states);
        expect((await local.worklist()).map(({ status }) => status)).toEqual(states);
        for (const state of new Set(states)) {
          const count = states.filter((each) => each === state).length;
          expect((await local.call(items.list, { query: { state } })).items).toHaveLength(count);
          expect((await local.call(views.summary)).counts[state]).toBe(count);
        }
      }
      await expectStates(['due_soon', 'due_soon', 'due_soon', 'open']);
      server.clock.set(after);
      await expectStates(['overdue', 'due_soon', 'due_soon', 'due_soon']);
    },
  );
});

describe('the license item', () => {
  test('follows the driver both ways, and renews only with a new expiry', async () => {
    const { id } = await clerk.addDriver({ licenseExpiry: clerk.day(20) });
    const expiry = async () =>
      (await clerk.call(driverRoutes.read, { params: { id } })).licenseExpiry;
    const [item] = await clerk.items(id);
    expect(item).toMatchObject({ kind: 'license', subject: 'driver', state: 'due_soon' });

    await clerk.call(driverRoutes.update, {
      params: { id },
      body: { licenseExpiry: '2027-03-01' },
    });
    expect(datesOf(await clerk.items(id))).toEqual([['2027-03-01', 'overdue']]);
    await clerk.call(items.update, { params: item, body: { dueDate: '2027-03-02' } });
    expect(await expiry()).toBe('2027-03-02');

    expect((await clerk.complete(item.id)).body.error.fields).toHaveProperty('nextDueDate');
    expect((await clerk.attempt(items.remove, { params: item })).status).toBe(409);
    await clerk.complete(item.id, { nextDueDate: '2032-03-02' });
    expect(await expiry()).toBe('2032-03-02');
    expect(datesOf(await clerk.items(id))).toEqual([
      ['2027-03-02', 'done'],
      ['2032-03-02', 'open'],
    ]);

    await clerk.undo(item.id);
    expect(await expiry()).toBe('2027-03-02');
    expect(datesOf(await clerk.items(id))).toEqual([['2027-03-02', 'overdue']]);
  });

  test("a leaver's records stay, unchanged and off the lists", async () => {
    const driver = await clerk.addDriver({ licenseExpiry: clerk.day(-1) });
    await clerk.call(driverRoutes.remove, { params: driver });
    const [item] = await clerk.items(driver.id);
    expect(item.tracked).toBe(false);
    expect((await clerk.complete(item.id, { nextDueDate: '2030-01-01' })).status).toBe(409);
    expect((await clerk.call(items.list)).items).toEqual([]);
    expect(await clerk.worklist()).toEqual([]);
    expect((await clerk.call(views.fitness)).items).toEqual([]);
  });
});

describe('completing', () => {
  test('happens once, even when two people press at the same moment', async () => {
    const { id } = await clerk.addVehicle();
    const item = await clerk.addItem(id, clerk.day(3));
    const answers = await Promise.all(
      [1, 2, 3].map(() => clerk.complete(item.id, { nextDueDate: '2028-01-01' })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect(await clerk.items(id)).toHaveLength(2);
  });

  test('records its evidence, and refuses what cannot be true', async () => {
    const rule = await clerk.require({ renewal: 'printed', needsDocument: true });
    const { id: subjectId } = await clerk.addVehicle();
    const refusal = async (body) =>
      Object.keys(
        (
          await clerk.attempt(items.record, {
            body: { subjectId, requirementId: rule.id, ...body },
          })
        ).body.error.fields,
      );
    const documentIds = [(await clerk.upload()).id];
    expect(await refusal({})).toEqual(['nextDueDate', 'documentIds']);
    expect(await refusal({ completedOn: clerk.day(1) })).toEqual(['completedOn']);
    expect(await refusal({ nextDueDate: '2028-03-11', documentIds })).toEqual(['nextDueDate']);
    expect(await clerk.history(subjectId)).toEqual([]);

    const evidence = { odometerKm: 1200, cost: 89.5, note: 'Brakes fine' };
    await clerk.record(subjectId, rule.id, { nextDueDate: '2028-03-10', documentIds, ...evidence });
    expect(await clerk.history(subjectId, rule.id)).toMatchObject([
      {
        ...evidence,
        action: 'completed',
        userName: 'Test Admin',
        day: '2027-03-10',
        documents: [{ name: 'scan.pdf' }],
      },
    ]);
  });

  test('a failure renews nothing and grounds the vehicle until it is passed', async () => {
    const rule = await clerk.require();
    const { id } = await clerk.addVehicle({ name: 'Truck 7' });
    const item = await clerk.addItem(id, clerk.day(90), { requirementId: rule.id });
    await clerk.complete(item.id, { passed: false });
    expect(await clerk.items(id)).toMatchObject([
      { dueDate: clerk.day(90), failedOn: clerk.day() },
    ]);
    expect((await clerk.call(views.fitness)).items).toEqual([
      {
        subject: 'vehicle',
        subjectId: id,
        vehicleId: id,
        label: 'Truck 7',
        reasons: ['Inspection failed'],
      },
    ]);
    await clerk.complete(item.id);
    expect((await clerk.call(views.fitness)).items).toEqual([]);
    expect((await clerk.items(id)).at(-1).dueDate).toBe('2028-03-10');
  });

  test('undoing a first record keeps a due date that was set since', async () => {
    const rule = await clerk.require();
    const { id } = await clerk.addVehicle();
    const item = await clerk.record(id, rule.id, { passed: false });
    await clerk.call(items.update, { params: item, body: { dueDate: clerk.day(90) } });
    await clerk.undo(item.id);
    expect(await clerk.items(id)).toMatchObject([{ dueDate: clerk.day(90), failedOn: null }]);
  });

  test('undo walks back record by record, and the history only grows', async () => {
    const rule = await clerk.require();
    const { id } = await clerk.addVehicle({ odometerKm: 1000 });
    const first = await clerk.record(id, rule.id, { passed: false, completedOn: clerk.day(-2) });
    await clerk.complete(first.id, { completedOn: clerk.day(-1) });
    const second = await clerk.record(id, rule.id, { odometerKm: 9_000_000 });
    expect((await clerk.undo(first.id)).status).toBe(409);

    const trail = [];
    for (const item of [second, first, first]) {
      expect((await clerk.undo(item.id)).status).toBe(200);
      trail.push((await clerk.statuses(id)).Inspection);
    }
    expect(trail).toEqual(['open', 'failed', 'missing']);
    expect((await clerk.call(vehicleRoutes.read, { params: { id } })).odometerKm).toBe(1000);
    expect(
      (await clerk.history(id)).map(({ action, undone }) => `${action}${undone ? '!' : ''}`),
    ).toEqual(['undone', 'undone', 'undone', 'completed!', 'completed!', 'failed!']);
  });

  test('a series from the due date keeps to the month end', async () => {
    const rule = await clerk.require({ renewal: 'due_date', every: { count: 1, unit: 'month' } });
    const { id } = await clerk.addVehicle();
    await clerk.addItem(id, '2028-01-31', { title: ' inspection' });
    await clerk.record(id, rule.id);
    await clerk.record(id, rule.id);
    expect((await clerk.items(id)).map(({ dueDate }) => dueDate)).toEqual([
      '2028-01-31',
      '2028-02-29',
      '2028-03-31',
    ]);
  });
});

test("another organization's ids are not found, in a path or in a body", async () => {
  const rule = await clerk.require();
  const vehicle = await clerk.addVehicle();
  const item = await clerk.addItem(vehicle.id, clerk.day());
  const document = await clerk.upload();
  const other = await newClerk(server);
  const own = await other.addItem((await other.addVehicle()).id, clerk.day());
  const attempts = [
    other.attempt(items.read, { params: item }),
    other.complete(item.id),
    other.complete(own.id, { documentIds: [document.id] }),
    other.attempt(items.create, { body: { ...item, requirementId: null } }),
    other.attempt(items.update, { params: own, body: { ownerId: clerk.admin.user.id } }),
    other.attempt(items.record, { body: { subjectId: own.subjectId, requirementId: rule.id } }),
    other.attempt(items.bulk, { body: { action: 'complete', checks: [item] } }),
    other.attempt(rules.update, { params: rule, body: { warnDays: 1 } }),
    other.attempt(records.download, { params: document }),
    other.attempt(records.history, { query: { subjectId: vehicle.id } }),
    other.attempt(records.auditPack, { query: { subjectId: vehicle.id } }),
  ];
  expect((await Promise.all(attempts)).map(({ status }) => status)).toEqual(
    attempts.map(() => 404),
  );
  expect(await other.worklist()).toHaveLength(1);
});
