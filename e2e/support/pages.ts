// Things that many browser tests do to a page.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { meRoutes } from '@fleet/core/accounts';
import type { ApiClient } from '@fleet/server/testing';
import { expect, type Locator, type Page } from '@playwright/test';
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

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** Opens a row of the More tab, from any screen at a desk and from any tab on a phone. */
export async function openFromMore(page: Page, row: string) {
  await openTab(page, 'More');
  await button(page, new RegExp(`^${row}`)).click();
}

/** Presses Back until the tabs show. */
export async function backToTabs(page: Page) {
  while (!/^\/(map|cameras|alerts|compliance|more)$/.test(new URL(page.url()).pathname)) {
    const left = page.url();
    await button(page, 'Back').click();
    await expect(page).not.toHaveURL(left);
  }
}

export async function chooseFile(
  page: Page,
  name: string,
  mimeType: string,
  content: Buffer | string,
  label = 'Choose file',
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from(content) });
}

/** Presses a control, and returns the file that the browser then saves. */
export async function savedBy(control: Locator) {
  const saving = control.page().waitForEvent('download', { timeout: 30_000 });
  await control.click();
  const file = await saving;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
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
