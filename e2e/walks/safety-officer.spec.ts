// A safety officer's morning, on a phone and at a desk.
import { DAY, dayOf, HOUR } from '@fleet/core/common';
import { complianceRoutes } from '@fleet/core/compliance';
import { Journey } from '@fleet/core/testing';
import { clipRoutes } from '@fleet/core/video';
import { openDashcam } from '@fleet/simulator/dashcam';
import { ago, staffedVehicle } from '../../apps/server/src/safety/testing/scenes';
import {
  backToTabs,
  button,
  expect,
  field,
  openFromMore,
  photograph,
  radio,
  savedBy,
  shown,
  test,
  viewports,
} from '../support';
import { drawingMap, report } from '../support/map';
import { expectFramesToAdvance, pictureOf } from '../support/replay';

for (const size of ['phone', 'desk'] as const) {
  test(`a safety officer's morning, at ${size} size`, async ({ page, server, org, open }) => {
    const van = await staffedVehicle(org);
    await van.report({ type: 'fatigue', ts: ago(5 * HOUR) });
    await van.report({ type: 'harsh_brake', ts: ago(6 * HOUR) });
    await van.report({ type: 'pedestrian', ts: ago(7 * HOUR) });
    const truck = await staffedVehicle(org, { name: 'Bo Lindqvist' }, 'Truck 3');
    const drive = new Journey(`${dayOf(Date.now() - 3 * DAY, org.timeZone)}T14:00Z`).drive(10, 50);
    const { lat, lon } = drive.at;
    await report(truck.device, ...drive.drive(10, 50).park(5).reports);
    await server.tracking.catchUp();

    await page.setViewportSize(viewports[size]);
    await open('/alerts', await org.addUser('safety'));

    await test.step("clear the night's alerts", async () => {
      await button(page, 'Acknowledge Harsh braking, Van 12').click();
      await shown(page, 'Pedestrian').click();
      await button(page, 'Mark false positive').click();
      await expect(page.getByTestId('incident-state')).toContainText('False positive');
      await backToTabs(page);
      await shown(page, 'Fatigue').click();
      await button(page, 'Acknowledge').click();
      await button(page, 'Assign').click();
      await page.getByRole('dialog').getByRole('button', { name: 'Assign', exact: true }).click();
      await button(page, 'Close incident').click();
      await expect(page.getByTestId('incident-state')).toContainText('Closed');
      await photograph(page, 'safety-closed');
      await backToTabs(page);
      await expect(shown(page, 'No open alerts')).toBeVisible();
    });

    await test.step("find the truck that passed the caller's junction", async () => {
      await page.goto(`/who-was-here?view=${[lat - 0.01, lon - 0.01, lat + 0.01, lon + 0.01]}`);
      await drawingMap(page).click();
      await photograph(page, 'safety-who');
      await button(page, /^Truck 3 · Bo Lindqvist Passed .*2:(09|10)\sPM/).click();
    });

    await test.step('get its footage, hold it and export it', async () => {
      const dashcam = openDashcam('http', { ...truck.device, url: server.url });
      try {
        await button(page, 'Request video here').click();
        await radio(page, '1 min').click();
        await button(page, 'Request footage').click();
        await expect(pictureOf(page, 'road')).toBeVisible({ timeout: 30_000 });
      } finally {
        dashcam.close();
      }
      await expectFramesToAdvance(pictureOf(page, 'road'));
      await page.getByRole('switch', { name: 'Hold' }).click();
      await expect(page.getByRole('switch', { name: 'Hold' })).toBeChecked();
      await photograph(page, 'safety-footage');
      const film = await savedBy(button(page, /^Download/));
      expect(String(film.bytes.subarray(4, 8))).toBe('ftyp');
      const { items } = await org.admin.call(clipRoutes.list, {
        query: { vehicleId: truck.vehicle.id },
      });
      expect(items).toMatchObject([{ held: true, startTs: expect.stringContaining('T14:09') }]);
      await backToTabs(page);
    });

    await test.step('coach the driver with the lowest score', async () => {
      await openFromMore(page, 'Drivers');
      await page.getByTestId('driver-row').first().click();
      await button(page, 'Add note').click();
      await field(page, 'Note').fill('Agreed on a break every two hours.');
      await button(page, 'Save note').click();
      await expect(page.getByTestId('log-entry')).toContainText('break every two hours');
      await button(page, 'Create coaching item').click();
      await button(page, 'Create').click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
      const { items } = await org.admin.call(complianceRoutes.list, {
        query: { kind: 'coaching' },
      });
      expect(items).toMatchObject([{ subjectId: van.driver.id, title: 'Coaching: fatigue' }]);
    });
  });
}
