// Requirements and the fleet-wide views, through the API.
import { userRoutes } from '@fleet/core/accounts';
import { DAY } from '@fleet/core/common';
import {
  complianceRecordRoutes as records,
  complianceRoutes as items,
  complianceViewRoutes as views,
  requirementRoutes as rules,
} from '@fleet/core/compliance';
import { vehicleRoutes } from '@fleet/core/fleet';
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

describe('requirements', () => {
  test('a preset reaches present and future subjects, once', async () => {
    const car = await clerk.addVehicle({ type: 'car' });
    const driver = await clerk.addDriver();
    expect((await clerk.call(rules.adopt, { body: { set: 'us' } })).items).toHaveLength(7);
    expect((await clerk.call(rules.adopt, { body: { set: 'us' } })).items).toEqual([]);
    const truck = await clerk.addVehicle({ type: 'truck' });
    expect(await clerk.statuses(car.id)).toEqual({});
    expect(await clerk.statuses(truck.id)).toEqual({ 'Periodic inspection': 'missing' });
    expect(await clerk.statuses(driver.id)).toMatchObject({ 'Medical certificate': 'missing' });

    await clerk.call(vehicleRoutes.update, { params: truck, body: { status: 'retired' } });
    await clerk.call(vehicleRoutes.update, { params: car, body: { type: 'bus' } });
    expect(await clerk.statuses(truck.id)).toEqual({});
    expect(Object.keys(await clerk.statuses(car.id))).toEqual([
      'Emergency exits',
      'Periodic inspection',
    ]);
  });

  test('the preview says what saving does, and stores nothing', async () => {
    const rule = await clerk.require({ groups: ['North', 'South'] });
    const add = (name, group) => clerk.addVehicle({ name, group });
    const [moved, pinned, leaving] = [
      await add('A', 'North'),
      await add('B', 'North'),
      await add('C', 'South'),
    ];
    await add('D', 'West');
    await clerk.record(moved.id, rule.id, { completedOn: '2026-08-31' });
    await clerk.record(pinned.id, rule.id, {
      completedOn: '2026-08-31',
      nextDueDate: '2027-12-01',
    });
    await clerk.record(leaving.id, rule.id, { passed: false });

    const change = {
      params: rule,
      body: { groups: ['North', 'West'], every: { count: 6, unit: 'month' } },
    };
    const only = (name) => ({ count: 1, examples: [name] });
    const before = await clerk.worklist();
    expect(await clerk.call(rules.previewChange, change)).toEqual({
      appliesTo: 3,
      added: only('D'),
      missing: only('D'),
      dropped: only('C'),
      noLongerUnfit: only('C'),
      rescheduled: only('A'),
      nowOverdue: only('A'),
      nowUnfit: only('A'),
    });
    expect(await clerk.worklist()).toEqual(before);

    await clerk.call(rules.update, change);
    expect(
      (await clerk.worklist()).map((line) => [line.subjectLabel, line.status, line.dueOn]),
    ).toEqual([
      ['A', 'overdue', '2027-02-28'],
      ['D', 'missing', null],
      ['B', 'open', '2027-12-01'],
    ]);
    await clerk.call(rules.remove, { params: rule });
    expect(await clerk.worklist()).toEqual([]);
    expect(await clerk.history(moved.id)).toHaveLength(2);
  });

  test('an exemption sets a requirement aside, and its end brings the item back', async () => {
    const rule = await clerk.require();
    const { id } = await clerk.addVehicle();
    await clerk.addItem(id, clerk.day(-5), { requirementId: rule.id });
    const body = { subjectId: id, requirementId: rule.id, reason: 'Yard use only' };
    const exemption = await clerk.call(records.exempt, { body });
    expect((await clerk.attempt(records.exempt, { body })).status).toBe(409);
    expect(await clerk.call(views.summary)).toMatchObject({ share: 100, unfit: 0 });
    await clerk.call(records.endExemption, { params: exemption });
    expect(await clerk.call(views.summary)).toMatchObject({ share: 0, unfit: 1 });
  });

  test('contradictions are refused by field', async () => {
    const rule = await clerk.require();
    const [license] = (await clerk.call(rules.list)).items;
    const refused = async (params, body) =>
      Object.keys((await clerk.attempt(rules.update, { params, body })).body.error.fields);
    expect(await refused(rule, { every: null })).toEqual(['every']);
    expect(await refused(rule, { renewal: 'once', everyKm: 5 })).toEqual(['everyKm']);
    expect(await refused(license, { renewal: 'once' })).toEqual(['renewal']);
    await expect(clerk.require({ title: 'INSPECTION' })).rejects.toThrow('already has this title');
    expect(
      await clerk.call(rules.update, { params: license, body: { warnDays: 90 } }),
    ).toMatchObject({ warnDays: 90 });
  });
});

describe('views', () => {
  test('the worklist pages by urgency, and filters, grid and calendar agree with it', async () => {
    const rule = await clerk.require();
    const dues = { A: 40, B: 5, C: null, D: -3, E: -9, 'F 100%': 5 };
    for (const [name, days] of Object.entries(dues)) {
      const { id } = await clerk.addVehicle({ name, group: name === 'B' ? 'North' : null });
      if (days) await clerk.addItem(id, clerk.day(days), { requirementId: rule.id });
    }
    const paged = [];
    let cursor;
    do {
      const page = await clerk.call(views.worklist, { query: { limit: 2, cursor } });
      paged.push(...page.items.map(({ subjectLabel }) => subjectLabel));
      cursor = page.next;
    } while (cursor);
    expect(paged).toEqual(['E', 'D', 'C', 'B', 'F 100%', 'A']);

    const labels = async (query) =>
      (await clerk.worklist(query)).map(({ subjectLabel }) => subjectLabel);
    expect(await labels({ search: 'INSP %' })).toEqual(['F 100%']);
    expect(await labels({ group: 'North' })).toEqual(['B']);
    expect(await labels({ unfit: true })).toEqual(['E', 'D']);
    const grid = await clerk.call(views.grid, { query: { status: 'overdue' } });
    expect(grid).toMatchObject({
      columns: [{ key: rule.id }],
      items: [{ label: 'D' }, { label: 'E' }],
    });
    expect((await clerk.call(views.calendar, { query: { month: '2027-03' } })).days).toEqual([
      { day: '2027-03-01', count: 1, status: 'overdue' },
      { day: '2027-03-07', count: 1, status: 'overdue' },
      { day: '2027-03-15', count: 2, status: 'due_soon' },
    ]);

    await clerk.round();
    server.clock.advance(6 * DAY);
    expect((await clerk.call(views.summary)).trend).toEqual([
      { day: '2027-03-10', share: 50 },
      { day: '2027-03-16', share: 16.7 },
    ]);
  });

  test('a bulk action does what it can and names the rest', async () => {
    const rule = await clerk.require();
    const owner = await clerk.addUser('safety', 'Olga');
    const vehicles = [await clerk.addVehicle({ name: 'A' }), await clerk.addVehicle({ name: 'B' })];
    const checks = vehicles.map(({ id }) => ({ subjectId: id, key: rule.id }));
    const bulk = (body) => owner.attempt(items.bulk, { body: { checks, ...body } });
    await bulk({ action: 'schedule', dueDate: clerk.day(2), checks: checks.slice(1) });
    expect((await bulk({ action: 'assign', ownerId: owner.user.id })).body).toEqual({
      changed: 1,
      skipped: [{ label: 'A, Inspection', reason: 'Set a due date first' }],
    });
    expect((await bulk({ action: 'exempt', reason: 'No' })).status).toBe(403);
    expect((await bulk({ action: 'complete' })).body.changed).toBe(2);
    expect(await clerk.worklist({ ownerId: owner.user.id })).toMatchObject([
      { subjectLabel: 'B', ownerName: 'Olga', dueOn: '2028-03-10' },
    ]);
    await clerk.call(userRoutes.remove, { params: owner.user });
    expect(await clerk.worklist({ ownerId: 'none' })).toHaveLength(2);
  });
});
