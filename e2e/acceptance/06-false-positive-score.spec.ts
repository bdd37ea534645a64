// A false positive costs a driver nothing.
import { staffedVehicle } from '../../apps/server/src/safety/testing/scenes';
import { button, expect, shown, test } from '../support';

test('Check 6: marking the only event a false positive takes the score from 97.5 to 100', async ({
  page,
  org,
  open,
}) => {
  const { drive, report } = await staffedVehicle(org);
  await drive(200);
  const event = await report();
  await open('/drivers');
  const row = page.getByTestId('driver-row');
  await expect(row.getByText('97.5', { exact: true })).toBeVisible();

  await page.goto(`/incidents/${event.id}`);
  await button(page, 'Mark false positive').click();
  await expect(page.getByTestId('incident-state')).toContainText('False positive');

  await page.goto('/drivers');
  await expect(row.getByText('100', { exact: true })).toBeVisible();
  await row.click();
  await expect(shown(page, 'No events')).toBeVisible();
});
