// Draws the app's icons and splash picture. Run after a change: npx tsx apps/mobile/scripts/draw-icons.ts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../../../e2e/support/browser';
import { colors } from '../constants/colors';

const app = join(__dirname, '..');

const arrow = (ink: string, scale = 1) =>
  `<path d="M14-14-16-1H1V16z" transform="scale(${scale})" fill="${ink}" stroke="${ink}" stroke-width="3" stroke-linejoin="round"/>`;
const ground = (radius: number) =>
  `<rect x="-32" y="-32" width="64" height="64" rx="${radius}" fill="${colors.accent}"/>`;
const svg = (shapes: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-32 -32 64 64">${shapes}</svg>\n`;

const mark = svg(ground(16) + arrow(colors.onFill));
const pictures: [name: string, side: number, drawing: string][] = [
  ['icon', 1024, svg(ground(0) + arrow(colors.onFill))],
  // Android crops an adaptive icon to its middle two thirds.
  ['icon-foreground', 1024, svg(arrow(colors.onFill, 0.66))],
  ['splash', 512, mark],
  ['notification', 96, svg(arrow(colors.ring, 1.6))],
];

async function draw() {
  writeFileSync(join(app, 'public/icon.svg'), mark);
  const browser = await chromium.launch(launchOptions);
  for (const [name, side, drawing] of pictures) {
    const page = await browser.newPage({ viewport: { width: side, height: side } });
    await page.setContent(`<body style="margin:0">${drawing}</body>`);
    await page.screenshot({ path: join(app, `assets/${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void draw();
