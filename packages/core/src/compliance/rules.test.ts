// Boundaries and properties of the compliance rules.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dayOf, daysBetween, shiftDay } from '../common';
import {
  addInterval,
  checkSubject,
  deadlineOf,
  describeRecurrence,
  forecastDay,
  intervalUnits,
  isPastLimit,
  makesUnfit,
  nextSchedule,
  presetSets,
  reminderStep,
  requirementForm,
  requirementProblems,
  stateOn,
  statusOn,
  titleKey,
} from '.';

const seeded = { seed: 5, numRuns: 300 };
const anyDay = fc.integer({ min: 0, max: 20_000 }).map((days) => shiftDay('2000-01-01', days));
const anyInterval = fc.record({
  count: fc.integer({ min: 1, max: 40 }),
  unit: fc.constantFrom(...intervalUnits),
});
const dated = (dueDate, rest = {}) =>
  deadlineOf({ dueDate, forecastOn: null, limitPassedOn: null, ...rest });

describe('state', () => {
  test.each([
    ['2027-03-30', '2027-04-30', 'open'],
    ['2027-03-31', '2027-04-30', 'due_soon'],
    ['2027-04-30', '2027-04-30', 'due_soon'],
    ['2027-05-01', '2027-04-30', 'overdue'],
    ['2028-01-30', '2028-03-01', 'open'],
    ['2027-01-30', '2027-03-01', 'due_soon'],
    ['2028-02-29', '2028-02-29', 'due_soon'],
    ['2028-02-29', '2028-02-28', 'overdue'],
    ['2028-01-01', '2027-12-31', 'overdue'],
  ])('on %s an item due %s is %s', (today, dueDate, state) => {
    expect(stateOn(today, dated(dueDate))).toBe(state);
  });

  test.each([
    ['Pacific/Auckland', '2027-06-30T12:00:00Z', '2027-05-30T12:00:00Z'],
    ['Asia/Kolkata', '2027-06-30T18:30:00Z', '2027-05-30T18:30:00Z'],
    ['America/Los_Angeles', '2027-07-01T07:00:00Z', '2027-05-31T07:00:00Z'],
  ])('in %s both boundaries fall at local midnight', (zone, lapses, warns) => {
    const at = (iso, ms) => stateOn(dayOf(Date.parse(iso) + ms, zone), dated('2027-06-30'));
    expect([at(warns, -1), at(warns, 0), at(lapses, -1), at(lapses, 0)]).toEqual([
      'open',
      'due_soon',
      'due_soon',
      'overdue',
    ]);
  });

  test('a forecast warns, but only a passed limit makes an item overdue', () => {
    const state = (usage) => stateOn('2027-06-10', dated('2028-01-01', usage));
    expect(state({ forecastOn: '2027-06-01' })).toBe('due_soon');
    expect(state({ limitPassedOn: '2027-06-10' })).toBe('overdue');
  });
});

describe('recurrence', () => {
  test.each([
    ['2027-01-31', 1, 'month', '2027-02-28'],
    ['2028-01-31', 1, 'month', '2028-02-29'],
    ['2027-08-31', 6, 'month', '2028-02-29'],
    ['2028-02-29', 12, 'month', '2029-02-28'],
    ['2028-02-29', 4, 'year', '2032-02-29'],
    ['2027-03-01', 365, 'day', '2028-02-29'],
    ['2027-12-20', 6, 'week', '2028-01-31'],
  ])('%s plus %i %s is %s', (day, count, unit, expected) => {
    expect(addInterval(day, { count, unit })).toBe(expected);
  });

  test('a series from the due date returns to the month end after February', () => {
    const rule = { renewal: 'due_date', every: { count: 1, unit: 'month' } };
    let schedule = { dueDate: '2027-12-31', anchorDay: null };
    const series = Array.from({ length: 4 }, () => {
      schedule = nextSchedule(rule, { ...schedule, completedOn: schedule.dueDate });
      return schedule.dueDate;
    });
    expect(series).toEqual(['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30']);
  });

  test('the next date always lies after the work', () => {
    const renewal = fc.constantFrom('completion', 'due_date');
    fc.assert(
      fc.property(
        anyDay,
        fc.integer({ min: -400, max: 400 }),
        anyInterval,
        renewal,
        (dueDate, late, every, renewal) => {
          const completedOn = shiftDay(dueDate, late);
          const next = nextSchedule({ renewal, every }, { dueDate, anchorDay: null, completedOn });
          expect(next.dueDate > completedOn).toBe(true);
          if (renewal === 'due_date' && every.unit === 'week') {
            expect(daysBetween(dueDate, next.dueDate) % (7 * every.count)).toBe(0);
          }
        },
      ),
      seeded,
    );
  });
});

describe('use', () => {
  const limits = { dueKm: 20_000, dueHours: 500 };
  const now = { odometerKm: 19_000, engineHours: 400 };

  test('the nearer limit sets the forecast, and a parked vehicle has none', () => {
    const forecast = (kmPerDay, hoursPerDay) =>
      forecastDay('2027-01-01', limits, now, { kmPerDay, hoursPerDay });
    expect([forecast(100, 1), forecast(100, 20), forecast(0, 0), forecast(1e-9, 0)]).toEqual([
      '2027-01-11',
      '2027-01-06',
      null,
      null,
    ]);
  });

  test('either limit is enough, once it is exceeded', () => {
    expect(isPastLimit(limits, { odometerKm: 20_000, engineHours: 500 })).toBe(false);
    expect(isPastLimit(limits, { ...now, engineHours: 500.1 })).toBe(true);
    expect(isPastLimit(limits, { ...now, odometerKm: 20_000.1 })).toBe(true);
  });
});

describe('reminders', () => {
  function daysReminded(due, warnDays) {
    const days = Array.from({ length: 400 }, (_, index) => 378 - index);
    const step = (left) => reminderStep(shiftDay(due, -left), due, warnDays);
    return days.filter((left) => step(left) > step(left + 1));
  }

  test('they come when the window opens, at 7 days, on the day, then weekly', () => {
    fc.assert(
      fc.property(anyDay, fc.integer({ min: 0, max: 365 }), (due, warnDays) => {
        const expected = [...new Set([warnDays, 7, 0, -7, -14, -21])].sort((a, b) => b - a);
        expect(daysReminded(due, warnDays)).toEqual(expected);
      }),
      { ...seeded, numRuns: 40 },
    );
  });
});

describe('presets and checks', () => {
  const all = Object.values(presetSets).flatMap((set) => set.rules);
  const us = presetSets.us.rules.map((rule) => ({ ...rule, id: rule.title, builtIn: false }));
  const statuses = (who, items = [], exemptFrom = []) =>
    Object.fromEntries(
      checkSubject(us, { who, items, exemptFrom }).map((check) => [
        check.title,
        statusOn('2027-06-01', check),
      ]),
    );

  test('every preset is a valid rule, and one title never means two rules', () => {
    for (const rule of all) expect(requirementProblems(requirementForm.parse(rule))).toEqual({});
    expect(new Set(all.map((rule) => titleKey(rule.title))).size).toBe(new Set(all).size);
    expect(describeRecurrence(presetSets.general.rules[2], 'mi')).toBe(
      'Every 12 months or 12,427 mi',
    );
  });

  test('a subject with no record is missing, for the rules that apply to it', () => {
    const vehicle = (type) => ({ id: 'v', subject: 'vehicle', type, group: null });
    expect(statuses(vehicle('car'))).toEqual({});
    expect(statuses(vehicle('bus'), [], ['Emergency exits'])).toEqual({
      'Periodic inspection': 'missing',
      'Emergency exits': 'exempt',
    });
  });

  test('only a once-only requirement rests on a finished item', () => {
    const done = (requirementId) => ({ requirementId, completedOn: '2020-01-01' });
    const driver = { id: 'd', subject: 'driver', type: null, group: null, hasConsent: false };
    expect(statuses(driver, [done('Road test'), done('Medical certificate')])).toMatchObject({
      'Road test': 'met',
      'Medical certificate': 'missing',
      'Monitoring consent': 'missing',
    });
  });

  test('a lapse or failure grounds a subject; a gap does not', () => {
    const unfit = ['failed', 'overdue', 'missing', 'due_soon'].map((s) => makesUnfit(s, true));
    expect(unfit).toEqual([true, true, false, false]);
    expect(makesUnfit('overdue', false)).toBe(false);
  });
});
