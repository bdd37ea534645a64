// Stands in for the browser's notification center, which a test cannot look into.
import { expect, type Page } from '@playwright/test';

const standIn = (permission: string) => `
  window.notifications = [];
  window.Notification = class {
    static permission = '${permission}';
    static requestPermission = async () => (Notification.permission = 'granted');
    constructor(title, options) {
      window.notifications.push(Object.assign(this, { title }, options));
    }
    close() {}
  };`;

/** Call it before the page opens. Asking for permission always gets it. */
export async function watchNotifications(page: Page, permission: 'granted' | 'denied' | 'default') {
  await page.addInitScript(standIn(permission));
  return {
    /** From now on, the app knows which notices are new. */
    ready: () =>
      expect.poll(() => page.evaluate(`localStorage['cache.notice-cursor']`)).toBeDefined(),
    titles: () => page.evaluate<string[]>('notifications.map(({ title }) => title)'),
    clickLast: () => page.evaluate('notifications.at(-1).onclick()'),
  };
}
