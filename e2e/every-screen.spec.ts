// Every route in apps/mobile/app, with awkward names in it: small, enlarged, offline and failing.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { shiftDay } from '@fleet/core/common';
import { complianceViewRoutes, requirementRoutes } from '@fleet/core/compliance';
import { driverRoutes, vehicleRoutes } from '@fleet/core/fleet';
import { placeRoutes } from '@fleet/core/tracking';
import type { TestOrg, TestServer } from '@fleet/server/testing';
import type { Page } from '@playwright/test';
import { stageIncident } from '../apps/server/src/video/testing/incident';
import { button, expect, expectAccessible, shown, test, viewports } from './support';
import { layoutFaults } from './support/layout-faults';

const AWKWARD = 'شاحنة التبريد Refrigerated-articulated-truck-with-tail-lift forty-two';
const NOT_FOR_MEMBERS = /^\/$|_layout|not-found|sign-in|setup|invite|reset|create-org/;
/** They show nothing from the server until something is chosen. */
const SELF_CONTAINED = /\/new$|^\/(more|settings|organization|import|who-was-here)$|audit-pack/;
/** They fall back on a stored copy. */
const STORED = ['/map', '/alerts'];

const routes = readdirSync(join(import.meta.dirname, '../apps/mobile/app'), { recursive: true })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => `/${file}`.replaceAll('\\', '/').replace(/\/\(tabs\)|\/index|\.tsx/g, '') || '/')
  .filter((route) => !NOT_FOR_MEMBERS.test(route));

/** Makes one of everything, and returns the path of each route. */
async function fillFleet(server: TestServer, org: TestOrg) {
  const { call } = org.admin;
  const { vehicle, device, driver, eventId, ids } = await stageIncident(server, org);
  const licenseExpiry = shiftDay(server.clock.today(org.timeZone), -3);
  await call(vehicleRoutes.update, { params: vehicle, body: { name: AWKWARD, group: AWKWARD } });
  await call(driverRoutes.update, { params: driver, body: { name: AWKWARD, licenseExpiry } });
  await call(requirementRoutes.adopt, { body: { set: 'general' } });
  await org.addUser('manager', AWKWARD);
  const shape = { kind: 'circle', lat: 50, lon: 8, radiusM: 200 } as const;
  const place = await call(placeRoutes.create, { body: { name: AWKWARD, shape } });
  await server.tracking.catchUp();
  const { checks } = await call(complianceViewRoutes.subject, { params: driver });
  const idIn = {
    vehicles: vehicle.id,
    devices: device.id,
    drivers: driver.id,
    incidents: eventId,
    clips: ids.road,
    places: place.id,
    requirements: (await call(requirementRoutes.list)).items.at(-1).id,
    compliance: driver.id,
  };
  return routes.map((route) =>
    route.replace('[check]', checks[0].key).replace(/\[\w+]/, idIn[route.split('/')[1]]),
  );
}

/** Moves within the running app, as the browser's Back does, which spares a load for each screen. */
async function visit(page: Page, path: string) {
  const shownBefore = await page.getByRole('main').elementHandle();
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await expect
    .poll(() => page.getByRole('main').evaluate((main, old) => main !== old, shownBefore), {
      intervals: [20],
    })
    .toBe(true);
  await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
}

async function expectSound(page: Page, path: string, name: string) {
  await expect.soft(shown(page, /^(Not found|Could not load this)$/), path).toHaveCount(0);
  await expect
    .configure({ soft: true })
    .poll(() => layoutFaults(page), { message: path })
    .toEqual([]);
  const folder = process.env.FLEET_SCREENSHOTS;
  if (folder)
    await page.screenshot({
      path: join(folder, `${name}${path.replace(/\/([\w-]{36})?/g, '-')}.png`),
    });
}

test('every screen fits 320 points and doubled text, passes axe, and says when it has no data', async ({
  page,
  context,
  server,
  open,
}) => {
  test.setTimeout(480_000);
  const org = await server.newOrg({ name: AWKWARD });
  const paths = await fillFleet(server, org);
  expect(paths.length).toBeGreaterThan(40);

  await test.step('320 points wide', async () => {
    await page.setViewportSize(viewports.narrow);
    await open('/more', org.admin);
    for (const path of paths) {
      await visit(page, path);
      await expectSound(page, path, 'narrow');
      await expectAccessible(page);
    }
  });

  await test.step("the browser's font size at 200%", async () => {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.enable');
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await page.setViewportSize(viewports.phone);
    await page.goto('/more');
    await expect(shown(page, 'Settings')).toHaveCSS('font-size', '28px');
    for (const path of paths) {
      await visit(page, path);
      await expectSound(page, path, 'large');
    }
  });

  await test.step('a server that refuses', async () => {
    const json = { error: { code: 'conflict', message: 'The server is unwell.' } };
    await page.route(/\/api\/(?!me$)/, (route) => route.fulfill({ status: 409, json }));
    await page.goto('/more');
    for (const path of paths.filter(
      (each) => !SELF_CONTAINED.test(each) && !STORED.includes(each),
    )) {
      await visit(page, path);
      await expect.soft(button(page, 'Try again').first(), path).toBeVisible();
    }
    await page.unrouteAll();
  });

  await test.step('offline', async () => {
    await context.setOffline(true);
    for (const path of paths) {
      await visit(page, path);
      await expect.soft(shown(page, /^Offline(,.*)?$/).first(), path).toBeVisible();
    }
  });
});
