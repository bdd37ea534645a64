// What an admin keeps and erases: retention, and a driver's personal data.
import { driverRoutes } from '@fleet/core/fleet';
import { retentionRoutes } from '@fleet/core/operations';
import { strFromU8, unzipSync } from 'fflate';
import { staffedVehicle } from '../apps/server/src/safety/testing/scenes';
import { button, choose, expect, savedBy, shown, test } from './support';

test('shortening retention asks first, and lengthening it does not', async ({
  page,
  org,
  open,
}) => {
  const days = async () => (await org.admin.call(retentionRoutes.read)).days.video;
  await (await staffedVehicle(org)).report();
  await open('/storage');
  await expect(shown(page, /^1 event/)).toBeVisible();
  await choose(page, 'Video retention', 'Keep for 30 days');
  await button(page, 'Cancel').click();
  expect(await days()).toBeNull();

  await choose(page, 'Video retention', 'Keep for 30 days');
  await button(page, 'Delete them').click();
  await expect(button(page, 'Video retention: Keep for 30 days')).toBeVisible();
  await choose(page, 'Video retention', 'Keep for 90 days');
  await expect.poll(days).toBe(90);
});

test("only an admin exports a driver's personal data, and erases it", async ({
  page,
  org,
  open,
}) => {
  const { driver } = await staffedVehicle(org);
  await open(`/drivers/${driver.id}`, await org.addUser('manager'));
  await expect(shown(page, driver.licenseNo)).toBeVisible();
  await expect(shown(page, 'Personal data')).toHaveCount(0);

  await open(`/drivers/${driver.id}`);
  const files = unzipSync((await savedBy(button(page, /^Export personal data/))).bytes);
  expect(
    Object.values(files)
      .map((file) => strFromU8(file))
      .join(),
  ).toContain(driver.licenseNo);
  await button(page, 'Erase personal data').click();
  await button(page, 'Erase for good').click();
  await expect(page).toHaveURL('/drivers');
  await expect(shown(page, driver.name)).toHaveCount(0);
  expect((await org.admin.call(driverRoutes.list)).items).toEqual([]);
});
