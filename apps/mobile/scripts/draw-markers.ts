// Draws the vehicles' map markers. Run after a change, in apps/mobile: npx tsx scripts/draw-markers.ts
import { hash } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../../../e2e/support/browser';
import { vehicleDrawings } from '../components/map/surface/vehicleArt';

const folder = join(__dirname, '../assets/markers');
const drawings = vehicleDrawings();
const names = Object.keys(drawings);

const index = `// Written by scripts/draw-markers.ts: each picture, by its name.
export const markerPictures: Record<string, number> = {
${names.map((name) => `  ${name}: require('./${name}.png'),`).join('\n')}
};
`;

async function draw() {
  const browser = await chromium.launch(launchOptions);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder);
  for (const [suffix, deviceScaleFactor] of Object.entries({ '': 1, '@2x': 2, '@3x': 3 })) {
    const page = await browser.newPage({ deviceScaleFactor });
    for (const [name, drawing] of Object.entries(drawings)) {
      await page.setContent(drawing);
      const path = join(folder, `${name}${suffix}.png`);
      await page.locator('svg').screenshot({ path, omitBackground: true });
    }
  }
  await browser.close();
  writeFileSync(join(folder, 'index.ts'), index);
  // A test compares it, so that a new color or shape cannot leave the pictures behind.
  writeFileSync(join(folder, 'drawings.sha256'), hash('sha256', JSON.stringify(drawings)));
}

void draw();
