// Getting in and out: the setup link, invites, resets, roles and lost sessions.
import { userRoutes } from '@fleet/core/accounts';
import { TEST_PASSWORD, uniqueEmail } from '@fleet/server/testing';
import { button, expect, expectAccessible, field, photograph, shown, test } from './support';

async function signInAs(page, email, password = TEST_PASSWORD) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

test('a link survives a wrong password and sign-in, and signing out leaves nothing behind', async ({
  page,
  org,
}) => {
  const device = await org.addDevice();
  await page.goto(`/devices/${device.id}`);
  await signInAs(page, org.admin.user.email, 'not the password');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await signInAs(page, org.admin.user.email);
  await expect(page.getByRole('heading', { name: device.serial })).toBeVisible();

  await button(page, 'Your settings').click();
  await photograph(page, 'settings');
  await expectAccessible(page);
  const token = await page.evaluate(() => localStorage['session.token']);
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  const headers = { authorization: `Bearer ${token}` };
  await expect
    .poll(async () => (await page.request.get('/api/me', { headers })).status())
    .toBe(401);
  await signInAs(page, org.admin.user.email);
  await expect(page).toHaveURL('/map');
});

test('an invite works once, and a new role or removal reaches the open app', async ({
  page,
  browser,
  server,
  open,
}) => {
  const email = uniqueEmail();
  await open('/users');
  await button(page, 'Invite user').click();
  await field(page, 'Email').fill(email);
  await page.getByRole('radio', { name: 'Safety officer' }).click();
  await photograph(page, 'invite-form');
  await expectAccessible(page);
  await button(page, 'Create invite').click();
  const link = await page.getByTestId('Invite link').innerText();
  await photograph(page, 'invite-link');
  await button(page, 'Done').click();

  const guest = await browser.newPage();
  await guest.goto(link);
  await expect(shown(guest, 'Join Test Haulage')).toBeVisible();
  await field(guest, 'Your name').fill('New Officer');
  await field(guest, 'Password').fill(TEST_PASSWORD);
  await button(guest, 'Join').click();
  await expect(guest).toHaveURL(/\/map$/);
  await guest.goto(link);
  await expect(shown(guest, 'This link no longer works')).toBeVisible();
  await guest.goto(`${server.url}/vehicles/new`);
  await expect(shown(guest, "You don't have permission")).toBeVisible();

  await shown(page, 'New Officer').click();
  await photograph(page, 'user');
  await page.getByRole('radio', { name: 'Manager' }).click();
  await button(page, 'Save').click();
  await expect(field(guest, 'Plate')).toBeVisible();

  await shown(page, 'New Officer').click();
  await button(page, 'Remove user').click();
  await button(page, 'Remove').click();
  await expect(guest).toHaveURL(/\/sign-in$/);
  await guest.close();
});

test('the last admin is told why they cannot step down', async ({ page, open }) => {
  await open('/users');
  await shown(page, 'Test Admin (you)').click();
  await page.getByRole('radio', { name: 'Manager' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(/admin/);
});

test('a reset link sets a password, and Settings changes it again', async ({ page, org }) => {
  const { user } = await org.addUser('manager');
  const { url } = await org.admin.call(userRoutes.newLink, { params: { id: user.id } });
  await page.goto(url);
  await field(page, 'New password').fill('a second password');
  await button(page, 'Save and sign in').click();
  await button(page, 'Your settings').click();
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(TEST_PASSWORD);
  await field(page, 'New password').fill('a third password');
  await button(page, 'Save').click();
  await expect(field(page, 'Current password')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Current password').fill('a second password');
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await button(page, 'Sign out').click();
  await signInAs(page, user.email, 'a third password');
  await expect(page).toHaveURL('/map');
});
