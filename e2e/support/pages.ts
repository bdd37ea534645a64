// Things that many browser tests do to a page.
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { meRoutes } from '@fleet/core/accounts';
import type { ApiClient } from '@fleet/server/testing';
import { expect, type Page } from '@playwright/test';
import { viewports } from './browser';

/** Gives the browser a user's session, as signing in would, and opens `path`. */
export async function signIn(page: Page, user: ApiClient, path?: string) {
  const stored = {
    'session.token': user.token,
    'cache.account': JSON.stringify(await user.call(meRoutes.read)),
  };
  await page.goto(`${user.origin}/icon.svg`);
  await page.evaluate(`Object.assign(localStorage, ${JSON.stringify(stored)})`);
  if (path) await page.goto(user.origin + path);
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });

/** Text on the screen in front; screens beneath it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** Opens a select or picker by its label, and picks an option. */
export async function choose(page: Page, label: string, option: string) {
  await page
    .getByRole('button', { name: new RegExp(`^${label}(:|$)`) })
    .last()
    .click();
  await page
    .getByRole('dialog', { name: label, exact: true })
    .getByText(option, { exact: true })
    .click();
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    );
  expect.soft(serious, new URL(page.url()).pathname).toEqual([]);
}

/** Saves the page at phone and desk size, when `FLEET_SCREENSHOTS` names a folder. */
export async function photograph(page: Page, name: string) {
  const folder = process.env.FLEET_SCREENSHOTS;
  if (!folder) return;
  const before = page.viewportSize() ?? viewports.desk;
  for (const size of ['phone', 'desk'] as const) {
    await page.setViewportSize(viewports[size]);
    await page.waitForTimeout(400);
    await page.screenshot({ path: join(folder, `${name}-${size}.png`) });
  }
  await page.setViewportSize(before);
}
