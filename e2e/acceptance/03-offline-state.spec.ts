import { MINUTE } from '@fleet/core/common';
import { button, expect, shown, test } from '../support';
import { marker, markerColor, report } from '../support/map';

test('Check 3: after 11 silent minutes the marker and Live Video show offline', async ({
  page,
  server,
  org,
  open,
}) => {
  const { device } = await org.addPairedVehicle({ plate: 'QUIET-1' }, { cameras: ['road'] });
  const ts = Date.now();
  await report(device, { ts, lat: 52.52, lon: 13.405, speedKmh: 40, ignition: true });
  await open('/map');
  const pin = marker(page, 'QUIET-1');
  await expect(pin).toHaveAccessibleName('QUIET-1, Moving');

  server.clock.advance(11 * MINUTE);
  await expect(pin).toHaveAccessibleName('QUIET-1, Offline');
  expect(await markerColor(pin)).toBe('#9a948d');

  await pin.click();
  await button(page, 'Live Video').click();
  const hhmm = new Date(ts).toISOString().slice(11, 16);
  await expect(shown(page, `Vehicle offline, last seen ${hhmm}`)).toBeVisible();
});
