// What holds on every screen: navigation, small windows, the keyboard and a lost connection.
import { vehicleRoutes } from '@fleet/core/fleet';
import {
  button,
  expect,
  expectAccessible,
  field,
  photograph,
  shown,
  test,
  viewports,
} from './support';

const LONG_NAME = 'شاحنة التبريد Refrigerated-articulated-lorry-with-tail-lift number forty-two';

/** Text and controls that stick out of the window, outside any row that scrolls sideways. */
const overflowing = (page) =>
  page.evaluate(() => {
    const isClipped = (node) =>
      node &&
      (node.matches('.leaflet-container') ||
        /auto|scroll/.test(getComputedStyle(node).overflowX) ||
        isClipped(node.parentElement));
    return [...document.querySelectorAll('[dir=auto], button, input')]
      .filter((node) => node.getBoundingClientRect().right > innerWidth + 1 && !isClipped(node))
      .map((node) => node.textContent);
  });

test('every tab and every row of More opens a screen that fits 320 points and passes axe', async ({
  page,
  org,
  open,
}) => {
  test.slow();
  const { vehicle } = await org.addPairedVehicle(
    { name: LONG_NAME, group: LONG_NAME },
    { cameras: ['road'] },
  );
  await org.addDriver({ name: LONG_NAME, currentVehicleId: vehicle.id });
  await page.setViewportSize(viewports.narrow);
  await open('/map');
  async function check() {
    const { pathname } = new URL(page.url());
    await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
    await expect
      .soft(shown(page, /^(Not found|Could not load this)$/), pathname)
      .toHaveCount(0, { timeout: 100 });
    expect.soft(await overflowing(page), pathname).toEqual([]);
    await expectAccessible(page);
  }
  for (const name of ['Map', 'Cameras', 'Alerts', 'Compliance', 'More']) {
    await page.getByRole('tab', { name, exact: true }).click();
    await expect(page).toHaveURL(`/${name.toLowerCase()}`);
    await check();
  }
  await photograph(page, 'more');
  const rows = await page.getByRole('main').getByRole('button').all();
  expect(rows.length).toBeGreaterThan(15);
  for (const row of rows) {
    await row.click();
    await expect(page).not.toHaveURL('/more');
    await check();
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/more');
  }
});

test('a vehicle can be added with the keyboard alone', async ({ page, org, open }) => {
  async function tabTo(target, key = 'Enter') {
    await expect(target).toBeVisible();
    for (
      let presses = 0;
      !(await target.evaluate((node) => node === document.activeElement));
      presses++
    ) {
      expect(presses).toBeLessThan(60);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  }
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

test('a list keeps its data offline, and catches up by itself', async ({
  page,
  context,
  org,
  open,
}) => {
  await org.addVehicle({ plate: 'BEFORE' });
  await open('/vehicles');
  await expect(shown(page, 'BEFORE')).toBeVisible();
  await context.setOffline(true);
  await expect(shown(page, /^Offline, data from \d\d:\d\d$/)).toBeVisible();
  await org.addVehicle({ plate: 'MEANWHILE' });
  await expect(shown(page, 'BEFORE')).toBeVisible();
  await photograph(page, 'offline');
  await context.setOffline(false);
  await expect(shown(page, 'MEANWHILE')).toBeVisible();
  await expect(page.getByText('Offline')).toHaveCount(0);
});

test('a save whose answer is lost is sent again and counts once', async ({ page, org, open }) => {
  await open('/vehicles/new');
  await page.route('**/api/vehicles', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await field(page, 'Plate').fill('ONCE');
  await button(page, 'Save').click();
  await expect(shown(page, 'Vehicle added')).toBeVisible();
  expect((await org.admin.call(vehicleRoutes.list)).items).toHaveLength(1);
});
