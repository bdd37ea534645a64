// What is done without a connection reaches the server once there is one.
import { eventRoutes } from '@fleet/core/safety';
import { staffedVehicle } from '../../apps/server/src/safety/testing/scenes';
import { button, expect, field, photograph, test } from '../support';

test('Check 11: an alert acknowledged offline is acknowledged on the server after reconnecting', async ({
  page,
  context,
  org,
  open,
}) => {
  const params = await (await staffedVehicle(org)).report();
  const stateOnServer = async () => (await org.admin.call(eventRoutes.read, { params })).state;
  await open('/alerts');
  const row = page.getByTestId('event-row');
  await expect(row).toContainText('Open');

  await context.setOffline(true);
  await expect(page.getByText(/^Offline, data from \d\d:\d\d$/)).toBeVisible();
  await button(page, 'Acknowledge Fatigue, Van 12').click();
  await expect(row).toContainText('Pending');
  await photograph(page, 'inbox-offline');
  await row.getByText('Fatigue').click();
  await button(page, 'Add note').click();
  await field(page, 'Note').fill('Written in a tunnel');
  await button(page, 'Save note').click();
  await expect(page.getByTestId('log-entry')).toContainText(['Pending', 'Pending']);
  await photograph(page, 'incident-offline');
  expect(await stateOnServer()).toBe('open');

  await context.setOffline(false);
  await expect.poll(stateOnServer).toBe('acknowledged');
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(0);
  const { items } = await org.admin.call(eventRoutes.history, { params });
  expect(items).toMatchObject([{ action: 'ack' }, { action: 'note', text: 'Written in a tunnel' }]);
});
