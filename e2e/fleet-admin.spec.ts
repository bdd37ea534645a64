// Setting a fleet up: vehicles, devices, drivers and their assignments.
import { assignmentRoutes, deviceRoutes, driverRoutes, vehicleRoutes } from '@fleet/core/fleet';
import {
  button,
  choose,
  expect,
  expectAccessible,
  field,
  photograph,
  shown,
  test,
} from './support';

/** Sends the request that a curl command describes, with the time in place of its `date`. */
async function sendAsCurl(command: string) {
  const filled = command.replace("'$(date -u +%FT%TZ)'", new Date().toISOString());
  const headers = [...filled.matchAll(/-H '(.+?): (.+?)'/g)].map((match) => match.slice(1));
  const [, url, body] = /^curl (\S+) .* -d '([^']+)'$/s.exec(filled);
  return (await fetch(url, { method: 'POST', headers: Object.fromEntries(headers), body })).json();
}

test('a vehicle is added in miles, refused as a twin, sent to the workshop and archived', async ({
  page,
  server,
  open,
}) => {
  const org = await server.newOrg({ unit: 'mi' });
  await org.addVehicle({ plate: 'AB-12', group: 'North depot', name: 'Unit 7' });
  await open('/vehicles', org.admin);
  await button(page, 'Add vehicle').click();
  await field(page, 'Plate').fill('ab 12');
  await field(page, 'Odometer').fill('10,000');
  await button(page, 'North depot').click();
  await button(page, 'Save').click();
  await expect(field(page, 'Plate')).toHaveAttribute('aria-invalid', 'true');
  await button(page, 'Back').click();
  await photograph(page, 'discard');
  await button(page, 'Cancel').click();
  const asking = page.waitForEvent('dialog');
  await page.evaluate('setTimeout(() => location.reload())');
  await (await asking).dismiss();
  await expect(field(page, 'Odometer')).toHaveValue(/10,?000/);
  await field(page, 'Plate').fill('CD-34');
  await button(page, 'Save').click();

  await button(page, 'Edit CD-34').click();
  await expect(field(page, 'Odometer')).toHaveValue('10000');
  await page.getByRole('radio', { name: 'In workshop' }).click();
  await photograph(page, 'vehicle-form');
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/vehicles');
  await expect(shown(page, 'In workshop')).toBeVisible();
  await photograph(page, 'vehicles');
  const [saved] = (await org.admin.call(vehicleRoutes.list, { query: { search: 'CD' } })).items;
  expect(saved).toMatchObject({ group: 'North depot', status: 'in_service' });
  expect(saved.odometerKm).toBeCloseTo(16_093.4, 0);

  await button(page, 'Edit CD-34').click();
  await field(page, 'Name').fill('Never saved');
  await button(page, 'Archive vehicle').click();
  await button(page, 'Archive').click();
  await expect(page).toHaveURL('/vehicles');
  await expect(shown(page, 'CD-34')).toHaveCount(0);
  await button(page, 'Archived').click();
  await shown(page, 'CD-34').click();
  await expect(shown(page, 'No assignments yet')).toBeVisible();
  await expect(button(page, /^(Assign|Add downtime)$/)).toHaveCount(0);
});

test('a vehicle with no device offers to add one, already paired', async ({ page, org, open }) => {
  await open(`/vehicles/${(await org.addVehicle({ plate: 'HF 2' })).id}`);
  await button(page, 'Add device').click();
  await expect(button(page, 'Vehicle: HF 2')).toBeVisible();
});

test("a new device's command really connects it, until its key is replaced", async ({
  page,
  org,
  open,
}) => {
  await org.addVehicle({ plate: 'HF 1' });
  await open('/devices');
  await button(page, 'Add device').click();
  await field(page, 'Serial number').fill(`cab-${org.id}`);
  await choose(page, 'Vehicle', 'HF 1');
  await button(page, 'Save').click();
  await expect(shown(page, 'Waiting for first report')).toBeVisible();
  await photograph(page, 'device-new');
  await expectAccessible(page);

  const command = await page.getByTestId('Command').innerText();
  const run = () => sendAsCurl(command);
  expect(await run()).toMatchObject({ stored: 1 });
  await expect(shown(page, 'Reporting')).toBeVisible();

  await button(page, 'Replace key').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Replace key' }).click();
  await expect(page.getByTestId('Command')).not.toHaveText(command);
  expect(await run()).toHaveProperty('error');
  await button(page, 'Show on map').click();
  await expect(page).toHaveURL(/\/map\?vehicle=/);
});

test("a dashcam's channels, clock and unknown alarm code are set from its pages", async ({
  page,
  server,
  org,
  open,
}) => {
  const { device } = await org.addPairedVehicle(
    {},
    { protocol: 'jt808', cameras: ['road', 'dms'] },
  );
  const known = await server.fleet.devices.bySerial(device.serial);
  await server.fleet.devices.seen(known, Date.now() - 7 * 3_600_000);
  await server.fleet.devices.noteUnknownCode(known, 'dsm:0x1f');
  await open(`/devices/${device.id}`);
  await expect(page.getByTestId('Port')).toHaveText(String(server.jt808Port));
  await expect(page.getByText('seems to run on UTC+1, not UTC+8')).toBeVisible();
  await photograph(page, 'device-dashcam');
  await button(page, 'Use UTC+1').click();
  await expect(page.getByText('seems to run on')).toHaveCount(0);
  await choose(page, 'Meaning of dsm:0x1f', 'Fatigue');

  await button(page, 'Edit').click();
  await field(page, 'Driver channel').fill('5');
  await photograph(page, 'device-form');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Road (channel 1), Driver (channel 5)')).toBeVisible();
  expect(await org.admin.call(deviceRoutes.read, { params: device })).toMatchObject({
    utcOffsetMin: 60,
    alarmCodes: { 'dsm:0x1f': 'fatigue' },
  });
});

test("a driver is added with a vehicle, and the assignment corrected in the organization's zone", async ({
  page,
  server,
  open,
}) => {
  const org = await server.newOrg({ timeZone: 'America/Chicago' });
  await org.addVehicle({ plate: 'HF 2' });
  await open('/drivers/new', org.admin);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await field(page, 'Name').fill('Night Driver');
  await field(page, 'License number').fill('N-1');
  await field(page, 'License expiry').pressSequentially('03082031');
  await choose(page, 'Vehicle', 'HF 2');
  await photograph(page, 'driver-form');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await shown(page, 'Night Driver').click();
  expect((await org.admin.call(driverRoutes.list)).items).toMatchObject([
    { licenseExpiry: '2031-03-08', consentAt: null },
  ]);

  await button(page, 'Correct assignment of HF 2').click();
  await field(page, 'From').fill('2024-07-01T06:30');
  await photograph(page, 'assignment');
  await button(page, 'Save').click();
  await expect(shown(page, /^Since Jul 1, 2024, 6:30\sAM$/)).toBeVisible();
  await button(page, 'End assignment of HF 2').click();
  await expect(shown(page, /^Jul 1, 2024, .* to /)).toBeVisible();
  expect((await org.admin.call(assignmentRoutes.list)).items).toMatchObject([
    { from: '2024-07-01T11:30:00.000Z', to: expect.any(String) },
  ]);
});
