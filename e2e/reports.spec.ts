// The Reports screen: its figures, filters and export.
import { DAY, toIso } from '@fleet/core/common';
import { assignmentRoutes, downtimeRoutes } from '@fleet/core/fleet';
import { eventRoutes } from '@fleet/core/safety';
import { Journey } from '@fleet/core/testing';
import { addTracked } from '../apps/server/src/tracking/testing/tracked';
import {
  button,
  choose,
  expect,
  expectAccessible,
  field,
  photograph,
  savedBy,
  shown,
  test,
} from './support';

test('says what to do while there is nothing to report', async ({ page, open }) => {
  await open('/reports');
  await expect(shown(page, 'Nobody to rank')).toBeVisible();
  await expect(shown(page, 'No vehicles')).toBeVisible();
  await photograph(page, 'reports-empty');
});

test('ranks drivers, narrows by period and group, and exports', async ({
  page,
  server,
  org,
  open,
}) => {
  const crews = [
    { name: 'Van 12', group: 'North', driver: 'Ana Ruiz', daysAgo: 2, events: 1 },
    {
      name: 'Refrigerated articulated truck 204',
      group: 'South',
      driver: 'Benedikt Oyelaran-Whitcombe',
      daysAgo: 10,
      events: 0,
    },
  ];
  for (const { name, group, driver, daysAgo, events } of crews) {
    const start = server.clock.now() - daysAgo * DAY;
    const vehicle = await addTracked(server, org, { name, group });
    const ids = { vehicleId: vehicle.id, driverId: (await org.addDriver({ name: driver })).id };
    await org.admin.call(assignmentRoutes.create, { body: { ...ids, from: toIso(start) } });
    await vehicle.post(new Journey(start, { everyS: 60 }).drive(240, 50).park(1).reports);
    if (events === 0) continue;
    await vehicle.device.api.call(eventRoutes.report, {
      body: {
        id: 'e1',
        ts: toIso(start + 1000),
        type: 'pedestrian',
        lat: 48.2,
        lon: 11.5,
        speedKmh: 50,
      },
    });
    const repair = { from: toIso(start - DAY), to: toIso(start - DAY / 2), reason: 'Brakes' };
    await org.admin.call(downtimeRoutes.create, { body: { ...ids, ...repair } });
  }
  await server.tracking.catchUp();

  await open('/reports');
  for (const text of [
    '400 km',
    '12 h',
    '0.25',
    '1. Benedikt Oyelaran-Whitcombe',
    '2. Ana Ruiz',
    '97.5',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expectAccessible(page);
  await photograph(page, 'reports');

  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(shown(page, '1. Ana Ruiz')).toBeVisible();
  await page.getByRole('radio', { name: 'Dates' }).click();
  const [from, to] = [await field(page, 'From').inputValue(), await field(page, 'To').inputValue()];
  // What the field holds after the first digit of a year.
  await field(page, 'To').fill('0002-01-01');
  await expect(page.getByRole('alert')).toHaveText('The last day must not come before the first');
  await field(page, 'To').fill(to);
  await expect(field(page, 'From')).toHaveValue(from);
  await choose(page, 'Group', 'North');
  await expect(page.getByText('Refrigerated articulated truck 204')).toBeHidden();
  await photograph(page, 'reports-dates');

  const saved = await savedBy(button(page, 'Export vehicles as CSV'));
  expect(String(saved.bytes)).toContain('Van 12,North,5.7,4,12,200,1,0.5');
});
