import { Readable } from 'node:stream';
import { DAY } from '@fleet/core/common';
import { personalDataRoutes, retentionRoutes } from '@fleet/core/operations';
import { cameraRoutes } from '@fleet/core/streaming';
import { serverForFile } from '@fleet/server/testing/shared-server';
import { footageStill } from '@fleet/simulator/footage';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { addOneOfEach } from '../../system/testing/one-of-each';

const server = await serverForFile();
const { jobs, files, database } = server.platform;

async function populatedOrg() {
  const org = await server.newOrg();
  const { ids, device } = await addOneOfEach(org);
  await device.api.send('PUT', '/api/ingest/still', footageStill('road'));
  await server.tracking.catchUp();
  return { ...org, ids };
}

async function kept({ admin, orgId, ids }) {
  const { used } = await admin.call(retentionRoutes.read);
  const clipFiles = await Readable.from(files.list(`${orgId}/clips/`)).toArray();
  const hasClipFiles = clipFiles.length > 0;
  const { picture } = await admin.call(cameraRoutes.ofVehicle, { params: { id: ids.vehicle } });
  return {
    hasPicture: picture !== null,
    clips: used.video.count,
    events: used.events.count,
    positions: used.positions.count,
    hasClipFiles,
  };
}

test("a driver's data is handed over, and after erasure their name is nowhere", async () => {
  const { admin, ids } = await populatedOrg();
  await admin.send('POST', `/api/drivers/${ids.driver}/notes`, { text: 'Spoke with Дмитрий' });
  const record = {
    subjectId: ids.driver,
    requirementId: ids.requirement,
    nextDueDate: '2099-01-01',
    documentIds: [ids.document],
  };
  await admin.send('POST', '/api/compliance/records', record);
  const zip = unzipSync(
    new Uint8Array(
      await (await admin.send('GET', `/api/drivers/${ids.driver}/export`)).arrayBuffer(),
    ),
  );
  const read = (name) => JSON.parse(strFromU8(zip[`${name}.json`]));
  expect(read('driver').name).toContain('Дмитрий');
  expect(['assignments', 'events', 'notes', 'clips'].map((name) => read(name).length)).toEqual([
    1, 1, 2, 1,
  ]);
  expect(read('trips')).toHaveLength(1);
  expect(Object.keys(zip).filter((path) => path.startsWith('documents/'))).toHaveLength(1);

  const { licenseNo } = read('driver');
  await admin.call(personalDataRoutes.erase, { params: { id: ids.driver } });
  const { rows: tables } = await database.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  for (const { tablename } of tables) {
    const { rowCount } = await database.query(
      `select from ${tablename} whole where whole::text ~ $1`,
      [`Дмитрий|${licenseNo}`],
    );
    expect([tablename, rowCount]).toEqual([tablename, 0]);
  }
  expect((await admin.send('GET', `/api/compliance/documents/${ids.document}`)).status).toBe(404);
  expect(await (await admin.send('GET', `/api/events/${ids.event}`)).json()).toMatchObject({
    driverId: null,
  });
});

test('only what has a period, or belongs to an archived vehicle, is deleted; holds stay', async () => {
  const [untouched, archived, held, limited] = [
    await populatedOrg(),
    await populatedOrg(),
    await populatedOrg(),
    await populatedOrg(),
  ];
  for (const { admin, ids } of [archived, held])
    await admin.send('DELETE', `/api/vehicles/${ids.vehicle}`);
  await held.admin.send('POST', `/api/events/${held.ids.event}/hold`);
  await limited.admin.call(retentionRoutes.update, { body: { video: 30, positions: 30 } });
  const all = { clips: 1, events: 1, positions: 120, hasClipFiles: true, hasPicture: true };
  const noVideo = { ...all, clips: 0, hasClipFiles: false, hasPicture: false };

  async function after(days) {
    server.clock.advance(days * DAY);
    await jobs.runNow('retention');
    return Promise.all([untouched, archived, held, limited].map(kept));
  }
  expect(await after(29)).toEqual([all, all, all, all]);
  expect(await after(60)).toEqual([all, all, all, { ...noVideo, positions: 0 }]);
  expect(await after(2)).toEqual([
    all,
    { ...noVideo, events: 0 },
    all,
    { ...noVideo, positions: 0 },
  ]);
});
