// The state rule and the geometry of places.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE, toIso } from '../common';
import {
  borderCrossings,
  displace,
  metersBetween,
  placeFinder,
  pointBetween,
  shapeContains,
  utilizationPct,
  vehicleState,
} from '.';

const NOW = Date.parse('2026-06-10T08:00:00Z');

test.each([
  [{ lat: null }, 'none'],
  [{ lastReportAt: toIso(NOW - 10 * MINUTE - 1), speedKmh: 80 }, 'offline'],
  [{ lastReportAt: toIso(NOW - 10 * MINUTE), speedKmh: 80 }, 'moving'],
  [{ speedKmh: 5.1, ignition: false }, 'moving'],
  [{ speedKmh: 5 }, 'idle'],
  [{ ignition: false }, 'stopped'],
])('%j is %s', (change, state) => {
  const latest = { lat: 1, speedKmh: 0, ignition: true, lastReportAt: toIso(NOW), ...change };
  expect(vehicleState(latest, NOW)).toBe(state);
});

test('utilization is a share of ten hours a day, capped at 100', () => {
  expect([utilizationPct(35, 7), utilizationPct(12, 1), utilizationPct(0, 0)]).toEqual([
    50, 100, 0,
  ]);
});

test('a degree of longitude at the equator is 111.2 km, across longitude 180 too', () => {
  expect(metersBetween({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
});

const polygon = (center, corners) => ({
  kind: 'polygon',
  points: corners.map(([east, north]) => displace(center, east, north)),
});
// prettier-ignore
const horseshoe = [[-300, -300], [300, -300], [300, 300], [100, 300], [100, -100], [-100, -100], [-100, 300], [-300, 300]];

test('a concave polygon on longitude 180 holds its arms and not its hollow', () => {
  const center = { lat: -16.8, lon: 180 };
  const holds = (east) => shapeContains(polygon(center, horseshoe), displace(center, east, 0));
  expect([-400, -200, 0, 200, 400].map(holds)).toEqual([false, true, false, true, false]);
});

test('the smallest of overlapping places names a point', () => {
  const center = { lat: 50, lon: 8 };
  const find = placeFinder([
    { name: 'Port', shape: { kind: 'circle', ...center, radiusM: 2000 } },
    { name: 'Gate', shape: { kind: 'circle', ...center, radiusM: 100 } },
  ]);
  const names = [0, 500, 2500].map((east) => find(displace(center, east, 0))?.name);
  expect(names).toEqual(['Gate', 'Port', undefined]);
});

test('a straight way is inside or outside all along between two crossings', () => {
  const offset = fc.integer({ min: -900, max: 900 }).map((meters) => meters + 0.37);
  const centers = fc.constantFrom({ lat: 60, lon: 10 }, { lat: -16.8, lon: 179.999 });
  fc.assert(
    fc.property(centers, fc.boolean(), offset, offset, offset, offset, (center, round, ...ends) => {
      const shape = round
        ? { kind: 'circle', ...center, radiusM: 400 }
        : polygon(center, horseshoe);
      const [from, to] = [displace(center, ends[0], ends[1]), displace(center, ends[2], ends[3])];
      const crossings = borderCrossings(shape, from, to);
      for (let share = 0.05; share < 1; share += 0.1) {
        if (crossings.some((crossing) => Math.abs(crossing - share) < 0.01)) continue;
        const flipped = crossings.filter((crossing) => crossing < share).length % 2 === 1;
        const inside = shapeContains(shape, pointBetween(from, to, share));
        expect(inside).toBe(shapeContains(shape, from) !== flipped);
      }
    }),
    { seed: 7, numRuns: 300 },
  );
});
