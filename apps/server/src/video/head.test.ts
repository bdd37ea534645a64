// A HEAD request on media, downloads and exports: headers only, with nothing read or logged.
import type { Readable } from 'node:stream';
import { orgRoutes } from '@fleet/core/accounts';
import { routeUrl } from '@fleet/core/common';
import { complianceRecordRoutes } from '@fleet/core/compliance';
import { evidenceRoutes } from '@fleet/core/evidence';
import { personalDataRoutes } from '@fleet/core/operations';
import { clipRoutes, viewLogRoutes } from '@fleet/core/video';
import { startTestServer, type TestServer } from '@fleet/server/testing';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { addCameraVehicle, bytesOf } from './testing/dashcam';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => void vi.restoreAllMocks());
afterAll(() => server.close());

const described = ({ status, headers }: Response) => [
  status,
  ...['content-type', 'content-length', 'content-disposition'].map((name) => headers.get(name)),
];

test('footage gives the headers of a GET, with no file opened and no view logged', async () => {
  const org = await server.newOrg();
  const van = await addCameraVehicle(server, org);
  const { ids, eventId } = await van.record();
  const { url, posterUrl } = await van.clip(ids.road);
  const paths = [
    ...[url!, posterUrl!].map((address) => address.slice(address.indexOf('/api/'))),
    routeUrl(clipRoutes.download, { params: { id: ids.road } }),
    routeUrl(evidenceRoutes.export, { params: { id: eventId } }),
  ];
  const askAll = (method: string) => Promise.all(paths.map((path) => org.admin.send(method, path)));
  const views = async () => (await org.admin.call(viewLogRoutes.list)).items;
  const opened = vi.spyOn(server.platform.files, 'get');

  const heads = await askAll('HEAD');
  expect(heads.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(await views()).toEqual([]);
  expect(opened).not.toHaveBeenCalled();

  const gets = await askAll('GET');
  await Promise.all(gets.map(bytesOf));
  expect(heads.map(described)).toEqual(gets.map(described));
  expect(await views()).toHaveLength(3);
  expect(opened).toHaveBeenCalled();

  const stranger = (await server.newOrg()).admin;
  for (const path of paths.slice(2)) expect((await stranger.send('HEAD', path)).status).toBe(404);
});

test('a document is closed unread', async () => {
  const { admin } = await server.newOrg();
  const pdf = Buffer.from('%PDF-1.4\n%%EOF\n');
  const stored = await admin.send('POST', '/api/compliance/documents?name=permit.pdf', pdf);
  const { id } = (await stored.json()) as { id: string };
  const opened = vi.spyOn(server.platform.files, 'get');
  expect((await admin.send('HEAD', `/api/compliance/documents/${id}`)).status).toBe(200);
  const file = (await opened.mock.results[0]?.value) as Readable;
  expect([file.destroyed, file.readableDidRead]).toEqual([true, false]);
});

test('other exports answer too, and only a GET enters the audit log', async () => {
  const org = await server.newOrg();
  const personal = routeUrl(personalDataRoutes.export, {
    params: { id: (await org.addDriver()).id },
  });
  const packs = (['pdf', 'zip'] as const).map((format) =>
    routeUrl(complianceRecordRoutes.auditPack, { query: { format } }),
  );
  const entries = async () => (await org.admin.call(orgRoutes.auditLog)).items.length;
  const before = await entries();
  for (const path of [personal, ...packs]) {
    expect((await org.admin.send('HEAD', path)).status).toBe(200);
  }
  expect(await entries()).toBe(before);
  await bytesOf(await org.admin.send('GET', personal));
  expect(await entries()).toBe(before + 1);
});
