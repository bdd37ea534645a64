// JT/T 808 framing, identity, times and split messages.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { chunkSizes, cut, fuzzOptions, fuzzTimeoutMs, hex, mangled } from '../testing';
import * as jt808 from '.';

const old = jt808.terminalOf('13912345678', 2013);
const recent = jt808.terminalOf('13912345678', 2019);
const heartbeat = { messageId: 2, sequence: 7, body: hex('') };
const readAll = (chunks: Buffer[], reader = new jt808.FrameReader()) =>
  chunks.flatMap((chunk) => [...reader.read(chunk)]);

const u16 = fc.nat(0xffff);
const anyFrame = fc
  .record({
    terminal: fc.constantFrom(old, recent),
    messageId: u16,
    sequence: u16,
    part: fc.option(fc.record({ count: u16, number: u16 }, { noNullPrototype: true }), {
      nil: undefined,
    }),
    bytes: fc.array(fc.oneof(fc.nat(255), fc.constantFrom(0x7d, 0x7e)), {
      maxLength: 1023,
      size: 'medium',
    }),
  })
  .map(({ terminal, bytes, ...rest }) => ({ ...terminal, ...rest, body: Buffer.from(bytes) }));

describe('frames', () => {
  test.each([
    [{ ...old, ...heartbeat }, '7e 0002 0000 013912345678 0007 35 7e'],
    [{ ...recent, ...heartbeat }, '7e 0002 4000 01 00000000013912345678 0007 74 7e'],
    [{ ...old, ...heartbeat, sequence: 0x7e }, '7e 0002 0000 013912345678 007d02 4c 7e'],
    [{ ...old, ...heartbeat, sequence: 0x4f }, '7e 0002 0000 013912345678 004f 7d01 7e'],
  ])('go both ways: %#', (frame, wire) => {
    expect(jt808.encodeFrame(frame)).toEqual(hex(wire));
    expect(readAll([hex(wire)])).toEqual([frame]);
  });

  test('come out the same wherever the stream is cut', () => {
    fc.assert(
      fc.property(fc.array(anyFrame), chunkSizes, (frames, sizes) => {
        expect(readAll(cut(Buffer.concat(frames.map(jt808.encodeFrame)), sizes))).toEqual(frames);
      }),
      { seed: 1 },
    );
  });

  test('the longest body, all escaped, still arrives', () => {
    const frame = {
      ...recent,
      ...heartbeat,
      part: { count: 2, number: 1 },
      body: Buffer.alloc(1023, 0x7e),
    };
    expect(readAll(cut(jt808.encodeFrame(frame), [7]))).toEqual([frame]);
  });

  test.each([
    ['a wrong checksum', hex('7e 0002 0000 013912345678 0007 36 7e')],
    ['a wrong length', hex('7e 0002 0001 013912345678 0007 34 7e')],
    ['a broken escape', hex('7e 0002 0000 013912345678 007d03 4d 7e')],
    ['encryption', hex('7e 0002 0400 013912345678 0007 31 7e')],
    ['no end', hex('7e 0002 0000 0139')],
    ['endless bytes', Buffer.concat([hex('7e'), Buffer.alloc(100_000, 1)])],
  ])('a frame with %s costs only itself', (_, bad) => {
    const reader = new jt808.FrameReader();
    const good = { ...old, ...heartbeat };
    expect(readAll(cut(Buffer.concat([bad, jt808.encodeFrame(good)]), [500]), reader)).toEqual([
      good,
    ]);
    expect(reader.damaged).toBe(1);
  });

  test('fuzz: whatever came before, the next frame arrives', { timeout: fuzzTimeoutMs }, () => {
    const good = jt808.encodeFrame({ ...old, ...heartbeat, sequence: 99 });
    const split = { ...recent, ...heartbeat, part: { count: 2, number: 1 }, body: hex('7e7d0102') };
    fc.assert(
      fc.property(mangled([good, jt808.encodeFrame(split)]), chunkSizes, (noise, sizes) =>
        jt808.encodeFrame(readAll(cut(Buffer.concat([noise, good]), sizes)).at(-1)!).equals(good),
      ),
      fuzzOptions,
    );
  });
});

test.each([
  ['013912345678', ['13912345678']],
  ['00000490154203237518', ['490154203237518']],
  [(49015420323751).toString(16), ['490154203237518', (49015420323751).toString(16)]],
  ['200000000000', ['200000000000', '351843720888328']],
  ['000000000000', ['0']],
])('the phone field %s stands for %j', (phone, serials) => {
  expect(jt808.serialsOf(phone)).toEqual(serials);
});

test('times are local to the device', () => {
  expect(jt808.readTime(hex('280229013005'), 0, 480)).toBe(Date.parse('2028-02-28T17:30:05Z'));
  expect(jt808.writeTime(Date.parse('2027-01-01T02:00:09Z'), -210)).toEqual(hex('261231223009'));
});

test.each(['000000000000', '270229000000', '271301000000', '270101240000', '2a0101000000', '2701'])(
  '%s is no time',
  (bytes) => expect(jt808.readTime(hex(bytes), 0, 0)).toBeNull(),
);

describe('split messages', () => {
  const partsOf = (body: Buffer, sequenceOf: (index: number) => number) =>
    jt808.splitBody(body).map((piece, index) => ({
      ...old,
      messageId: 0x0704,
      sequence: sequenceOf(index) & 0xffff,
      ...piece,
    }));
  const joined = (frames: jt808.Frame[], joiner = new jt808.PartJoiner()) =>
    frames
      .map((frame) => joiner.add(frame, 0))
      .flatMap((result) => (result?.complete ? [result.body] : []));
  const body = Buffer.from(Array.from({ length: 4000 }, (_, index) => index % 251));

  test('join in any order, across the wrap of the sequence', () => {
    const parts = partsOf(body, (index) => 0xfffe + index);
    fc.assert(
      fc.property(fc.shuffledSubarray(parts, { minLength: parts.length }), (shuffled) => {
        expect(joined([shuffled[0]!, ...shuffled]).map((whole) => whole.equals(body))).toEqual([
          true,
        ]);
      }),
      { seed: 1 },
    );
  });

  test.each([0, 2])('join when the sequence grows by %i a part', (step) => {
    expect(joined(partsOf(body, (index) => index * step))).toEqual([body]);
  });

  test('parts of two messages are never mixed', () => {
    const [first, second] = [partsOf(body, (index) => index), partsOf(body, (index) => 4 + index)];
    expect(joined([...first.slice(0, 2), ...second.slice(2)])).toEqual([]);
  });

  test('unfinished messages expire, and only a few are kept', () => {
    const parts = partsOf(body, (index) => index);
    const late = new jt808.PartJoiner();
    joined(parts.slice(0, 3), late);
    expect(late.add(parts[3]!, 600_000)?.complete).toBe(false);

    const others = Array.from({ length: 8 }, (_, index) => ({
      ...parts[0]!,
      sequence: 100 * (index + 1),
    }));
    expect(joined([...parts.slice(0, 3), ...others, parts[3]!])).toEqual([]);
  });
});
