// Coverage against a byte-by-byte count.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { coverage } from './coverage';

const bytesOf = (offset: number, end: number) =>
  Array.from({ length: end - offset }, (_, index) => offset + index);

test('the pieces give every received byte once and in order, and the gaps give the rest', () => {
  const part = fc.record({ offset: fc.nat(40), length: fc.integer({ min: 1, max: 20 }) });
  fc.assert(
    fc.property(fc.array(part, { maxLength: 12 }), (parts) => {
      const received = new Set(parts.flatMap((p) => bytesOf(p.offset, p.offset + p.length)));
      const { gaps, pieces, missing } = coverage(parts, 60);
      const all = bytesOf(0, 60);
      expect(
        pieces.flatMap(({ part: p, skip }) => bytesOf(p.offset + skip, p.offset + p.length)),
      ).toEqual(all.filter((byte) => received.has(byte)));
      expect(gaps.flatMap((gap) => bytesOf(gap.offset, gap.offset + gap.length))).toEqual(
        all.filter((byte) => !received.has(byte)),
      );
      expect(missing).toBe(60 - received.size);
    }),
    { seed: 1 },
  );
});
