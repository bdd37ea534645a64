// Tries every route in the OpenAPI document as each role, signed out, and from another organization.
import { serverForFile } from '@fleet/server/testing/shared-server';
import { expect, test } from 'vitest';
import {
  deviceKeyRoutes,
  memberRoutes,
  ownAccountRoutes,
  publicRoutes,
  signedRoutes,
} from './testing/access-table';
import { addOneOfEach } from './testing/one-of-each';
import { sendRequest } from './testing/table-request';

const server = await serverForFile();
const [org, otherOrg] = [await server.newOrg(), await server.newOrg()];
const { ids, device } = await addOneOfEach(org);
const other = await addOneOfEach(otherOrg);
const users = {
  admin: org.admin,
  manager: await org.addUser('manager'),
  safety: await org.addUser('safety'),
};
await server.tracking.catchUp();

const send = (client, request, idsInPath = ids, idsInside = ids) =>
  sendRequest(client, request, idsInPath, idsInside);

async function statusOf(...request) {
  const response = await send(...request);
  await response.arrayBuffer();
  return response.status;
}

test('the table covers exactly the routes in the OpenAPI document', async () => {
  const { paths } = await (await server.api().send('GET', '/api/openapi.json')).json();
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('/api', '')}`),
  );
  const listed = [
    memberRoutes.map(({ route }) => route),
    ownAccountRoutes,
    deviceKeyRoutes,
    signedRoutes,
    publicRoutes,
  ];
  expect(listed.flat().sort()).toEqual(documented.sort());
});

test("users' routes refuse a visitor and a device key", async () => {
  for (const request of [...memberRoutes, ...ownAccountRoutes.map((route) => ({ route }))]) {
    for (const client of [server.api(), device.api])
      expect.soft(await statusOf(client, request), request.route).toBe(401);
  }
});

test("devices' routes refuse a visitor and a user, and another's device finds nothing", async () => {
  for (const route of deviceKeyRoutes) {
    for (const client of [server.api(), org.admin])
      expect.soft(await statusOf(client, { route }), route).toBe(401);
    if (route.includes('{id}'))
      expect.soft(await statusOf(other.device.api, { route, body: 'x' }), route).toBe(404);
  }
});

test('signed routes yield nothing without their signature, and public ones need no sign-in', async () => {
  for (const route of signedRoutes) {
    const status = await statusOf(org.admin, { route, query: 'token=x' });
    expect.soft([401, 403, 404], route).toContain(status);
  }
  for (const route of publicRoutes)
    expect.soft([200, 422], route).toContain(await statusOf(server.api(), { route }));
});

test('another organization gets 404 for our ids, in a path or a body, and never sees them', async () => {
  for (const request of memberRoutes) {
    const namesRecord = /"{\w+}"|={\w+}/.test(JSON.stringify([request.query, request.body]));
    const hasId = request.route.includes('{id}');
    if (hasId)
      expect.soft(await statusOf(otherOrg.admin, request, ids, other.ids), request.route).toBe(404);
    if (namesRecord)
      expect
        .soft(await statusOf(otherOrg.admin, request, other.ids, ids), `${request.route} (inside)`)
        .toBe(404);
    if (hasId || !request.route.startsWith('GET')) continue;
    const answer = await (await send(otherOrg.admin, request, other.ids, other.ids)).text();
    for (const id of Object.values(ids)) expect.soft(answer, request.route).not.toContain(id);
  }
});

test('each role may do what the table says, and no more', async () => {
  const removes = ({ route }) => /^DELETE|erase$/.test(route);
  for (const request of memberRoutes.toSorted((a, b) => removes(a) - removes(b))) {
    for (const [role, client] of Object.entries(users)) {
      const status = await statusOf(client, request);
      // The admin goes first, which shows that the request is sound. The others may then repeat it.
      const sound = request.route === 'PUT /base-map/file' ? [422] : [200, 201, 204, 409];
      const expected = !request.roles.includes(role)
        ? [403]
        : role === 'admin'
          ? sound
          : [...sound, 404, 422];
      expect.soft(expected, `${request.route} as ${role}`).toContain(status);
    }
  }
  for (const route of ownAccountRoutes) {
    for (const client of Object.values(users))
      expect.soft([200, 204, 422], route).toContain(await statusOf(client, { route }));
  }
});
