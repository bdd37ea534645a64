// Every browser test gets the real server, a new organization, and a console that must stay clean.
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, MINUTE } from '@fleet/core/common';
import { startTestServer, type TestOrg, type TestServer } from '@fleet/server/testing';
import { test as base, expect } from '@playwright/test';
import { signIn } from './pages';

/** Chromium's own notes on a refused or cut request, which the app is expected to handle. */
const NETWORK_NOISE = /status of 4\d\d|ERR_INTERNET_DISCONNECTED|ERR_CONNECTION_REFUSED|ERR_FAILED/;

/** No test that names a day takes longer than this. */
const LONGEST_TEST = 2 * MINUTE;

interface TestFixtures {
  withinOneDay: void;
  server: TestServer;
  org: TestOrg;
  /** Opens a path as the organization's admin, or as another user. */
  open: (path: string, user?: Parameters<typeof signIn>[1]) => Promise<void>;
  /** Console errors that this test causes on purpose. */
  expectedErrors: RegExp | undefined;
}

export const test = base.extend<TestFixtures, { running: { server?: TestServer } }>({
  expectedErrors: [undefined, { option: true }],
  // "Today" and "Due in 9 days" must mean the same when a test ends as when it began.
  withinOneDay: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const untilMidnight = DAY - (Date.now() % DAY);
      if (untilMidnight < LONGEST_TEST) await sleep(untilMidnight + 100);
      await use();
    },
    { auto: true, timeout: 2 * LONGEST_TEST },
  ],
  running: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const running: { server?: TestServer } = {};
      await use(running);
      await running.server?.close();
    },
    { scope: 'worker' },
  ],
  // Tests share one server, until one of them moves its clock.
  async server({ running }, use) {
    const server = (running.server ??= await startTestServer({ devicePorts: true }));
    await use(server);
    if (Math.abs(server.clock.now() - Date.now()) < 100) return;
    running.server = undefined;
    await server.close();
  },
  baseURL: ({ server }, use) => use(server.url),
  org: async ({ server }, use) => use(await server.newOrg()),
  open: ({ page, org }, use) => use((path, user = org.admin) => signIn(page, user, path)),
  async page({ page, expectedErrors }, use) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
        errors.push(message.text());
    });
    await use(page);
    expect(
      errors.filter((error) => !expectedErrors?.test(error)),
      'console errors',
    ).toEqual([]);
  },
});
