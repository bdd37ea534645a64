// The consent block, by example and against a moment-by-moment reading of the rule.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cameraBlockDuring, type DriverHistory } from './camera-block';

const history = (assignments: DriverHistory['assignments'], clearings: number[] = []) => ({
  assignments,
  clearings,
  hasConsent: (driverId: string, at: number) =>
    driverId === 'yes' ||
    (driverId === 'from50' && at >= 50) ||
    (driverId === 'until50' && at < 50),
});
const at = (moment: number) => ({ from: moment, to: moment });

test('a vehicle that never had a driver is not blocked, nor is footage from before its first', () => {
  expect(cameraBlockDuring(history([]), at(5))).toBeNull();
  expect(
    cameraBlockDuring(history([{ driverId: 'no', from: 10, to: Infinity }]), at(9)),
  ).toBeNull();
});

test('the block outlasts its driver until a consenting one is assigned', () => {
  const past = history([
    { driverId: 'no', from: 10, to: 20 },
    { driverId: 'yes', from: 30, to: 40 },
  ]);
  expect([10, 19, 20, 29, 30, 45].map((moment) => cameraBlockDuring(past, at(moment)))).toEqual([
    'no_consent',
    'no_consent',
    'after_unassignment',
    'after_unassignment',
    null,
    null,
  ]);
});

test('a clearing lifts the block from its own time on, and never for an assigned driver', () => {
  const past = history([{ driverId: 'no', from: 10, to: 20 }], [15, 25]);
  expect([16, 24, 25].map((moment) => cameraBlockDuring(past, at(moment)))).toEqual([
    'no_consent',
    'after_unassignment',
    null,
  ]);
});

test('a later consent does not open earlier footage', () => {
  const past = history([{ driverId: 'from50', from: 0, to: Infinity }]);
  expect(cameraBlockDuring(past, { from: 45, to: 55 })).toBe('no_consent');
  expect(cameraBlockDuring(past, { from: 50, to: 55 })).toBeNull();
});

test('a span is blocked exactly when one of its moments is', () => {
  const stint = fc.record({
    driverId: fc.constantFrom('yes', 'no', 'from50', 'until50'),
    gap: fc.nat(10),
    length: fc.integer({ min: 1, max: 20 }),
  });
  fc.assert(
    fc.property(
      fc.array(stint, { maxLength: 5 }),
      fc.array(fc.nat(120), { maxLength: 3 }),
      fc.nat(120),
      fc.nat(30),
      (stints, clearings, from, length) => {
        let cursor = 0;
        const assignments = stints.map(({ driverId, gap, length }) => ({
          driverId,
          from: (cursor += gap),
          to: (cursor += length),
        }));
        const past = history(assignments, clearings);
        let blocked = false;
        let anyBlocked = false;
        for (let moment = 0; moment <= from + length; moment++) {
          const driving = assignments.find((span) => span.from <= moment && moment < span.to);
          if (driving) blocked = !past.hasConsent(driving.driverId, moment);
          else if (clearings.includes(moment)) blocked = false;
          anyBlocked ||= blocked && moment >= from;
        }
        expect(cameraBlockDuring(past, { from, to: from + length }) !== null).toBe(anyBlocked);
      },
    ),
    { seed: 4, numRuns: 2000 },
  );
});
