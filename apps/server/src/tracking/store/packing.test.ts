// Whatever is admitted comes back from its packing exactly.
import { fuzzOptions, fuzzTimeoutMs, mangled } from '@fleet/protocols/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { admit } from '../ingest/admit';
import { packReports, packTightly, unpackReports } from './packing';

const NOW = Date.parse('2026-06-10T08:00:00Z');
const within = (min, max) => fc.option(fc.double({ min, max, noNaN: true }));
const reports = fc.array(
  fc
    .record({
      ts: fc.integer({ min: 0, max: NOW }),
      lat: within(-90, 90),
      lon: within(-180, 180),
      speedKmh: within(-1, 700),
      heading: within(-1, 400),
      ignition: fc.option(fc.boolean()),
      device: fc.integer({ min: 0, max: 2 ** 31 - 1 }),
    })
    .map((report) => admit(report, report.device, NOW)),
  { minLength: 1, maxLength: 80, size: 'max' },
);

test('blocks unpack to the same reports, alone and laid end to end', () => {
  fc.assert(
    fc.property(reports, reports, (first, second) => {
      expect(unpackReports(packTightly(first))).toEqual(first);
      const joined = Buffer.concat([packTightly(first), packReports(second)]);
      expect(unpackReports(joined)).toEqual([...first, ...second]);
    }),
    { seed: 7, numRuns: 200 },
  );
});

test('a block that is cut short is an error, not a wrong position', () => {
  const block = packReports(fc.sample(reports, { seed: 7, numRuns: 1 })[0]);
  expect(() => unpackReports(block.subarray(0, -1))).toThrow('cut short');
});

test(
  'fuzz: damaged bytes give an error or few reports, and soon',
  { timeout: fuzzTimeoutMs },
  () => {
    const samples = fc.sample(reports, { seed: 7, numRuns: 6 });
    fc.assert(
      fc.property(mangled([...samples.map(packReports), ...samples.map(packTightly)]), (bytes) => {
        try {
          return unpackReports(bytes).length < 10_000;
        } catch (error) {
          return !(error instanceof RangeError || error instanceof TypeError);
        }
      }),
      fuzzOptions,
    );
  },
);
