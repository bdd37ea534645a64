// The transport stream reader against the writer. ffmpeg's own output is tried in the services tests.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testFrame, testFrames } from '../h26x/testing';
import { chunkSizes, cut, fuzzOptions, fuzzTimeoutMs, mangled } from '../testing';
import { TransportStreamError, TransportStreamReader, TransportStreamWriter } from '.';

function encode(frames) {
  const writer = new TransportStreamWriter();
  return Buffer.concat(frames.map((frame) => writer.write(frame)));
}

function decode(chunks: Buffer[]) {
  const reader = new TransportStreamReader();
  const copy = (frame) => ({ ...frame, data: Buffer.from(frame.data) });
  return [...chunks.flatMap((chunk) => Array.from(reader.push(chunk), copy)), ...reader.end()];
}

test('frames of any size and time come back the same, however the bytes are cut', () => {
  const frame = fc
    .tuple(fc.nat(95_000_000), fc.nat(200), fc.integer({ min: 1, max: 400 }), fc.boolean())
    .map(([decodeMs, delay, size, key]) => ({
      ...testFrame(decodeMs + delay, { size, key, codec: 'hevc' }),
      decodeMs,
    }));
  fc.assert(
    fc.property(fc.array(frame, { maxLength: 4 }), chunkSizes, (frames, sizes) => {
      expect(decode(cut(encode(frames), sizes))).toEqual(frames);
    }),
    { seed: 2, numRuns: 300 },
  );
});

test('what is not MPEG-TS, has no usable video or never ends a frame is refused by name', () => {
  expect(() => decode([Buffer.alloc(188, 'text')])).toThrow('not MPEG-TS');
  const bytes = encode(testFrames(1));
  const asMpeg2 = Buffer.from(bytes);
  asMpeg2[bytes.indexOf(Buffer.of(0x1b, 0xe1, 0x00))] = 0x02;
  expect(() => decode([asMpeg2])).toThrow('no H.264 or H.265');
  expect(() => decode([encode([testFrame(0, { size: 5e6 })])])).toThrow('too large');
});

test(
  'fuzz: mangled bytes give frames or a named error, and nothing else',
  { timeout: fuzzTimeoutMs },
  () => {
    fc.assert(
      fc.property(mangled([encode(testFrames(3, { size: 200 }))]), (bytes) => {
        try {
          return decode([bytes]).every(
            ({ data, timeMs }) => data.length < bytes.length && timeMs >= 0,
          );
        } catch (error) {
          return error instanceof TransportStreamError;
        }
      }),
      fuzzOptions,
    );
  },
);
