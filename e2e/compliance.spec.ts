// The Compliance tab's views and forms, on a small fleet with something in every status.
import { checkLink, complianceRoutes, requirementRoutes } from '@fleet/core/compliance';
import type { TestServer } from '@fleet/server/testing';
import { newClerk } from '../apps/server/src/compliance/testing/clerk';
import {
  button,
  choose,
  expect,
  expectAccessible,
  field,
  photograph,
  savedBy,
  shown,
  signIn,
  test,
  viewports,
} from './support';

async function busyFleet(server: TestServer) {
  const clerk = await newClerk(server, { unit: 'mi' });
  const { day } = clerk;
  await clerk.call(requirementRoutes.adopt, { body: { set: 'general' } });
  const inspection = await clerk.require({ title: 'Annual inspection' });
  const names = ['Truck 7', 'Truck 12', 'Van 3', 'Refrigerated trailer with a very long name'];
  const vehicles = [];
  for (const [index, name] of names.entries()) {
    const { id } = await clerk.addVehicle({
      name,
      group: index % 2 ? 'North' : 'South',
      odometerKm: 80_000,
    });
    await clerk.addItem(id, day([-4, 0, 90, 200][index] ?? 0), { title: 'Registration' });
    await clerk.addItem(id, day(45 + index), { title: 'Insurance', ownerId: clerk.admin.user.id });
    vehicles.push(id);
  }
  const [truck = '', failing = ''] = vehicles;
  await clerk.record(truck, inspection.id, {
    completedOn: day(-200),
    cost: 240,
    note: 'No defects found',
  });
  await clerk.record(failing, inspection.id, {
    passed: false,
    documentIds: [(await clerk.upload('defects.pdf')).id],
  });
  const driver = await clerk.addDriver({ name: 'Dana Reyes', licenseExpiry: day(12) });
  return { ...clerk, inspection, truck, driver };
}

test('the worklist, grid and calendar lead to an item, which can be completed and undone', async ({
  page,
  server,
}) => {
  const clerk = await busyFleet(server);
  const trend = [20, 12, 5].map((ago) => ({ day: clerk.day(-ago), share: ago }));
  await server.platform.database
    .forOrg(clerk.orgId)
    .insertInto('complianceTrend')
    .values(trend)
    .execute();
  const rows = page.getByTestId('check-row').filter({ visible: true });
  const view = (name: string) => page.getByRole('radio', { name }).click();
  await signIn(page, clerk.admin, '/compliance');
  await expect(rows.nth(0)).toContainText(/Failed.*Truck 12/);
  await expect(rows.nth(1)).toContainText(/Overdue.*Truck 7.*4 days overdue/);
  await expect(shown(page, /^Down 20 points since/)).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'worklist');

  await field(page, 'Search compliance').fill('routine');
  await expect(rows).toHaveCount(4);
  await page.getByRole('checkbox', { name: 'Select all shown' }).click();
  await photograph(page, 'selection');
  await button(page, 'Complete').click();
  await button(page, 'Save').click();
  await expect(rows).toHaveText(Array(4).fill(/Open/));
  await button(page, 'Export').click();
  const { name } = await savedBy(button(page, 'CSV'));
  expect(name).toBe(`worklist-${clerk.day()}.csv`);

  await view('Calendar');
  await expect(rows).toHaveText([/Truck 12/, /Truck 12/]);
  await expectAccessible(page);
  await photograph(page, 'calendar');
  await view('Done');
  await expect(shown(page, /^Routine service ·/)).toHaveCount(4);
  await photograph(page, 'done');

  await view('Grid');
  await expect(button(page, /^Routine service for Van 3: Open/)).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'grid');
  await button(page, /^Routine service for Van 3: Open/).click();
  await expect(shown(page, '62,137 mi (12,427 mi to go)')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'item');
  await button(page, 'Undo').click();
  await button(page, 'Undo record').click();
  await expect(shown(page, 'No record')).toBeVisible();

  await button(page, 'Exempt').click();
  await field(page, 'Reason').fill('Serviced by the lessor');
  await button(page, 'Save').click();
  await expect(button(page, 'End exemption')).toBeVisible();
  await button(page, 'Open file').click();
  await expect(shown(page, 'Serviced by the lessor')).toBeVisible();
  await photograph(page, 'file');
});

test('editing a requirement shows what will change before it is saved', async ({
  page,
  server,
}) => {
  const clerk = await busyFleet(server);
  await signIn(page, clerk.admin, '/requirements');
  await expect(button(page, /Annual inspection/)).toBeVisible();
  await photograph(page, 'requirements');
  await button(page, /Annual inspection/).click();
  await field(page, 'Every').fill('6');
  await button(page, 'South').click();
  await expectAccessible(page);
  await photograph(page, 'requirement');
  await button(page, 'Review changes').click();
  await expect(shown(page, '1 vehicle will be unfit to drive')).toBeVisible();
  await expect(shown(page, '2 vehicles will no longer be covered')).toBeVisible();
  await photograph(page, 'preview');
  expect(await clerk.statuses(clerk.truck)).toMatchObject({ 'Annual inspection': 'open' });
  await button(page, 'Keep editing').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'Discard changes?')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Review changes').click();
  await button(page, 'Save requirement').click();
  await expect(shown(page, 'All vehicles in South · Every 6 months')).toBeVisible();
  expect(await clerk.statuses(clerk.truck)).toMatchObject({ 'Annual inspection': 'overdue' });
});

test('on a small phone, an item is added and edited, and consent is given and withdrawn', async ({
  page,
  server,
}) => {
  const clerk = await busyFleet(server);
  await page.setViewportSize(viewports.narrow);
  await signIn(page, clerk.admin, '/compliance');
  await button(page, '2 Unfit').click();
  await expect(page.getByTestId('check-row')).toHaveText([/Truck 12/, /Truck 7/]);
  await button(page, 'Add item').click();
  await choose(page, 'Vehicle or driver', 'Dana Reyes');
  await field(page, 'Title').fill('Winter driving');
  await expect(page.getByRole('switch')).toBeChecked();
  await page.getByRole('radio', { name: 'Coaching' }).click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await field(page, 'Due date').fill(clerk.day(60));
  await photograph(page, 'new-item');
  await button(page, 'Save').click();
  await button(page, 'Edit').click();
  await field(page, 'Due date').fill(clerk.day(3));
  await choose(page, 'Owner', 'Test Admin');
  await button(page, 'Save').click();
  await expect(shown(page, 'Due in 3 days')).toBeVisible();
  expect(
    (await clerk.call(complianceRoutes.list, { query: { kind: 'coaching' } })).items,
  ).toMatchObject([{ title: 'Winter driving', state: 'due_soon', ownerName: 'Test Admin' }]);

  await button(page, 'Open file').click();
  await button(page, /Monitoring consent/).click();
  const { name } = await savedBy(button(page, 'Notice to sign'));
  expect(name).toBe('monitoring-notice.pdf');
  await button(page, 'Record consent').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Consent on file')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'consent');
  await button(page, 'Record withdrawal').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'No consent')).toBeVisible();
});

test('a long grid scrolls under its heading, and a record made offline is kept for a retry', async ({
  page,
  context,
  server,
}) => {
  const clerk = await newClerk(server);
  await clerk.require();
  const plates = Array.from({ length: 70 }, (_, n) => `V-${100 + n}`);
  await server.fleet.vehicles.save(
    clerk.orgId,
    plates.map((plate) => ({ plate, type: 'van' })),
  );
  await signIn(page, clerk.admin, '/compliance?view=grid');
  await shown(page, 'V-100').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(shown(page, 'V-169')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await expect(shown(page, 'Inspection')).toBeInViewport();

  await button(page, 'Inspection for V-169: Missing').click();
  await button(page, 'Add record').click();
  await field(page, 'Note').fill('Checked in the yard');
  await context.setOffline(true);
  await button(page, 'Save record').click();
  await expect(page.getByRole('alert')).toContainText('Cannot reach the server');
  await photograph(page, 'offline');
  await context.setOffline(false);
  await button(page, 'Save record').click();
  await expect(shown(page, /^Completed /)).toBeVisible();
  await expect(shown(page, 'Checked in the yard')).toBeVisible();
});

test('an imported date says that it has no usage limit, and an edit sets only that', async ({
  page,
  server,
}) => {
  const clerk = await newClerk(server);
  const rule = await clerk.require({ title: 'Brake check', everyKm: 10_000 });
  const truck = await clerk.addVehicle({ odometerKm: 80_000 });
  const item = await clerk.addItem(truck.id, clerk.day(90), { requirementId: rule.id });
  await signIn(page, clerk.admin, checkLink(item));
  await expect(shown(page, 'None yet; set one with Edit')).toBeVisible();
  await photograph(page, 'no-limit');
  await button(page, 'Edit').click();
  await field(page, 'Or at odometer').fill('85000');
  await clerk.call(complianceRoutes.update, { params: item, body: { dueDate: clerk.day(5) } });
  await button(page, 'Save').click();
  await expect(shown(page, '85,000 km (5,000 km to go)')).toBeVisible();
  expect(await clerk.items(truck.id)).toMatchObject([{ dueKm: 85_000, dueDate: clerk.day(5) }]);
});
