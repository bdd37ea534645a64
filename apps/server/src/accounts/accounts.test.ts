import { authRoutes, meRoutes, orgRoutes, userRoutes } from '@fleet/core/accounts';
import { DAY, LIVE_SIGNED_OUT, MINUTE } from '@fleet/core/common';
import { vehicleRoutes } from '@fleet/core/fleet';
import { noticeRoutes } from '@fleet/core/notices';
import {
  openLiveConnection,
  startMailbox,
  TEST_PASSWORD,
  uniqueEmail,
} from '@fleet/server/testing';
import { serverForFile } from '@fleet/server/testing/shared-server';
import { afterAll, expect, test } from 'vitest';

const mailbox = await startMailbox();
afterAll(mailbox.close);
const server = await serverForFile({ env: mailbox.env });
const visitor = server.api();
const statusOf = async (answer) => (await answer).status;
const login = (email, password = TEST_PASSWORD) =>
  visitor.attempt(authRoutes.login, { body: { email, password } });
const tokenIn = (url) => /token=(\w+)/.exec(url)[1];

test('a new user has no organization until they create one, and only one', async () => {
  const body = { email: uniqueEmail(), password: TEST_PASSWORD, name: 'New' };
  const { token, user } = await visitor.call(authRoutes.register, { body });
  const client = server.api(token);
  expect(user.orgId).toBeNull();
  expect(await statusOf(client.attempt(vehicleRoutes.list))).toBe(403);
  const create = (timeZone) =>
    client.attempt(orgRoutes.create, { body: { name: 'A', timeZone, unit: 'mi' } });
  expect((await create('Mars/Olympus')).body.error.fields).toHaveProperty('timeZone');
  expect([await statusOf(create('Asia/Kolkata')), await statusOf(create('UTC'))]).toEqual([
    201, 409,
  ]);
  const again = await visitor.attempt(authRoutes.register, {
    body: { ...body, email: body.email.toUpperCase() },
  });
  expect(again.body.error.fields).toHaveProperty('email');
});

test('guessing is stopped after ten tries, alike for known and unknown accounts', async () => {
  const { email } = (await server.newOrg()).admin.user;
  for (const target of [email, uniqueEmail()]) {
    const statuses = await Promise.all(
      Array.from({ length: 12 }, () => statusOf(login(target, 'wrong'))),
    );
    expect(statuses.sort()).toEqual([...Array(10).fill(401), 429, 429]);
  }
  expect(await statusOf(login(email))).toBe(429);
  server.clock.advance(15 * MINUTE);
  expect(await statusOf(login(` ${email.toUpperCase()} `))).toBe(200);
});

test('an invite is mailed, works once, and expires', async () => {
  const { admin, id } = await server.newOrg();
  const invite = () =>
    admin.call(userRoutes.invite, { body: { email: uniqueEmail(), role: 'safety' } });
  const accept = ({ inviteToken: token }) =>
    visitor.attempt(authRoutes.acceptInvite, {
      body: { token, password: TEST_PASSWORD, name: 'Joiner' },
    });
  const [used, late] = [await invite(), await invite()];
  await expect.poll(() => mailbox.lettersTo(used.email)[0]?.text).toContain(used.inviteUrl);
  expect(await statusOf(login(used.email))).toBe(401);
  expect((await Promise.all([statusOf(accept(used)), statusOf(accept(used))])).sort()).toEqual([
    200, 404,
  ]);
  expect((await login(used.email)).body.user).toMatchObject({
    orgId: id,
    role: 'safety',
    name: 'Joiner',
  });
  server.clock.advance(7 * DAY);
  expect(await statusOf(accept(late))).toBe(404);
});

test.each([
  ['signing out', ({ user }) => user.call(authRoutes.logout)],
  ['removal', ({ admin, params }) => admin.call(userRoutes.remove, { params })],
  [
    'a password change elsewhere',
    async ({ user }) => {
      const elsewhere = server.api((await login(user.user.email)).body.token);
      await elsewhere.call(meRoutes.changePassword, {
        body: { currentPassword: TEST_PASSWORD, password: 'another one' },
      });
      await elsewhere.call(meRoutes.read);
    },
  ],
  [
    "a reset by an admin's link",
    async ({ admin, params }) => {
      const { url } = await admin.call(userRoutes.newLink, { params });
      await visitor.call(authRoutes.resetPassword, {
        body: { token: tokenIn(url), password: 'another one' },
      });
    },
  ],
])('%s ends the session and its live connection at once', async (_, act) => {
  const org = await server.newOrg();
  const user = await org.addUser('manager');
  const live = await openLiveConnection(server.url, user.token);
  await act({ user, admin: org.admin, params: { id: user.user.id } });
  expect(await statusOf(user.attempt(meRoutes.read))).toBe(401);
  expect(await live.closed).toBe(LIVE_SIGNED_OUT);
});

test('a forgotten password is reset by mail, and strangers learn nothing', async () => {
  const { email } = (await server.newOrg()).admin.user;
  const forgot = (address) =>
    statusOf(visitor.attempt(authRoutes.forgotPassword, { body: { email: address } }));
  expect([await forgot(email), await forgot(uniqueEmail())]).toEqual([204, 204]);
  await expect.poll(() => mailbox.lettersTo(email)).toHaveLength(1);
  const token = tokenIn(mailbox.lettersTo(email)[0].text);
  await visitor.call(authRoutes.resetPassword, { body: { token, password: 'another one' } });
  expect([await statusOf(login(email)), await statusOf(login(email, 'another one'))]).toEqual([
    401, 200,
  ]);
});

test('the last admin stays, even when two demote each other at once', async () => {
  const org = await server.newOrg();
  const { admin } = org;
  const demote = (by, { user }) =>
    by.attempt(userRoutes.update, { params: { id: user.id }, body: { role: 'safety' } });
  await admin.call(userRoutes.invite, { body: { email: uniqueEmail(), role: 'admin' } });
  expect(await statusOf(demote(admin, admin))).toBe(409);
  expect(await statusOf(admin.attempt(userRoutes.remove, { params: { id: admin.user.id } }))).toBe(
    409,
  );
  const second = await org.addUser('admin');
  await Promise.all([demote(admin, second), demote(second, admin)]);
  const { items } = await admin.call(userRoutes.list);
  expect(items.filter(({ role, invited }) => role === 'admin' && !invited)).toHaveLength(1);
});

test("the live connection carries its own organization's changes only", async () => {
  const [ours, theirs] = [await server.newOrg(), await server.newOrg()];
  const live = await openLiveConnection(server.url, ours.admin.token);
  await theirs.addVehicle();
  await ours.addDriver();
  await expect.poll(() => [...live.changed]).toContain('drivers');
  expect([...live.changed]).not.toContain('downtime');
  live.socket.close();
  expect(await (await openLiveConnection(server.url, 'wrong')).closed).toBe(LIVE_SIGNED_OUT);
});

test('the notice feed gives each user what reaches their threshold, once', async () => {
  const { admin, orgId } = await server.newOrg();
  await admin.call(meRoutes.update, { body: { notifyMin: 'critical' } });
  const { cursor } = await admin.call(noticeRoutes.feed);
  const draft = (severity) => ({
    kind: 'device',
    severity,
    title: severity,
    body: '',
    link: '/',
    dedupeKey: severity,
    byMail: true,
  });
  await server.notices.post(orgId, draft('info'), draft('critical'));
  await server.notices.post(orgId, draft('critical'));
  const feed = await admin.call(noticeRoutes.feed, { query: { after: cursor } });
  expect(feed.items.map(({ title }) => title)).toEqual(['critical']);
  expect((await admin.call(noticeRoutes.feed, { query: { after: feed.cursor } })).items).toEqual(
    [],
  );
  await admin.call(noticeRoutes.markRead, { body: { seq: 1 } });
  expect(await admin.call(noticeRoutes.list)).toMatchObject({ unread: 1, items: { length: 2 } });
  await expect
    .poll(() => mailbox.lettersTo(admin.user.email).map(({ subject }) => subject))
    .toEqual(['critical']);
});
