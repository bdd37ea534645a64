// What holds on every screen: failures, a lost connection and right-to-left names.
import { vehicleRoutes } from '@fleet/core/fleet';
import type { Route } from '@playwright/test';
import { button, choose, expect, field, photograph, shown, test, viewports } from './support';

test.use({ expectedErrors: /status of 500/ });

test('a list shows that it loads, says why it failed, and tries again', async ({
  page,
  org,
  open,
}) => {
  await org.addVehicle({ plate: 'LATE' });
  const asked = new Promise<Route>((hold) => page.route(/api\/vehicles(\?|$)/, hold));
  await open('/vehicles');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await (await asked).fulfill({ status: 500 });
  await expect(shown(page, 'Could not load this')).toBeVisible();
  await photograph(page, 'failed');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(shown(page, 'LATE')).toBeVisible();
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

test('a line stays in order around a name written right to left', async ({ page, org, open }) => {
  const vehicle = await org.addVehicle({ name: 'شاحنة', plate: 'שלום', group: '7' });
  await org.addDriver({ name: 'Ana', currentVehicleId: vehicle.id });
  await page.setViewportSize(viewports.phone);
  await open('/vehicles');
  const line = page.getByText(/שלום.*7.*Ana/);
  await expect(line).toHaveCSS('direction', 'ltr');
  const lefts = await line.evaluate(({ firstChild: text }) =>
    ['ש', '7', 'A'].map((letter) => {
      const range = new Range();
      range.setStart(text, text.textContent.indexOf(letter));
      range.setEnd(text, range.startOffset + 1);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(lefts).toEqual(lefts.toSorted((a, b) => a - b));
  await expect(shown(page, 'شاحنة')).toHaveCSS('direction', 'rtl');
});

test('a failure that comes while a sheet is open shows above it', async ({ page, open }) => {
  await open('/storage');
  await page.route('**/api/retention', async (route) => {
    if (route.request().method() !== 'PATCH') return route.continue();
    await expect(page.getByRole('dialog', { name: 'Events retention' })).toBeVisible();
    await route.fulfill({ status: 409, json: { error: { code: 'conflict', message: 'Not now' } } });
  });
  await choose(page, 'Video retention', 'Keep for 30 days');
  await button(page, 'Delete them').click();
  await button(page, /^Events retention/).click();
  await expect(page.getByRole('dialog').getByText('Not now')).toBeVisible();
});
