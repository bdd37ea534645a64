// The first minutes on a new server, from its setup link to a vehicle on the map's list.
import { TEST_PASSWORD, uniqueEmail } from '@fleet/server/testing';
import {
  button,
  choose,
  expect,
  expectAccessible,
  field,
  photograph,
  shown,
  test,
} from '../support';

test('Check 1: a new admin creates an organization and a vehicle that has no position yet', async ({
  page,
}) => {
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
  await photograph(page, 'sign-in');
  await expectAccessible(page);
  await button(page, 'Create an account').click();
  await field(page, 'Your name').fill('First Admin');
  await field(page, 'Email').fill(uniqueEmail());
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Create account').click();

  await field(page, 'Organization name').fill('Harbor Freight');
  await choose(page, 'Time zone', 'Africa/Accra');
  await page.getByRole('radio', { name: 'Kilometers' }).click();
  await photograph(page, 'create-org');
  await expectAccessible(page);
  await button(page, 'Create organization').click();

  await expect(shown(page, 'No vehicles yet')).toBeVisible();
  await photograph(page, 'vehicles-empty');
  await button(page, 'Add vehicle').click();
  await field(page, 'Plate').fill('HF 1001');
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/vehicles');
  await expect(page.getByRole('button', { name: /^Edit / })).toHaveCount(1);
  await expect(shown(page, 'HF 1001')).toBeVisible();

  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(shown(page, 'No position yet').first()).toBeVisible();
});
