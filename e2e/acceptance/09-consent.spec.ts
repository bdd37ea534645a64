// Without consent, what the driver camera sees is not put down to the driver.
import { staffedVehicle } from '../../apps/server/src/safety/testing/scenes';
import { expect, shown, test } from '../support';

test('Check 9: a distraction event of a driver without consent is stored with no driver', async ({
  page,
  org,
  open,
}) => {
  const { vehicle, driver, report } = await staffedVehicle(org, { consentAt: null });
  expect(await report({ type: 'distraction' })).toMatchObject({
    vehicleId: vehicle.id,
    driverId: null,
  });

  await open('/alerts');
  await expect(page.getByTestId('event-row')).toHaveText(/Distraction.*Van 12 · No driver/);
  await page.getByTestId('event-row').getByText('Distraction').click();
  await expect(page.getByTestId('incident-review')).toBeVisible();
  await expect(page.getByText(driver.name)).toHaveCount(0);

  await page.goto(`/drivers/${driver.id}`);
  await expect(shown(page, 'No monitoring consent')).toBeVisible();
  await expect(shown(page, 'No events')).toBeVisible();
});
