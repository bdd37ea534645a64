// A fleet manager's day, on a phone and at a desk.
import { DAY, dayOf, shiftDay } from '@fleet/core/common';
import { vehicleRoutes } from '@fleet/core/fleet';
import { Journey } from '@fleet/core/testing';
import { placeRoutes } from '@fleet/core/tracking';
import { openDashcam } from '@fleet/simulator/dashcam';
import {
  backToTabs,
  button,
  expect,
  field,
  openFromMore,
  openTab,
  photograph,
  radio,
  savedBy,
  shown,
  test,
  viewports,
} from '../support';
import { report } from '../support/map';
import { expectFramesToAdvance } from '../support/replay';

for (const size of ['phone', 'desk'] as const) {
  test(`a manager's day, at ${size} size`, async ({ page, server, org, open }) => {
    const yesterday = dayOf(Date.now() - DAY, org.timeZone);
    const unit = await org.addPairedVehicle({ name: 'Unit 42' }, { cameras: ['road'] });
    await org.addDriver({ name: 'Ana Ruiz', currentVehicleId: unit.vehicle.id });
    const grounded = await org.addVehicle({ name: 'Truck 7', type: 'truck' });
    const licenseExpiry = shiftDay(yesterday, -2);
    await org.addDriver({ name: 'Bo Lindqvist', licenseExpiry, currentVehicleId: grounded.id });
    const round = new Journey(`${yesterday}T09:00Z`).drive(30, 60);
    const shape = { kind: 'circle', ...round.at, radiusM: 80 } as const;
    await org.admin.call(placeRoutes.create, { body: { name: 'Mill Bakery', shape } });
    round.park(20).drive(15, 60).park(5);
    await report(unit.device, ...round.reports, { ...round.at, speedKmh: 48, ignition: true });
    await server.tracking.catchUp();

    await page.setViewportSize(viewports[size]);
    await open('/compliance', await org.addUser('manager'));

    await test.step('see who cannot leave the yard', async () => {
      await button(page, /^1 Unfit/).click();
      await expect(page.getByTestId('check-row')).toHaveText([/Bo Lindqvist.*Unfit/]);
      await photograph(page, 'manager-unfit');
    });

    await test.step('find unit 42, and when it reached the customer', async () => {
      await openTab(page, 'Map');
      await field(page, 'Search plate, name or driver').fill('42');
      await button(page, /^Unit 42 Moving/).click();
      await expect(page.getByRole('region', { name: 'Unit 42' })).toContainText(/48 km.*Ana Ruiz/);
      await button(page, 'History').click();
      await button(page, 'Yesterday').click();
      await expect(button(page, /Mill Bakery 20 min 9:30\sAM – 9:50\sAM/)).toBeVisible();
      await photograph(page, 'manager-history');
      await backToTabs(page);
    });

    await test.step('watch it live', async () => {
      const dashcam = openDashcam('http', { ...unit.device, url: server.url });
      try {
        await button(page, 'Live Video').click();
        await button(page, /^Road camera/).click();
        await expect(shown(page, 'LIVE')).toBeVisible({ timeout: 30_000 });
        await expectFramesToAdvance(page.locator('video'));
        await backToTabs(page);
      } finally {
        dashcam.close();
      }
    });

    await test.step('put a truck in the workshop', async () => {
      await field(page, 'Search plate, name or driver').fill('truck 7');
      await button(page, /^Truck 7.*Unfit/).click();
      await button(page, 'Details').click();
      await photograph(page, 'manager-truck');
      await button(page, 'Edit').click();
      await radio(page, 'In workshop').click();
      await button(page, 'Save').click();
      await expect(page).toHaveURL(`/vehicles/${grounded.id}`);
      await expect(shown(page, /^In workshop\. /)).toBeVisible();
      const saved = await org.admin.call(vehicleRoutes.read, { params: grounded });
      expect(saved.status).toBe('in_service');
      await backToTabs(page);
    });

    await test.step("read the month's report", async () => {
      await openFromMore(page, 'Reports');
      await expect(button(page, /^Unit 42 45 km/)).toBeVisible();
      const table = await savedBy(button(page, 'Export vehicles as CSV'));
      expect(String(table.bytes)).toMatch(/Unit 42,.*,45,/);
    });
  });
}
