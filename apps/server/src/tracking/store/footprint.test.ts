// A footprint may let a trip through in vain, but never rules out one that was there.
import { displace, pointBetween, shapeBox } from '@fleet/core/tracking';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellsTouchedBy, footprintOf } from './footprint';

function mayPass(path, point) {
  const { level, cells } = footprintOf(path);
  const touched = cellsTouchedBy(shapeBox({ kind: 'circle', ...point, radiusM: 10 }))[level];
  return (BigInt(`0${cells}`) & BigInt(`0${touched}`)) > 0n;
}

test('every point along a path is in its footprint', () => {
  const origins = fc.constantFrom(
    { lat: 60, lon: 10 },
    { lat: -16.8, lon: 179.99 },
    { lat: 0, lon: 0 },
  );
  const offset = fc.integer({ min: -1000, max: 1000 });
  const corners = fc.array(fc.tuple(offset, offset), { minLength: 2, maxLength: 8 });
  fc.assert(
    fc.property(
      origins,
      fc.constantFrom(0.1, 3, 400),
      corners,
      fc.nat(100),
      (origin, scale, offsets, percent) => {
        const path = offsets.map(([east, north]) => displace(origin, east * scale, north * scale));
        expect(mayPass(path, pointBetween(path.at(-2), path.at(-1), percent / 100))).toBe(true);
      },
    ),
    { seed: 7, numRuns: 300 },
  );
});

test('a point inside the bend of a path is not', () => {
  const at = (east, north) => displace({ lat: 48, lon: 11 }, east, north);
  expect(mayPass([at(0, 0), at(5000, 0), at(5000, 5000)], at(2500, 2500))).toBe(false);
});
