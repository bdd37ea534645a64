import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deviceProtocols, vehicleRoutes } from '@fleet/core/fleet';
import { metersBetween, positionRoutes } from '@fleet/core/tracking';
import { freePorts, startTestServer, TEST_PASSWORD } from '@fleet/server/testing';
import { TOWN_CENTER } from '@fleet/simulator';
import { afterAll, expect, it, vi } from 'vitest';
import { simulateCommand } from './simulate';

const server = await startTestServer({ devicePorts: true });
const folder = await mkdtemp(join(tmpdir(), 'fleet-tracks-'));
vi.spyOn(console, 'log').mockReturnValue();
afterAll(() => Promise.all([server.close(), rm(folder, { recursive: true })]));

const simulate = (...args) =>
  simulateCommand().parseAsync(['--url', server.url, ...args], { from: 'user' });
const signInAs = ({ admin }) => ['--email', admin.user.email, '--password', TEST_PASSWORD];

it.concurrent.for(deviceProtocols)(
  'drives a fleet in town over %s',
  async (protocol, { expect }) => {
    const org = await server.newOrg();
    await simulate(...signInAs(org), '--protocol', protocol, '-n', '3', '--duration', '3');
    const { items } = await org.admin.call(positionRoutes.latest);
    const inTown = items.filter((item) => item.ts && metersBetween(item, TOWN_CENTER) < 8000);
    expect(inTown).toHaveLength(3);
  },
);

it('reuses its vehicles when it runs again', async () => {
  const org = await server.newOrg();
  await simulate(...signInAs(org), '-n', '1', '--duration', '1');
  await simulate(...signInAs(org), '-n', '2', '--duration', '1');
  expect((await org.admin.call(vehicleRoutes.list)).items).toHaveLength(2);
});

it.each([
  ['http', []],
  ['http', ['--instant']],
  ['osmand', ['--instant']],
])('replays a track with a device key, over %s and with %j', async (protocol, flags) => {
  const org = await server.newOrg();
  const { vehicle, device } = await org.addPairedVehicle({}, { protocol });
  const file = join(folder, 'track.csv');
  await writeFile(file, 'ts,lat,lon\n2020-03-25T16:00:00Z,50,8\n2020-03-25T16:00:01Z,50.0001,8\n');
  const began = Date.now() - 2000;
  await simulate(file, '--key', device.key, '--protocol', protocol, ...flags);
  const { items } = await org.admin.call(positionRoutes.list, { params: vehicle });
  const [first, last] = items.map(({ ts }) => Date.parse(ts));
  expect(items.map(({ lat }) => lat)).toEqual([50, 50.0001]);
  expect([last - first, first >= began, last <= Date.now()]).toEqual([1000, true, true]);
});

it('gives each replay its own vehicle, named after the file', async () => {
  const org = await server.newOrg();
  const file = join(folder, 'milk run.csv');
  await writeFile(file, 'ts,lat,lon\n2020-03-25T16:00:00Z,50,8\n2020-03-25T16:01:00Z,50.01,8\n');
  for (const protocol of ['http', 'teltonika'])
    await simulate(file, ...signInAs(org), '--instant', '--protocol', protocol);
  const { items: vehicles } = await org.admin.call(vehicleRoutes.list);
  expect(vehicles.map(({ name }) => name)).toEqual(['milk run', 'milk run']);
  for (const vehicle of vehicles)
    expect((await org.admin.call(positionRoutes.list, { params: vehicle })).items).toHaveLength(2);
});

it('says what is wrong or missing', async () => {
  await expect(simulate()).rejects.toThrow('Pass --key for one device');
  await expect(simulate('--serial', '1', '--port', '1')).rejects.toThrow('pass --protocol');
  const dashcamAt = (port) => simulate('--protocol', 'jt808', '--serial', '1', '--port', `${port}`);
  await expect(dashcamAt(server.platform.config.jt808Port)).rejects.toThrow('no JT/T 808 device 1');
  await expect(dashcamAt(await freePorts())).rejects.toThrow('Cannot reach the device port');
  await expect(simulate('--key', 'wrong')).rejects.toThrow('401');
  await expect(simulate('--email', 'a@example.com', '--password', 'no')).rejects.toThrow('Sign in');
  await expect(simulate(join(folder, 'none.gpx'))).rejects.toThrow('Cannot replay');
});
