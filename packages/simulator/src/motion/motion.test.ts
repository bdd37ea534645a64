import { sketchSchema } from '@fleet/core/basemap';
import { DAY, HOUR } from '@fleet/core/common';
import { metersBetween } from '@fleet/core/tracking';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { townSites, townSketch } from '../town';
import { simulatedFleet, simulatedVehicle } from '.';

const START = Date.UTC(2027, 2, 8);
const anyVehicle = fc
  .tuple(fc.nat(500), fc.nat(1000))
  .map(([index, seed]) => simulatedVehicle(index, { seed }));
const anyTime = fc.integer({ min: START, max: START + 30 * DAY });
const holds = (check) => fc.assert(fc.property(anyVehicle, anyTime, check), { seed: 1 });

describe('simulated vehicles', () => {
  it('are in the same place for the same seed and time, whatever was asked before', () => {
    const [early, fresh] = [1, 2].map(() => simulatedVehicle(3, { seed: 9 }));
    const history = [...early.history(START, START + 3 * DAY)];
    expect(history.toReversed().map(({ ts }) => fresh.fixAt(ts))).toEqual(history.toReversed());
  });

  it('never jump, and stand only at a site with the engine off', () => {
    holds((vehicle, from) => {
      const fixes = [...vehicle.history(from, from + 3 * HOUR)];
      const hops = fixes.slice(1).map((fix, index) => metersBetween(fixes[index], fix));
      expect(Math.max(...hops)).toBeLessThan(300);
      const atSite = (fix) => townSites.some((site) => metersBetween(site, fix) < site.radiusM);
      expect(fixes.filter((fix) => !fix.ignition && !atSite(fix))).toEqual([]);
    });
  });

  it('report speeds that add up to the distance driven', () => {
    const fixes = [...simulatedVehicle(0, { seed: 1 }).history(START, START + DAY, 1)];
    const hops = fixes.slice(1).reduce((sum, fix, at) => sum + metersBetween(fixes[at], fix), 0);
    expect(hops).toBeGreaterThan(80_000);
    expect(fixes.reduce((sum, fix) => sum + fix.speedKmh / 3.6, 0) / hops).toBeCloseTo(1, 1);
  });

  it('keep a fleet of 25 on the move at every hour, and most of it when it is busy', () => {
    const moving = (fleet, ts) => fleet.filter((one) => one.fixAt(ts).speedKmh > 5).length;
    const fleet = simulatedFleet(25, { seed: 1 });
    for (let hour = 0; hour < 24; hour++) {
      const busyAt = START + hour * HOUR;
      expect(moving(fleet, busyAt)).toBeGreaterThan(0);
      expect(moving(simulatedFleet(25, { seed: 1, busyAt }), busyAt)).toBeGreaterThan(5);
    }
  });

  it('drive in a town that the server accepts as a sketch', () => {
    expect(sketchSchema.parse(townSketch()).features.length).toBeGreaterThan(8);
  });
});
