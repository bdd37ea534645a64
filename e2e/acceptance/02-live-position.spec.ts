import { expect, shown, test } from '../support';
import { expectAt, marker, markerColor, report } from '../support/map';

const first = { lat: 52.52, lon: 13.405, speedKmh: 40, heading: 90, ignition: true };

test('Check 2: a position at 40 km/h shows within 5 s, in the moving color', async ({
  page,
  org,
  open,
}) => {
  const { device } = await org.addPairedVehicle({ plate: 'LIVE-1' });
  await open('/map');
  await expect(shown(page, 'No position yet').first()).toBeVisible();

  await report(device, first);
  const pin = marker(page, 'LIVE-1');
  await expectAt(pin, first, 5000);
  await expect(pin).toHaveAccessibleName('LIVE-1, Moving');
  expect(await markerColor(pin)).toBe('#5eead4');

  const next = { ...first, lon: 13.4053 };
  await report(device, next);
  await expectAt(pin, next, 5000);
});

test('Check 2: the poll alone brings a new vehicle and its position', async ({
  page,
  org,
  open,
}) => {
  await page.routeWebSocket('**/api/live', () => {});
  await open('/map');
  await expect(shown(page, 'No vehicles yet')).toBeVisible();
  const { device } = await org.addPairedVehicle({ plate: 'POLL-1' });
  await report(device, first);
  await expectAt(marker(page, 'POLL-1'), first);
});
