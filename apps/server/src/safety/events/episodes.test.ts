// Which stretches of fixes count as an overspeed episode.
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { overspeedEpisodes } from './episodes';

const fixAt = (seconds: number, speedKmh: number) => ({
  ts: seconds * 1000,
  lat: 1,
  lon: 1,
  speedKmh,
});

it('needs 30 s above the limit, and a long silence proves nothing', () => {
  const count = (...fixes: ReturnType<typeof fixAt>[]) => overspeedEpisodes(fixes, 90).length;
  expect(count(fixAt(0, 91), fixAt(29, 91))).toBe(0);
  expect(count(fixAt(0, 91), fixAt(15, 95), fixAt(30, 91))).toBe(1);
  expect(count(fixAt(0, 91), fixAt(15, 90), fixAt(30, 91))).toBe(0);
  expect(count(fixAt(0, 91), fixAt(600, 91))).toBe(0);
});

it('finds separate episodes that hold no slow fix', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 85, max: 120 }), { minLength: 40 }), (speeds) => {
      const fixes = speeds.map((speed, index) => fixAt(10 * index, speed));
      const episodes = overspeedEpisodes(fixes, 90);
      const runs =
        speeds
          .map((speed) => (speed > 90 ? 'x' : ' '))
          .join('')
          .match(/x{4,}/g) ?? [];
      expect(episodes.map(({ start, to }) => to - start.ts)).toEqual(
        runs.map((run) => (run.length - 1) * 10_000),
      );
    }),
    { seed: 1 },
  );
});
