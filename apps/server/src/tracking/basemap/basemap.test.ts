import { baseMapRoutes } from '@fleet/core/basemap';
import { DAY } from '@fleet/core/common';
import { startTestServer } from '@fleet/server/testing';
import { townSketch } from '@fleet/simulator';
import { afterAll, expect, it } from 'vitest';
import { mapFile, waterTile } from '../../../testing/map-file';

const server = await startTestServer();
afterAll(() => server.close());

const tiles = { kind: 'tiles', url: 'https://tiles.example.com/{z}/{x}/{y}.png' };
const file = mapFile(waterTile(), 'vector');
const upload = (org, bytes) => org.admin.send('PUT', '/api/base-map/file', bytes);

async function storedFiles(org) {
  const keys = [];
  for await (const { key } of server.platform.files.list(`${org.orgId}/`)) keys.push(key);
  return keys;
}

it('lets only an admin choose, and only for their own organization', async () => {
  const [org, other] = [await server.newOrg(), await server.newOrg()];
  const manager = await org.addUser('manager');
  expect((await manager.attempt(baseMapRoutes.choose, { body: tiles })).status).toBe(403);
  await org.admin.call(baseMapRoutes.saveSketch, { body: townSketch() });
  await org.admin.call(baseMapRoutes.choose, { body: tiles });

  expect(await manager.call(baseMapRoutes.read)).toEqual({ ...tiles, credit: '', darken: false });
  expect(await manager.call(baseMapRoutes.sketch)).toEqual(townSketch());
  expect(await other.admin.call(baseMapRoutes.read)).toEqual({ kind: 'none', hasSketch: false });
  expect((await other.admin.attempt(baseMapRoutes.sketch)).status).toBe(404);
});

it('says what is wrong with a tile address', async () => {
  const { admin } = await server.newOrg();
  const problem = async (url) =>
    (await admin.attempt(baseMapRoutes.choose, { body: { ...tiles, url } })).body.error.fields.url;
  expect(await problem('tiles.example.com/{z}/{x}/{y}')).toMatch(/starts with https/);
  expect(await problem('https://tiles.example.com/')).toMatch(/Include \{z\}/);
  expect(await problem(`${tiles.url}?key={apiKey}`)).toMatch(/Replace everything in braces/);
});

it('keeps the base map in use when an upload is wrong, and no file once it is replaced', async () => {
  const org = await server.newOrg();
  expect(await (await upload(org, file)).json()).toMatchObject({ vector: true, maxZoom: 12 });
  const zstd = Buffer.from(file).fill(4, 97, 98);
  for (const [bytes, message] of [
    [file.subarray(0, -1), /cut short/],
    [Buffer.from('SQLite format 3'.repeat(20)), /not a PMTiles file/],
    [Buffer.from('PMTiles\x03'), /not a PMTiles file/],
    [zstd, /gzip/],
  ]) {
    const refusal = await upload(org, bytes);
    expect([refusal.status, (await refusal.json()).error.message]).toEqual([
      422,
      expect.stringMatching(message),
    ]);
  }
  expect(await org.admin.call(baseMapRoutes.read)).toMatchObject({ bytes: file.length });
  expect(await storedFiles(org)).toHaveLength(1);
  await org.admin.call(baseMapRoutes.choose, { body: { kind: 'none' } });
  expect(await storedFiles(org)).toEqual([]);
});

it('serves ranges of the file by a signed address that expires', async () => {
  const { url } = await (await upload(await server.newOrg(), file)).json();
  const get = (path) => server.api().send('GET', path, undefined, { range: 'bytes=0-6' });
  expect(await (await get(url)).text()).toBe('PMTiles');
  expect((await get(`${url}x`)).status).toBe(404);
  server.clock.advance(2 * DAY);
  expect((await get(url)).status).toBe(404);
});
