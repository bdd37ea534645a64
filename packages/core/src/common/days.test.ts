import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayBounds, dayOf, HOUR } from './days';

test.each([
  ['2026-03-29', 'Europe/Berlin', 23],
  ['2026-10-25', 'Europe/Berlin', 25],
  ['2026-09-06', 'America/Santiago', 23],
  ['2026-04-05', 'Australia/Lord_Howe', 24.5],
])('%s in %s lasts %d hours', (day, zone, hours) => {
  const { from, to } = dayBounds(day, zone);
  expect((to - from) / HOUR).toBe(hours);
});

test('a day holds exactly the instants that fall on it', () => {
  const zones = fc.constantFrom(
    'UTC',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Asia/Kathmandu',
    'America/Havana',
    'Africa/Cairo',
  );
  const property = fc.property(fc.integer({ min: 1.6e12, max: 1.9e12 }), zones, (ms, zone) => {
    const day = dayOf(ms, zone);
    const { from, to } = dayBounds(day, zone);
    expect([from - 1, from, to - 1, to].map((at) => dayOf(at, zone) === day)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
