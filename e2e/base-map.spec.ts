// Base maps, against a tile server on this machine that also stands in for Google's documented API.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { GOOGLE_LOGO_URL } from '@fleet/core/basemap';
import { mapFile, waterTile } from '../apps/server/testing/map-file';
import {
  button,
  chooseFile,
  expect,
  expectAccessible,
  field,
  photograph,
  radio,
  shown,
  test,
} from './support';
import { report } from './support/map';

const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);
const requests = [];

const tileServer = createServer(async (request, response) => {
  const { pathname, searchParams } = new URL(request.url, 'http://localhost');
  requests.push({
    url: request.url,
    method: request.method,
    referrer: request.headers.referer,
    body: await text(request),
  });
  const send = (status, body) =>
    response
      .writeHead(status, {
        'access-control-allow-origin': '*',
        'access-control-allow-headers': '*',
      })
      .end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
  if (request.method === 'OPTIONS' || pathname.startsWith('/own/')) return send(200, PIXEL);
  if (searchParams.get('key') !== 'good-key')
    return send(400, { error: { message: 'API key not valid.' } });
  if (pathname === '/v1/createSession')
    return send(200, {
      session: 'S1',
      expiry: String(Math.floor(Date.now() / 1000) + 14 * 86_400),
    });
  if (searchParams.get('session') !== 'S1') return send(400, {});
  send(200, pathname === '/tile/v1/viewport' ? { copyright: 'Map data © <Stand-in>' } : PIXEL);
});
const tileOrigin = () => `http://127.0.0.1:${tileServer.address().port}`;
test.beforeAll(() => once(tileServer.listen(0, '127.0.0.1'), 'listening'));
test.afterAll(() => void tileServer.close());

test.beforeEach(async ({ org, open }) => {
  await report((await org.addPairedVehicle()).device, { lat: 52.5, lon: 13.4 });
  await open('/base-map');
});

const loadedTile = (page, address) =>
  page.locator(`img.leaflet-tile-loaded[src*="${address}"]`).first();
const middleColor = (canvas) =>
  canvas.evaluate((drawn) =>
    drawn
      .getContext('2d')
      .getImageData(drawn.width / 2, drawn.height / 2, 1, 1)
      .data.join(),
  );

test('without a base map it draws bundled land, and asks no other host', async ({
  page,
  server,
}) => {
  const hosts = new Set();
  page.on('request', (request) => hosts.add(new URL(request.url()).origin));
  await expect(page.locator('.leaflet-control-scale')).toHaveText(/\d00 m/);
  await page.goto('/who-was-here?view=45,0,60,27');
  await expect
    .poll(() => middleColor(page.locator('.leaflet-tile-pane canvas')))
    .toBe('27,18,12,255');
  await photograph(page, 'coastlines');
  expect([...hosts]).toEqual([server.url]);
});

test('an own tile server is drawn with its credit, and a wrong address is reported', async ({
  page,
}) => {
  await radio(page, 'Tile server').click();
  await field(page, 'Tile address').fill(`${tileOrigin()}/missing/{z}/{x}/{y}.png`);
  await button(page, 'Use this tile server').click();
  await expect(shown(page, /^The base map did not load/)).toBeVisible();
  await field(page, 'Tile address').fill(`${tileOrigin()}/own/{z}/{x}/{y}.png`);
  await field(page, 'Credit').fill('© <i>Surveyors</i>');
  await button(page, 'Use this tile server').click();
  await expect(loadedTile(page, '/own/')).toBeAttached();
  await expect(page.locator('.leaflet-control-attribution')).toHaveText('© <i>Surveyors</i>');
  await expect(shown(page, /^The base map did not load/)).toBeHidden();
  await expectAccessible(page);
});

test("Google's tiles come through one session, with its logo and copyright line and nothing else", async ({
  page,
  server,
}) => {
  await page.route(GOOGLE_LOGO_URL, (route) => route.fulfill({ body: PIXEL }));
  await radio(page, 'Google').click();
  await field(page, 'API address').fill(tileOrigin());
  await field(page, 'API key').fill('bad-key');
  await button(page, 'Use Google').click();
  await expect(shown(page, 'The base map did not load: API key not valid.')).toBeVisible();
  await field(page, 'API key').fill('good-key');
  await button(page, 'Use Google').click();
  await expect(loadedTile(page, '/v1/2dtiles/')).toBeAttached();
  await expect(page.getByRole('img', { name: 'Google Maps' })).toBeVisible();
  await expect(page.locator('.leaflet-control-attribution')).toHaveText('Map data © <Stand-in>');
  await expect(page.locator('.leaflet-tile-pane > *')).toHaveCount(1);
  const sessions = requests.filter(
    ({ url, method }) => method === 'POST' && url.endsWith('good-key'),
  );
  expect(sessions.map(({ body, referrer }) => [JSON.parse(body).mapType, referrer])).toEqual([
    ['roadmap', `${server.url}/`],
  ]);
});

test('a PMTiles file of pictures or of vector tiles is uploaded and drawn', async ({ page }) => {
  const upload = (content) =>
    chooseFile(page, 'region.pmtiles', 'application/octet-stream', content, 'Upload a file');
  await radio(page, 'PMTiles').click();
  await upload(Buffer.from('not a map'));
  await expect(shown(page, 'This is not a PMTiles file of version 3')).toBeVisible();
  await upload(mapFile(PIXEL, 'png', '<a href="#">© Surveyors</a>'));
  await expect(loadedTile(page, 'blob:')).toBeAttached();
  await expect(page.locator('.leaflet-control-attribution')).toHaveText('© Surveyors');
  await upload(mapFile(waterTile(), 'vector'));
  // Water in Protomaps' dark style.
  await expect
    .poll(() => middleColor(page.locator('canvas.leaflet-tile-loaded').first()))
    .toBe('49,53,63,255');
});
