// Generators shared by the parsers' property and fuzz tests.
import fc from 'fast-check';

/** Inputs per fuzz test. Set FLEET_FUZZ_RUNS for a long run. */
export const fuzzOptions = { seed: 808, numRuns: Number(process.env.FLEET_FUZZ_RUNS ?? 2000) };
export const fuzzTimeoutMs = 60_000 + fuzzOptions.numRuns * 5;

export const hex = (text: string) => Buffer.from(text.replace(/\s/g, ''), 'hex');

export const chunkSizes = fc.array(fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 300 })), {
  minLength: 1,
  maxLength: 8,
});

/** Cuts bytes as TCP might, using `sizes` in turn. */
export function cut(bytes: Buffer, sizes: number[]): Buffer[] {
  const chunks: Buffer[] = [];
  for (let at = 0; at < bytes.length; at += chunks.at(-1)!.length) {
    chunks.push(bytes.subarray(at, at + sizes[chunks.length % sizes.length]!));
  }
  return chunks;
}

const edit = fc.record({
  at: fc.nat(),
  remove: fc.oneof(fc.nat(2), fc.nat(2), fc.nat(2000)),
  insert: fc.array(fc.oneof(fc.nat(255), fc.constantFrom(0, 1, 0x7d, 0x7e, 0xff)), {
    maxLength: 4,
  }),
  inPlace: fc.boolean(),
});

/** Random bytes, or one of the samples with bytes changed, added and removed. */
export const mangled = (samples: Buffer[]) =>
  fc.oneof(
    {
      weight: 1,
      arbitrary: fc.uint8Array({ maxLength: 120, size: 'max' }).map((bytes) => Buffer.from(bytes)),
    },
    {
      weight: 7,
      arbitrary: fc
        .tuple(fc.constantFrom(...samples), fc.array(edit, { minLength: 1, maxLength: 4 }))
        .map(([sample, edits]) =>
          edits.reduce((bytes, { at, remove, insert, inPlace }) => {
            const from = at % (bytes.length + 1);
            const rest = bytes.subarray(from + (inPlace ? insert.length : remove));
            return Buffer.concat([bytes.subarray(0, from), Buffer.from(insert), rest]);
          }, sample),
        ),
    },
  );
