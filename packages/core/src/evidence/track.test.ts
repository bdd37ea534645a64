// Reading a track between its fixes.
import { expect, test } from 'vitest';
import { displace } from '../tracking';
import { joinTrack, trackAt } from './track';

const fix = (seconds: number, northM: number, speedKmh: number | null) => ({
  ts: seconds * 1000,
  ...displace({ lat: 50, lon: 8 }, 0, northM),
  speedKmh,
});

test('speed and place run evenly between two fixes', () => {
  const between = trackAt([fix(0, 0, 40), fix(10, 100, 20)], 2500);
  expect(between).toMatchObject({ speedKmh: 35, heading: 0 });
  expect(between?.lat).toBeCloseTo(fix(0, 25, 0).lat, 8);
});

test('nothing is invented outside the track or across a gap', () => {
  const track = [fix(0, 0, 40), fix(10, 100, 20), fix(200, 900, 30)];
  expect([-1, 50_000, 200_001].map((ts) => trackAt(track, ts))).toEqual([null, null, null]);
  expect(trackAt(track, 200_000)?.speedKmh).toBe(30);
});

test('joining sorts, keeps the last of equal times, and derives missing speeds', () => {
  const track = joinTrack([fix(10, 100, null), fix(0, 0, 1), fix(0, 0, 38)]);
  expect(track.map(({ ts, speedKmh }) => [ts, Math.round(speedKmh!)])).toEqual([
    [0, 38],
    [10_000, 36],
  ]);
});
