// Reporting positions, and finding their markers on the map.
import { toIso } from '@fleet/core/common';
import { positionRoutes } from '@fleet/core/tracking';
import type { ApiClient } from '@fleet/server/testing';
import { expect, type Locator, type Page } from '@playwright/test';

interface Fix {
  ts?: number;
  lat: number;
  lon: number;
  speedKmh?: number;
  heading?: number;
  ignition?: boolean;
}

/** Fixes without a time are dated now. */
export const report = (device: { api: ApiClient }, ...fixes: Fix[]) =>
  device.api.call(positionRoutes.ingest, {
    body: { positions: fixes.map((fix) => ({ ...fix, ts: toIso(fix.ts ?? Date.now()) })) },
  });

/** A marker's name starts with its vehicle's; it also has `data-lat`, `data-lon` and `data-state`. */
export const marker = (page: Page, name: string) =>
  page.locator(`.fleet-map-pin[aria-label^="${name}"]`).filter({ visible: true });

/** Found only once its scale shows: a tap before that would land on the whole world's map. */
export const drawingMap = (page: Page) =>
  page
    .getByRole('group', { name: 'Drawing map' })
    .filter({ has: page.locator('.leaflet-control-scale') });

export async function expectAt(pin: Locator, { lat, lon }: Fix, timeout?: number) {
  const place = async () => [
    Number(await pin.getAttribute('data-lat')),
    Number(await pin.getAttribute('data-lon')),
  ];
  await expect
    .poll(place, { timeout, intervals: [100] })
    .toEqual([expect.closeTo(lat, 4), expect.closeTo(lon, 4)]);
}

/** The fill of the marker's disc, which is the last circle drawn. */
export const markerColor = (pin: Locator) =>
  pin.locator('svg > circle').last().getAttribute('fill');
