// The inbox, notifications, alert rules and Driver Detail, as their users meet them.
import { DAY, HOUR, MINUTE } from '@fleet/core/common';
import { complianceRoutes } from '@fleet/core/compliance';
import { eventTypes } from '@fleet/core/devices';
import { alertRuleRoutes, eventRoutes } from '@fleet/core/safety';
import { ago, staffedVehicle } from '../apps/server/src/safety/testing/scenes';
import {
  button,
  choose,
  expect,
  expectAccessible,
  field,
  photograph,
  shown,
  test,
  viewports,
} from './support';
import { watchNotifications } from './support/notifications';

test('the inbox filters, acknowledges by button, and counts on its tab', async ({
  page,
  org,
  open,
}) => {
  const { report } = await staffedVehicle(org, { name: 'Maximiliana Featherstonehaugh-Okonkwo' });
  for (const [index, type] of eventTypes.entries())
    await report({ type, ts: ago(index * 37 * MINUTE) });
  await watchNotifications(page, 'default');
  await open('/alerts');
  const rows = page.getByTestId('event-row');
  await expect(rows).toHaveCount(8);
  await photograph(page, 'inbox');
  await expectAccessible(page);
  await button(page, 'Turn on').click();
  await expect(button(page, 'Turn on')).toHaveCount(0);

  await choose(page, 'Severity', 'Critical');
  await expect(rows).toContainText(['Forward collision', 'Pedestrian', 'Fatigue']);
  await button(page, 'Acknowledge Pedestrian, Van 12').click();
  await expect(rows).toHaveCount(2);
  await expect(page.getByRole('tab', { name: /Alerts/ })).toContainText('7');
  await choose(page, 'Type', 'Overspeed');
  await button(page, 'Show all events').click();
  await expect(rows).toHaveCount(8);
  await choose(page, 'State', 'Acknowledged');
  await expect(rows).toContainText(['Pedestrian']);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, viewport: viewports.phone });

  test('a swipe acknowledges', async ({ page, context, org, open }) => {
    const params = await (await staffedVehicle(org)).report();
    await open('/alerts');
    await page.getByTestId('event-row').hover({ trial: true });
    const box = (await page.getByTestId('event-row').boundingBox())!;
    const devtools = await context.newCDPSession(page);
    for (let x = 280; x >= 100; x -= 20) {
      const type = x === 280 ? 'touchStart' : 'touchMove';
      await devtools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x, y: box.y + 30 }],
      });
    }
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(shown(page, 'No open alerts')).toBeVisible();
    expect((await org.admin.call(eventRoutes.read, { params })).state).toBe('acknowledged');
  });
});

test('alerts missed while disconnected arrive on reconnecting, many as one', async ({
  page,
  context,
  org,
  open,
}) => {
  const { report } = await staffedVehicle(org);
  const pushed = await watchNotifications(page, 'granted');
  await open('/alerts');
  await pushed.ready();
  await context.setOffline(true);
  await expect(shown(page, /^Offline/)).toBeVisible();
  for (const type of eventTypes) await report({ type });
  await context.setOffline(false);
  await expect.poll(pushed.titles).toEqual(['8 new alerts, 3 critical']);
});

test('without permission, a banner says so and critical alerts show in the app', async ({
  page,
  org,
  open,
}) => {
  const { report } = await staffedVehicle(org);
  const pushed = await watchNotifications(page, 'denied');
  await open('/alerts');
  await expect(page.getByText(/critical events appear only in the app/)).toBeVisible();
  await pushed.ready();
  await report();
  await expect(page.getByRole('alert')).toContainText('Fatigue: Van 12');
  await photograph(page, 'in-app-alert');
  await page.goto('/settings');
  await button(page, 'Send a test notification').click();
  await expect(page.getByRole('alert')).toContainText('Test alert');
  await photograph(page, 'notification-settings');
  expect(await pushed.titles()).toEqual([]);
});

test('opening the notices marks them as read', async ({ page, server, org, open }) => {
  await server.notices.post(org.orgId, {
    ...{ kind: 'device', severity: 'info', dedupeKey: 'lens', link: '/devices' },
    ...{ title: 'Lens blocked', body: 'The road camera of Van 12 cannot see.' },
  });
  await open('/alerts');
  await button(page, 'Notices 1').click();
  await expect(button(page, /Lens blocked/)).toContainText('New');
  await photograph(page, 'notices');
  await button(page, 'Back').click();
  await expect(button(page, 'Notices')).toBeVisible();
});

test('an admin sets a speed limit in miles, and resets it', async ({ page, server, open }) => {
  const { admin } = await server.newOrg({ unit: 'mi' });
  const rules = async () => (await admin.call(alertRuleRoutes.list)).items;
  await open('/alert-rules', admin);
  await button(page, /^Overspeed/).click();
  await page.getByRole('radio', { name: 'Critical' }).click();
  await field(page, 'Speed limit').fill('65');
  await photograph(page, 'rule-sheet');
  await button(page, 'Save').click();
  await expect(button(page, /^Overspeed/)).toContainText(/Above 65 mph.*Critical/);
  expect(await rules()).toMatchObject([{ speedOverKmh: expect.closeTo(104.6, 1) }]);
  await photograph(page, 'rules');
  await expectAccessible(page);

  await button(page, /^Overspeed/).click();
  await button(page, 'Reset to default').click();
  await expect.poll(rules).toEqual([]);
});

test("a safety officer reads a driver's insight, and coaches them", async ({ page, org, open }) => {
  const { driver, drive, report } = await staffedVehicle(org);
  await drive(100, 35 * DAY);
  await report({ type: 'lane_departure', ts: ago(35 * DAY) });
  await drive(200);
  for (const days of [20, 9, 2]) await report({ type: 'harsh_brake', ts: ago(days * DAY) });
  await report({ ts: ago(HOUR) });
  await (await staffedVehicle(org, { name: 'Bo Lindqvist' }, 'Truck 3')).drive(400);

  await open('/drivers', await org.addUser('safety', 'Sam Okafor'));
  await expect(page.getByTestId('driver-row')).toContainText([/Ana Ruiz.*94\.5/, /400 km/]);
  await expect(page.getByRole('img', { name: 'Down 3.5 in 30 days' })).toBeVisible();
  await photograph(page, 'drivers');
  await button(page, /^Ana Ruiz/).click();
  await expect(page.getByText(/^Harsh braking costs the most/)).toHaveText(
    'Harsh braking costs the most: 3 points from 3 events. That is 1.5 per 100 km, against 0.5 for the fleet.',
  );
  await button(page, 'Add note').click();
  await field(page, 'Note').fill('Went through following distance together.');
  await button(page, 'Save note').click();
  await expect(page.getByTestId('log-entry')).toContainText(/Sam Okafor.*following distance/);
  await photograph(page, 'driver');
  await expectAccessible(page);

  await button(page, 'Create coaching item').click();
  await button(page, 'Create').click();
  await expect
    .poll(
      async () =>
        (await org.admin.call(complianceRoutes.list, { query: { kind: 'coaching' } })).items,
    )
    .toMatchObject([{ subjectId: driver.id, title: 'Coaching: harsh braking' }]);
  await button(page, /^Harsh braking/).click();
  await expect(page.getByTestId('event-row')).toHaveCount(3);
});
