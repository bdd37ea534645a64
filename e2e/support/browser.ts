// Which Chromium the tests and benchmarks run, and at what sizes.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)))
  .find(existsSync);

/** With no path, Playwright uses the Chromium that it installed itself. */
export const launchOptions = { executablePath: process.env.FLEET_CHROMIUM || onPath };

export const viewports = {
  narrow: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  desk: { width: 1440, height: 900 },
};
