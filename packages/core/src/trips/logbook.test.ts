// The trip rules, on invented journeys.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE } from '../common';
import { Journey } from '../testing';
import { displace, metersBetween } from '../tracking';
import {
  believedRoute,
  daysIn,
  logReport,
  newLogbook,
  openSegments,
  periodsOf,
  takeFinishedTallies,
  talliesSoFar,
  thinRoute,
} from '.';

const START = Date.parse('2026-06-10T08:00:00Z');

function derive(reports, { zone = 'UTC', assignments = [], now = Infinity, pauses = [] } = {}) {
  let book = newLogbook();
  const context = { periodAt: periodsOf(daysIn(zone), assignments), closed: [] };
  const tallies = [];
  reports.forEach((report, index) => {
    logReport(book, report, context);
    if (!pauses.includes(index)) return;
    talliesSoFar(book);
    tallies.push(...takeFinishedTallies(book));
    book = JSON.parse(JSON.stringify(book));
  });
  tallies.push(...talliesSoFar(book));
  const segments = [...context.closed, ...openSegments(book, Math.min(now, book.ts + HOUR))];
  const total = (field) => tallies.reduce((sum, tally) => sum + tally[field], 0);
  return {
    segments,
    tallies,
    kinds: segments.map((segment) => segment.kind),
    trips: segments.filter((segment) => segment.kind === 'trip'),
    km: total('meters') / 1000,
    engineMin: total('engineMs') / MINUTE,
    drivingMin: total('drivingMs') / MINUTE,
  };
}
const minutesIn = (ts) => Math.round((ts - START) / MINUTE);
const spans = (segments) => segments.map(({ from, to }) => [minutesIn(from), minutesIn(to)]);

describe('a trip', () => {
  test('runs from the first movement to ignition off', () => {
    const day = derive(new Journey(START).idle(4).drive(10).idle(2).park(10).reports);
    expect(spans(day.trips)).toEqual([[4, 16]]);
    expect(day.km).toBeCloseTo(10, 1);
    expect(day.trips[0].idleMs / MINUTE).toBeCloseTo(2, 1);
    expect(day.engineMin).toBeCloseTo(16, 1);
    expect(day.drivingMin).toBeCloseTo(10, 1);
    expect(spans(day.segments.filter(({ kind }) => kind === 'idle'))).toEqual([[0, 4]]);
  });

  test('needs 200 m', () => {
    const after = (minutes) =>
      derive(new Journey(START).park(1).drive(minutes, 12).park(1).reports);
    expect(after(5 / 6)).toMatchObject({ trips: [], km: 0 });
    expect(after(7 / 6).trips).toHaveLength(1);
  });

  test.each([
    [4, [[0, 24]]],
    [
      6,
      [
        [0, 10],
        [16, 26],
      ],
    ],
  ])('with a halt of %i minutes is %j, whatever signals the device lacks', (halt, expected) => {
    const journey = new Journey(START).drive(10).idle(halt).drive(10);
    for (const lacking of [[], ['ignition'], ['speedKmh'], ['ignition', 'speedKmh', 'heading']]) {
      const day = derive(journey.without(...lacking));
      expect(spans(day.trips)).toEqual(expected);
      expect(day.km).toBeCloseTo(20, 0);
    }
  });

  test('under way is open, until ten minutes of silence end it at the last fix', () => {
    const { reports, ts } = new Journey(START).drive(10);
    expect(derive(reports, { now: ts + 9 * MINUTE }).trips).toMatchObject([{ lasts: true }]);
    expect(derive(reports, { now: ts + 11 * MINUTE }).segments).toMatchObject([
      { kind: 'trip', lasts: false, to: START + 10 * MINUTE },
      { kind: 'gap', lasts: true },
    ]);
  });

  test('bridges a short silence, and leaves a gap for a long one', () => {
    const across = (minutes) =>
      derive(new Journey(START).drive(5).silence(minutes, 8000).drive(5).reports);
    expect(across(8).kinds).toEqual(['trip', 'gap']);
    expect(across(8).km).toBeCloseTo(18, 1);
    expect(across(12).kinds).toEqual(['trip', 'gap', 'trip', 'gap']);
    expect(across(12).km).toBeCloseTo(10, 1);
  });

  test('that a tracker joins late leaves the night before it a stop', () => {
    const morning = (meters) => new Journey(START).drive(10).park(1).silence(600, meters);
    const day = derive(morning(1250).drive(10).park(1).reports);
    expect(day.kinds).toEqual(['trip', 'stop', 'gap', 'trip', 'stop']);
    expect(spans(day.segments.slice(1, 3))).toEqual([
      [10, 608],
      [608, 611],
    ]);
    for (const untracked of [morning(20_000).drive(10).park(1), morning(1250).park(10)]) {
      const gaps = derive(untracked.reports).segments.filter(({ kind }) => kind === 'gap');
      expect(spans(gaps)).toEqual([[11, 611]]);
    }
  });

  test('whose fixes end at speed is followed by a gap, unless the ignition then goes off', () => {
    const { reports } = new Journey(START).drive(10);
    const blind = (minutes, ignition) => ({
      ...reports[0],
      ...{ ts: START + minutes * MINUTE, lat: null, lon: null, ignition },
    });
    expect(derive(reports).kinds).toEqual(['trip', 'gap']);
    expect(derive([...reports, blind(18, true), blind(26, true)]).kinds).toEqual(['trip', 'gap']);
    expect(derive([...reports, blind(11, false)]).kinds).toEqual(['trip', 'stop']);
    expect(derive(new Journey(START).drive(10, 15).reports).kinds).toEqual(['trip', 'stop']);
    const tunnel = new Journey(START).drive(10).silence(30, 2000).drive(10).park(1);
    expect(derive(tunnel.reports).kinds).toEqual(['trip', 'gap', 'trip', 'stop']);
  });

  test.each([1, 30, 120, 300])('measures the same with a fix every %i s', (everyS) => {
    const day = derive(new Journey(START, { everyS }).park(10).drive(30).park(10).reports);
    expect(spans(day.trips)).toEqual([[10, 40]]);
    expect(day.km).toBeCloseTo(30, 1);
  });

  test.each([0, 0.5])('is measured on its route when speeds are %d of the truth', (factor) => {
    const { reports } = new Journey(START).drive(10);
    const day = derive(reports.map((fix) => ({ ...fix, speedKmh: fix.speedKmh * factor })));
    expect(day.km).toBeCloseTo(10, 1);
  });

  test('keeps its length when the speed reads 0 for part of the way', () => {
    const { reports } = new Journey(START).drive(30);
    for (const fix of reports) if (fix.ts > START + 25 * MINUTE) fix.speedKmh = 0;
    expect(derive(reports).km).toBeCloseTo(30, 1);
  });

  test('is measured by its speed when scattered fixes lengthen the route', () => {
    const { reports } = new Journey(START, { everyS: 1 }).drive(30, 20);
    const scattered = reports.map((fix, i) => ({ ...fix, ...displace(fix, 0, 20 * Math.sin(i)) }));
    expect(derive(scattered).km).toBeCloseTo(10, 1);
  });

  test('gains nothing from fixes that share a time', () => {
    const { reports } = new Journey(START, { everyS: 1 }).drive(40, 15);
    for (const fix of reports) if (fix.ts < START + 10 * MINUTE) fix.ts -= fix.ts % 2000;
    expect(derive(reports).km).toBeCloseTo(10, 1);
  });

  test.each([1, 10, 30])(
    'gets no wild top speed from a frozen or stray position, with no speeds every %i s',
    (everyS) => {
      const topSpeed = (spoil) => {
        const reports = new Journey(START, { everyS }).drive(20, 40).without('speedKmh');
        spoil(reports, 600 / everyS);
        return derive(reports).trips[0].maxSpeedKmh;
      };
      const freeze = (reports, at) => {
        for (const fix of reports.slice(at, at + 150 / everyS)) fix.lon = reports[at].lon;
      };
      const stray = (reports, at) => {
        for (const fix of reports.slice(at)) Object.assign(fix, displace(fix, 90 + 40 * everyS, 0));
      };
      expect(topSpeed(freeze)).toBeLessThanOrEqual(50);
      expect(topSpeed(stray)).toBeLessThanOrEqual(everyS === 1 ? 55 : 90);
    },
  );

  test('is the same when the ignition is sent only as it changes', () => {
    const { reports } = new Journey(START).idle(4).drive(10).idle(8).park(10).drive(5).park(1);
    const sparing = reports.map((report, index) =>
      report.ignition === reports[index - 1]?.ignition ? { ...report, ignition: null } : report,
    );
    expect(derive(sparing)).toEqual(derive(reports));
  });

  test('is found when only "off" was ever sent', () => {
    const { reports } = new Journey(START).park(1).drive(10);
    const day = derive(reports.map((report) => ({ ...report, ignition: report.ignition && null })));
    expect(day.km).toBeCloseTo(10, 1);
  });

  test('crosses the antimeridian the short way', () => {
    const day = derive(new Journey(START, { at: { lat: -16.8, lon: 179.96 } }).drive(10).reports);
    expect(day.trips).toHaveLength(1);
    expect(day.km).toBeCloseTo(10, 1);
    expect(day.trips[0].east - day.trips[0].west).toBeLessThan(0.1);
  });

  test('along the equator is as good as any', () => {
    const { reports } = new Journey(START, { at: { lat: 0, lon: 30 } }).drive(10);
    expect(derive(reports.map((fix) => ({ ...fix, lat: 0 }))).km).toBeCloseTo(10, 1);
  });
});

describe('bad fixes', () => {
  const wander = (reports, meters) =>
    reports.map((fix, i) => ({
      ...fix,
      ...displace(fix, meters * Math.sin(i * 1.7), meters * Math.cos(i * 0.9)),
      speedKmh: (i * 7) % 15,
    }));

  test('a parked vehicle gains nothing from drift or phantom speed', () => {
    const parked = new Journey(START).park(120);
    expect(derive(wander(parked.reports, 180))).toMatchObject({ kinds: ['stop'], km: 0 });
    expect(derive(wander(parked.without('ignition'), 40))).toMatchObject({ trips: [], km: 0 });
  });

  test('one stray fix makes no trip', () => {
    const reports = new Journey(START).park(20).without('ignition', 'speedKmh');
    Object.assign(reports[50], displace(reports[50], 600, 0));
    expect(derive(reports)).toMatchObject({ kinds: ['stop'], km: 0 });
  });

  test('a jump away and back adds nothing and is not drawn', () => {
    const reports = new Journey(START).drive(10).without('speedKmh');
    Object.assign(reports[20], displace(reports[20], 0, 25_000));
    for (const index of [30, 31, 32, 33, 34]) reports[index].lat = 0;
    expect(derive(reports).km).toBeCloseTo(10, 1);
    expect(believedRoute(reports).every(({ lat }) => Math.abs(lat - 48.2) < 0.001)).toBe(true);
  });

  test('a wrong first fix is outvoted, and the way from it is not driven', () => {
    const { reports } = new Journey(START).drive(10);
    reports[0].lon = -70;
    const day = derive(reports);
    expect(day.trips).toHaveLength(1);
    expect(day.km).toBeCloseTo(9.5, 1);
  });

  test('a night underground parts two trips, and stops the engine hours', () => {
    const day = derive(
      new Journey(START)
        .drive(10)
        .silence(9 * 60)
        .drive(10).reports,
    );
    expect(day.kinds).toEqual(['trip', 'stop', 'trip', 'gap']);
    expect(day.engineMin).toBeCloseTo(20, 1);
  });

  test('ignition off without a fix ends the trip', () => {
    const journey = new Journey(START).drive(10).park(1).drive(10);
    const reports = journey.reports.map((r) => (r.ignition ? r : { ...r, lat: null, lon: null }));
    expect(derive(reports).trips).toHaveLength(2);
  });
});

describe('totals', () => {
  const rows = ({ tallies }) =>
    tallies.map(({ day, driverId, meters }) => [day, driverId, Math.round(meters / 1000)]);

  test("split at the organization's midnight and at a change of driver", () => {
    const assignments = [{ driverId: 'ana', from: Date.parse('2026-06-10T22:10Z'), to: Infinity }];
    const { reports } = new Journey('2026-06-10T21:40Z').drive(60);
    expect(rows(derive(reports, { zone: 'Europe/Berlin', assignments }))).toEqual([
      ['2026-06-10', null, 20],
      ['2026-06-11', null, 10],
      ['2026-06-11', 'ana', 30],
    ]);
  });

  test('hold 25 hours on the day that clocks go back', () => {
    const { reports } = new Journey('2026-10-24T21:00Z', { everyS: 60 }).drive(27 * 60);
    expect(rows(derive(reports, { zone: 'Europe/Berlin' })).map((row) => row[2])).toEqual([
      60, 1500, 60,
    ]);
  });
});

const journeys = fc
  .record({
    everyS: fc.constantFrom(2, 10, 60, 200),
    legs: fc.array(
      fc.tuple(
        fc.constantFrom('drive', 'idle', 'park', 'silence'),
        fc.integer({ min: 1, max: 14 }),
        fc.integer({ min: 0, max: 130 }),
      ),
      { minLength: 1, maxLength: 12 },
    ),
    lacking: fc.subarray(['speedKmh', 'ignition']),
    faults: fc.array(fc.tuple(fc.nat(), fc.constantFrom(null, 0, 48.205, 49)), { maxLength: 20 }),
  })
  .map(({ everyS, legs, lacking, faults }) => {
    const journey = new Journey('2026-06-10T23:30Z', { everyS }).park(1);
    for (const [leg, minutes, size] of legs)
      journey[leg](minutes, size * (leg === 'drive' ? 1 : 20));
    const reports = journey.without(...lacking);
    for (const [index, lat] of faults) reports[index % reports.length].lat = lat;
    return reports;
  });
const seeded = { seed: 7, numRuns: 300 };

test('pausing and resuming anywhere changes nothing', () => {
  fc.assert(
    fc.property(journeys, fc.array(fc.nat()), (reports, picks) => {
      const pauses = picks.map((pick) => pick % reports.length);
      expect(derive(reports, { pauses })).toEqual(derive(reports));
    }),
    seeded,
  );
});

test('trips, stops and gaps follow one another, and the trips add up to the totals', () => {
  fc.assert(
    fc.property(journeys, (reports) => {
      const { segments, trips, km } = derive(reports);
      const line = segments.filter(({ kind }) => kind !== 'idle');
      line.forEach((segment, index) => {
        expect(segment.to).toBeGreaterThanOrEqual(segment.from);
        if (index > 0) expect(segment.from).toBe(line[index - 1].to);
      });
      expect(trips.reduce((sum, trip) => sum + trip.meters, 0) / 1000).toBeCloseTo(km, 1);
    }),
    seeded,
  );
});

test('a thinned route stays within its tolerance at every moment, and within its size', () => {
  fc.assert(
    fc.property(journeys, (reports) => {
      const route = believedRoute(reports);
      const thin = thinRoute(route, { meters: 10, kmh: 5 });
      for (const point of route) {
        const after = thin.find(({ ts }) => ts >= point.ts);
        const before = thin.findLast(({ ts }) => ts <= point.ts);
        const share = (point.ts - before.ts) / (after.ts - before.ts || 1);
        const at = (axis) => before[axis] + (after[axis] - before[axis]) * share;
        expect(metersBetween(point, { lat: at('lat'), lon: at('lon') })).toBeLessThan(10.5);
      }
    }),
    { ...seeded, numRuns: 40 },
  );
  const zigzag = new Journey(START, { everyS: 1 });
  for (let leg = 0; leg < 600; leg++) zigzag.drive(0.1, 50 + (leg % 40), leg % 2 ? 0 : 120);
  const thin = thinRoute(believedRoute(zigzag.reports), { meters: 3, kmh: 3 }, 200);
  expect(thin.length).toBeGreaterThan(100);
  expect(thin.length).toBeLessThanOrEqual(200);
});

test.each([10, 125, 300])('only a missed fix is a gap in a route with one every %i s', (everyS) => {
  const { reports } = new Journey(START, { everyS }).drive(30).silence(8, 8000).drive(30);
  const route = believedRoute(reports);
  const gaps = route.flatMap((end, i) => (end.afterGap ? (end.ts - route[i - 1].ts) / MINUTE : []));
  expect(gaps).toEqual([expect.closeTo(8)]);
});
