// A serial number belongs to one device on the whole server.
import { deviceRoutes } from '@fleet/core/fleet';
import { button, expect, field, photograph, test } from '../support';

test('Check 8: a second device with the same serial shows an error and is not saved', async ({
  page,
  server,
  org,
  open,
}) => {
  const own = await org.addDevice();
  const foreign = await (await server.newOrg()).addDevice();
  await open('/devices/new');
  for (const { serial } of [own, foreign]) {
    await field(page, 'Serial number').fill(serial);
    await expect(page.getByRole('alert')).toHaveCount(0);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText(/already/);
    await expect(field(page, 'Serial number')).toHaveAttribute('aria-invalid', 'true');
    await expect(field(page, 'Serial number')).toHaveValue(serial);
  }
  await photograph(page, 'device-form-error');
  const { items } = await org.admin.call(deviceRoutes.list);
  expect(items.map(({ id }) => id)).toEqual([own.id]);
});
