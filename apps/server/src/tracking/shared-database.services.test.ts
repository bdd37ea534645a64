// Tracking on a PostgreSQL database that others use at the same time.
import { DAY, HOUR, toIso } from '@fleet/core/common';
import { Journey } from '@fleet/core/testing';
import { positionRoutes } from '@fleet/core/tracking';
import { createTestStorage, startTestServer } from '@fleet/server/testing';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { addTracked, postReports } from './testing/tracked';

test('each position is stored once, and a poller on either server misses no change', async () => {
  const storage = await createTestStorage();
  const servers = [await startTestServer({ storage }), await startTestServer({ storage })];
  onTestFinished(() =>
    Promise.all(servers.map((server) => server.close())).finally(storage.remove),
  );
  const org = await servers[0].newOrg();
  const vans = await Promise.all(Array.from({ length: 12 }, () => addTracked(servers[0], org)));
  const { reports } = new Journey(Date.now() - HOUR).drive(5);

  const seen = new Map();
  let since;
  let polls = 0;
  async function poll() {
    const viewer = servers[polls++ % 2].api(org.admin.token);
    const { items, cursor } = await viewer.call(positionRoutes.latest, { query: { since } });
    for (const item of items) seen.set(item.vehicleId, item.ts);
    since = cursor;
  }

  let stored = 0;
  for (const report of reports) {
    const sends = vans.flatMap((van) =>
      servers.map((server) => postReports(server.api(van.device.key), [report])),
    );
    let isDone = false;
    const sent = Promise.all(sends).finally(() => (isDone = true));
    while (!isDone) await poll();
    await poll();
    expect([...seen.values()]).toEqual(vans.map(() => toIso(report.ts)));
    for (const result of await sent) stored += result.stored;
  }
  expect(stored).toBe(vans.length * reports.length);
  for (const van of vans) expect((await van.vehicle()).odometerKm).toBe(5);
});

test("a backup's long read postpones packing, and holds up nothing", async () => {
  const storage = await createTestStorage();
  const server = await startTestServer({ storage });
  const backup = new pg.Client(storage.env.FLEET_DATABASE_URL);
  onTestFinished(() => backup.end().then(server.close).finally(storage.remove));
  await backup.connect();
  await backup.query('begin; select from position_days');
  const packedIn = async () =>
    (await backup.query('select tableoid::regclass from position_days')).rows;

  const van = await addTracked(server, await server.newOrg());
  const start = (Math.floor(Date.now() / DAY) - 3) * DAY;
  await van.post(new Journey(start).drive(5).reports);
  expect((await van.vehicle()).odometerKm).toBe(5);
  await server.tracking.pack();
  expect(await packedIn()).toEqual([]);
  await backup.query('commit');
  await server.tracking.pack();
  const month = toIso(start).slice(0, 7).replace('-', '_');
  expect(await packedIn()).toEqual([{ tableoid: `position_days_${month}` }]);
});
