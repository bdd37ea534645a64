// Using the console with the keyboard alone.
import { DAY, dayOf } from '@fleet/core/common';
import { vehicleRoutes } from '@fleet/core/fleet';
import { Journey } from '@fleet/core/testing';
import type { Locator } from '@playwright/test';
import { newClerk } from '../apps/server/src/compliance/testing/clerk';
import { button, expect, field, shown, signIn, test } from './support';
import { report } from './support/map';

/** Tabs forward to a control, which must come within `most` presses, and presses a key on it. */
async function tabTo(target: Locator, key = 'Enter', most = 60) {
  const { keyboard } = target.page();
  const isFocused = () => target.evaluate((node) => node === document.activeElement);
  await expect(target).toBeVisible();
  for (let presses = 0; !(await isFocused()); presses++) {
    expect(presses).toBeLessThan(most);
    await keyboard.press('Tab');
  }
  await keyboard.press(key);
}

test('a vehicle can be added with the keyboard alone', async ({ page, org, open }) => {
  await open('/settings');
  await tabTo(page.getByRole('tab', { name: 'More' }));
  await tabTo(button(page, /^Vehicles/));
  await tabTo(button(page, 'Add vehicle'));
  await tabTo(field(page, 'Plate'), 'K');
  await tabTo(page.getByRole('radio', { name: 'Bus' }), 'Space');
  await tabTo(field(page, 'Group'));
  await expect(shown(page, 'Vehicle added')).toBeVisible();
  expect((await org.admin.call(vehicleRoutes.list)).items).toMatchObject([
    { plate: 'K', type: 'bus' },
  ]);
});

test('a sheet keeps the focus, closes on Escape and hands the focus back', async ({
  page,
  open,
}) => {
  await open('/users');
  const opener = button(page, 'Invite user');
  const sheet = page.getByRole('dialog', { name: 'Invite a user' });
  await opener.press('Enter');
  for (const key of [...Array(10).fill('Tab'), ...Array(10).fill('Shift+Tab')]) {
    await expect(sheet.locator(':focus')).toHaveCount(1);
    await page.keyboard.press(key);
  }
  await page.keyboard.press('Escape');
  await expect(sheet).toHaveCount(0);
  await expect(opener).toBeFocused();
  await expect(opener).toHaveCSS('outline-style', 'solid');
});

test("a vehicle's card takes the focus, gives it back on Escape, and leads to a replay", async ({
  page,
  org,
  open,
}) => {
  const { device } = await org.addPairedVehicle({ name: 'Unit 1' });
  await org.addVehicle({ name: 'Unit 2' });
  const start = `${dayOf(Date.now() - DAY, org.timeZone)}T09:00Z`;
  await report(device, ...new Journey(start).drive(10, 50).park(1).reports);
  await open('/map');
  const row = button(page, /^Unit 1 Offline/);
  const card = page.getByRole('region', { name: 'Unit 1' });
  await tabTo(row);
  await expect(card).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(card).toHaveCount(0);
  await expect(row).toBeFocused();

  await page.keyboard.press('Enter');
  await expect(card).toBeFocused();
  await tabTo(button(page, 'History'), 'Enter', 4);
  await tabTo(button(page, 'Yesterday'));
  const scrubber = page.getByRole('slider');
  await expect(scrubber).toHaveAttribute('aria-valuetext', /^9:00:00/);
  await tabTo(scrubber, 'ArrowRight');
  await expect(scrubber).toHaveAttribute('aria-valuetext', /^9:(?!00:00)/);
});

test('an overdue item is completed from the worklist', async ({ page, server }) => {
  const clerk = await newClerk(server);
  const { id } = await clerk.addVehicle({ name: 'Truck 7' });
  await clerk.addItem(id, clerk.day(-4), { title: 'Permit' });
  await signIn(page, clerk.admin, '/compliance?status=overdue');
  await tabTo(button(page, /^Complete Permit for Truck 7/));
  await tabTo(button(page, 'Save record'));
  await expect(shown(page, 'Nothing here')).toBeVisible();
});
