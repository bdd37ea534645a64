// The app's own small rules: typed numbers, addresses, zones, clocks and contrast.
import { tzOffset } from '@date-fns/tz';
import { dayBounds } from '@fleet/core/common';
import zoneNames from '@vvo/tzdb/time-zones-names.json';
import * as fc from 'fast-check';
import { colors } from '@/constants';
import { clockTrouble } from './devices/health';
import { formatDuration, formatsFor } from './format';
import { readLongText, writeLongText } from './longText';
import { parseNumber } from './parseNumber';
import { entryPathOf, originOf } from './serverAddress';

const seeded = { seed: 1, numRuns: 200 };

test('numbers are read as people type them', () => {
  const typed = ['120,000', '120 000', '1,5', '0,125', '1.5', '1,234.5', '12 km', '1,2,3'];
  expect(typed.map(parseNumber)).toEqual([120_000, 120_000, 1.5, 0.125, 1.5, 1234.5, NaN, NaN]);
  fc.assert(
    fc.property(fc.nat(), (value) => parseNumber(value.toLocaleString('en-US')) === value),
    seeded,
  );
});

test('an address is HTTPS unless it says otherwise, and a link keeps only its in-app part', () => {
  const link = 'https://fleet.example.com:8443/invite?token=a1-b2';
  const typed = [
    ' Fleet.Example.com/ ',
    'http://localhost:8080',
    link,
    'name@example.com',
    'ftp://example.com',
    '',
  ];
  expect(typed.map(originOf)).toEqual([
    'https://fleet.example.com',
    'http://localhost:8080',
    'https://fleet.example.com:8443',
    null,
    null,
    null,
  ]);
  expect([link, 'https://fleet.example.com/users'].map(entryPathOf)).toEqual([
    '/invite?token=a1-b2',
    null,
  ]);
});

test("a time entered in the organization's zone reads back the same, across clock changes", () => {
  const zones = fc.constantFrom(
    'America/St_Johns',
    'Europe/Berlin',
    'Australia/Lord_Howe',
    'Pacific/Auckland',
  );
  const changes = fc.constantFrom(
    '2027-03-14',
    '2027-03-28',
    '2027-04-04',
    '2027-10-31',
    '2027-11-07',
  );
  fc.assert(
    fc.property(zones, changes, fc.integer({ min: -900, max: 900 }), (timeZone, day, minutes) => {
      const format = formatsFor({ timeZone, unit: 'km' });
      const wall = format.wallClock(Date.parse(day) + minutes * 60_000);
      expect(format.wallClock(format.instantAt(wall))).toBe(wall);
    }),
    seeded,
  );
});

test('every zone on offer has an offset, with the polyfills that a phone runs on', () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
  expect(zoneNames.filter((zone) => Number.isNaN(tzOffset(zone, new Date())))).toEqual([]);
  expect(dayBounds('2027-10-31', 'Europe/Berlin')).toEqual({
    from: Date.parse('2027-10-30T22:00Z'),
    to: Date.parse('2027-10-31T23:00Z'),
  });
});

test('figures follow the unit, and durations round without showing 60', () => {
  const format = formatsFor({ timeZone: 'Asia/Kolkata', unit: 'mi' });
  expect([
    format.distance(16.09344),
    format.speed(100),
    format.hhmm('2027-03-08T18:35:00Z'),
  ]).toEqual(['10 mi', '62 mph', '00:05']);
  expect([45_000, 59_800, 3_599_000, 7_500_000, 183_600_000].map(formatDuration)).toEqual([
    '45 s',
    '1 min',
    '1 h',
    '2 h 5 min',
    '2 d 3 h',
  ]);
});

test("a dashcam's skew names a zone only when a zone explains it", () => {
  const trouble = (clockSkewS, protocol = 'jt808') =>
    clockTrouble({ clockSkewS, protocol, utcOffsetMin: 480 });
  expect(trouble(-20)).toBeNull();
  expect(trouble(-9003).likelyOffsetMin).toBe(330);
  expect(trouble(-8103).likelyOffsetMin).toBe(345);
  expect(trouble(-600).likelyOffsetMin).toBeUndefined();
  expect(trouble(-3 * 86_400).likelyOffsetMin).toBeUndefined();
  expect(trouble(3600, 'teltonika')).toEqual({ text: expect.stringContaining('1 h ahead') });
});

test('every ink keeps a contrast of 4.5 on every surface, and on its own fill', () => {
  const luminance = (name) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
      const channel = parseInt(colors[name].slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
      return (
        sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
      );
    }, 0.05);
  const inks = ['text', 'muted', 'accent', 'good', 'warning', 'info', 'neutral', 'critical'];
  const faint = ['screen', 'bar', 'card', 'raised', 'pressed', 'onFill'].flatMap((ground) =>
    inks
      .filter((ink) => luminance(ink) / luminance(ground) < 4.5)
      .map((ink) => `${ink} on ${ground}`),
  );
  expect(faint).toEqual([]);
});

test("a large fleet's offline copy reads back whole, and a shorter one replaces it", async () => {
  const text = `x${'🚚車'.repeat(700_000)}`;
  await writeLongText('copy', text);
  expect((await readLongText('copy')) === text).toBe(true);
  await writeLongText('copy', 'short');
  expect(await readLongText('copy')).toBe('short');
});
