// An admin's first day, on a phone and at a desk, from the link that a new server prints.
import {
  createTestStorage,
  startMailbox,
  startServerProcess,
  TEST_PASSWORD,
  type ServerProcess,
} from '@fleet/server/testing';
import { openLink } from '@fleet/simulator/links';
import { mapFile, waterTile } from '../../apps/server/testing/map-file';
import {
  backToTabs,
  button,
  choose,
  chooseFile,
  expect,
  expectAccessible,
  field,
  openFromMore,
  openTab,
  photograph,
  radio,
  shown,
  test as base,
  viewports,
} from '../support';
import { marker } from '../support/map';

type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

const test = base.extend<{ installed: ServerProcess & { mailbox: Mailbox } }>({
  async installed({ page }, use) {
    const [storage, mailbox] = await Promise.all([createTestStorage(), startMailbox()]);
    const env = { FLEET_SIGNUP: 'invite', ...mailbox.env };
    const server = await startServerProcess({ storage, devicePorts: true, env });
    await use({ ...server, mailbox });
    // First, or a request that the kill cuts off would be an error in the console.
    await page.close();
    await server.kill();
    await Promise.all([storage.remove(), mailbox.close()]);
  },
});

const MANAGER = 'manager@example.com';
const sheetOf = (header: string, count: number, row: (n: number) => string) =>
  [header, ...Array.from({ length: count }, (_, index) => row(index + 1))].join('\r\n');

for (const size of ['phone', 'desk'] as const) {
  test(`an admin's day one, at ${size} size`, async ({ page, browser, installed }) => {
    test.slow();
    await page.setViewportSize(viewports[size]);

    await test.step('create the first account and the organization', async () => {
      const [link] = await installed.printed(/http\S+\/setup\S+/);
      await page.goto(link);
      await field(page, 'Your name').fill('First Admin');
      await field(page, 'Email').fill('admin@example.com');
      await field(page, 'Password').fill(TEST_PASSWORD);
      await expectAccessible(page);
      await photograph(page, 'admin-setup');
      await button(page, 'Create account').click();
      await field(page, 'Organization name').fill('Harbor Freight Lines');
      await button(page, 'Create organization').click();
      await expect(shown(page, 'No vehicles yet')).toBeVisible();
      await photograph(page, 'admin-empty');
    });

    await test.step('import 150 vehicles and 180 drivers', async () => {
      await button(page, /^Import/).click();
      const vehicles = sheetOf('Plate,Name,Type', 150, (n) => `HF ${n},Unit ${n},truck`);
      await chooseFile(page, 'vehicles.csv', 'text/csv', vehicles);
      await button(page, 'Import 150 rows').click();
      await expect(shown(page, 'Imported vehicles.csv.')).toBeVisible();
      await photograph(page, 'admin-imported');
      await backToTabs(page);

      await openFromMore(page, 'Import');
      await radio(page, 'Drivers').click();
      const drivers = sheetOf('Name,License,Expiry', 180, (n) => `Driver ${n},D${n},2099-01-31`);
      await chooseFile(page, 'drivers.csv', 'text/csv', drivers);
      await button(page, 'Import 180 rows').click();
      await expect(shown(page, 'Imported drivers.csv.')).toBeVisible();
      await backToTabs(page);
    });

    const devices = [
      { kind: 'Phone', protocol: 'osmand', serial: '+15550100' },
      { kind: 'Teltonika', protocol: 'teltonika', serial: '356307042441013' },
      { kind: 'JT/T 808', protocol: 'jt808', serial: '13900001111' },
    ] as const;
    for (const [index, { kind, protocol, serial }] of devices.entries()) {
      await test.step(`connect a ${kind} device with what its page shows`, async () => {
        await openFromMore(page, 'Devices');
        await button(page, 'Add device').click();
        await radio(page, kind).click();
        await field(page, 'Serial number').fill(serial);
        await choose(page, 'Vehicle', `Unit ${index + 1}`);
        if (protocol === 'jt808') await button(page, 'Road').click();
        await button(page, 'Save').click();
        await expect(shown(page, 'Waiting for first report')).toBeVisible();
        await photograph(page, `admin-${protocol}`);

        const told = await page.getByTestId(/^(Server URL|SMS command|Port)$/).innerText();
        const key = told.split('/').at(-1);
        const port = Number(/2005:(\d+)/.exec(told)?.[1] ?? told);
        const link = openLink(protocol, { url: installed.url, serial, key, port });
        const place = { lat: 52.5 + index / 50, lon: 13.4 };
        await link.report([{ ts: Date.now(), ...place, speedKmh: 40, heading: 0, ignition: true }]);
        link.close();
        await expect(shown(page, 'Reporting')).toBeVisible();
        await backToTabs(page);
      });
    }

    await test.step('choose a base map', async () => {
      await openTab(page, 'Map');
      await expect(button(page, 'No position 147')).toBeVisible();
      await expect(button(page, 'Moving 3')).toBeVisible();
      await expect(shown(page, 'This map has no streets yet.')).toBeVisible();
      // A trial fails while the chips or the hint cover the northernmost marker.
      await marker(page, 'Unit 3').click({ trial: true });
      await photograph(page, 'admin-map');
      await button(page, 'Places and map tools').click();
      await button(page, /^Base map/).click();
      await radio(page, 'PMTiles').click();
      const region = mapFile(waterTile(), 'vector');
      await chooseFile(page, 'region.pmtiles', 'application/octet-stream', region, 'Upload a file');
      await expect(page.locator('canvas.leaflet-tile-loaded').first()).toBeAttached();
      await backToTabs(page);
      await expect(shown(page, 'This map has no streets yet.')).toBeHidden();
    });

    await test.step('adopt a compliance set', async () => {
      await openTab(page, 'Compliance');
      await button(page, 'Choose a preset').click();
      await button(page, 'United States').click();
      await button(page, /^Adopt \d+ requirements$/).click();
      await expect(shown(page, '0 of 330 vehicles and drivers')).toBeVisible();
      await photograph(page, 'admin-compliance');
    });

    await test.step('invite a manager, who joins and later resets their password by mail', async () => {
      async function mailedLink(path: string) {
        const link = () =>
          new RegExp(`http\\S+${path}\\S+`).exec(
            installed.mailbox.lettersTo(MANAGER).at(-1)?.text ?? '',
          )?.[0];
        await expect.poll(link, { timeout: 30_000 }).toBeDefined();
        return link();
      }
      await openFromMore(page, 'Users');
      await button(page, 'Invite user').click();
      await field(page, 'Email').fill(MANAGER);
      await button(page, 'Create invite').click();

      const manager = await browser.newPage({ viewport: viewports[size] });
      await manager.goto(await mailedLink('/invite'));
      await field(manager, 'Your name').fill('New Manager');
      await field(manager, 'Password').fill(TEST_PASSWORD);
      await button(manager, 'Join').click();
      await expect(button(manager, 'No position 147')).toBeVisible();

      await openFromMore(manager, 'Settings');
      await button(manager, 'Sign out').click();
      await field(manager, 'Email').fill(MANAGER);
      await photograph(manager, 'admin-sign-in');
      await button(manager, /^Forgot/).click();
      await photograph(manager, 'admin-forgot');
      await button(manager, 'Send reset link').click();
      await expect(shown(manager, /a reset link is on its way/)).toBeVisible();
      await manager.goto(await mailedLink('/reset'));
      await field(manager, 'New password').fill('another long password');
      await button(manager, 'Save and sign in').click();
      await expect(manager).toHaveURL(/\/map$/);
      await manager.close();
    });
  });
}
