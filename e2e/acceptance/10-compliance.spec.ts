// A driver's license expiry becomes a compliance item by itself.
import { shiftDay } from '@fleet/core/common';
import { complianceRoutes } from '@fleet/core/compliance';
import { button, expect, field, shown, test } from '../support';

test('Check 10: a driver whose license expires in 20 days gets a license item that is due soon', async ({
  page,
  server,
  org,
  open,
}) => {
  const expiry = shiftDay(server.clock.today(org.timeZone), 20);
  await open('/drivers/new');
  await field(page, 'Name').fill('Dana Reyes');
  await page.getByLabel(/^Licen[cs]e number$/).fill('D1234567');
  await page.getByLabel(/^Licen[cs]e expiry$/).fill(expiry);
  await button(page, 'Save').click();
  await expect(shown(page, 'Dana Reyes').first()).toBeVisible();

  await page.getByRole('tab', { name: 'Compliance' }).click();
  const row = page.getByTestId('check-row').filter({ hasText: 'Driving license' });
  await expect(row).toContainText('Dana Reyes');
  await expect(row).toContainText('Due soon');
  await expect(row).toContainText('Due in 20 days');
  expect((await org.admin.call(complianceRoutes.list)).items).toMatchObject([
    { subject: 'driver', kind: 'license', state: 'due_soon', dueDate: expiry },
  ]);
});
