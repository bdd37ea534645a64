// Media packets: exact bytes, any cutting by TCP, lost parts and hostile input.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testFrame, testFrames } from '../h26x/testing';
import { chunkSizes, cut, fuzzOptions, fuzzTimeoutMs, hex, mangled } from '../testing';
import {
  FrameAssembler,
  MediaFramingError,
  MediaPacketReader,
  MediaPacketWriter,
  possibleSources,
  simWidths,
  UnsupportedCodecError,
  type SimWidth,
} from '.';

const source = { sim: '013912345678', channel: 2 };
const audio = hex('30316364 81 86 0001 013912345678 02 30 0000000000000fa0 0004 30316364');
const passThrough = hex('30316364 81 5b 0002 013912345678 02 40 0002 abcd');

function decode(chunks: Buffer[], width: SimWidth = 6) {
  const [reader, assembler] = [new MediaPacketReader(width), new FrameAssembler()];
  return chunks
    .flatMap((chunk) => [...reader.push(chunk)])
    .flatMap((packet) => assembler.push(packet) ?? []);
}
const onChannel = (frames, channel = source.channel) =>
  frames.map((frame) => ({ ...frame, channel }));

test('a frame is written and read as the standard lays it out', () => {
  const frame = { codec: 'avc', timeMs: 4000, data: hex('00000001 419a') } as const;
  const bytes = hex(
    '30316364 81 e2 0000 013912345678 02 10 0000000000000fa0 0000 0000 0006 00000001419a',
  );
  expect(new MediaPacketWriter(source).write(frame)).toEqual(bytes);
  expect(decode([bytes])).toEqual(onChannel([frame]));
});

test.each(simWidths)(
  'fault 15: with a %i-byte SIM, frames are the same however TCP cuts them',
  (width) => {
    const frames = [
      ...testFrames(2, { size: 2000 }),
      ...testFrames(2, { codec: 'hevc', fromMs: 1.8e12 }),
    ];
    const writer = new MediaPacketWriter(source, width);
    const bytes = Buffer.concat(frames.map((frame) => writer.write(frame)));
    expect(possibleSources(bytes)).toContainEqual({
      ...source,
      sim: source.sim.padStart(2 * width, '0'),
      simWidth: width,
    });
    expect(decode(cut(bytes, [1]), width)).toEqual(onChannel(frames));
    fc.assert(
      fc.property(chunkSizes, (sizes) => {
        const decoded = decode(cut(bytes, sizes), width);
        return (
          decoded.length === frames.length &&
          decoded.every(({ data }, at) => data.equals(frames[at].data))
        );
      }),
      { seed: 15, numRuns: 100 },
    );
  },
);

test("fault 18: audio and pass-through data between a frame's parts are dropped", () => {
  const frame = testFrame(0, { size: 1500 });
  const bytes = new MediaPacketWriter(source).write(frame);
  expect(decode([bytes.subarray(0, 980), audio, passThrough, bytes.subarray(980)])).toEqual(
    onChannel([frame]),
  );
});

test('channels are joined apart, and a frame without its first or last part is dropped', () => {
  const frame = testFrame(0, { size: 1500 });
  const [one, two] = [1, 2].map((channel) =>
    cut(new MediaPacketWriter({ ...source, channel }).write(frame), [980]),
  );
  expect(decode([one[0], two[0], one[1], two[1]]).map(({ channel }) => channel)).toEqual([1, 2]);
  expect(decode([two[1], two[0], two[0], two[1]])).toEqual(onChannel([frame]));
});

test('other codecs, other protocols and endless frames are refused', () => {
  const [first, middle] = cut(
    new MediaPacketWriter(source).write(testFrame(0, { size: 3000 })),
    [980],
  );
  expect(() => decode([Buffer.from(first).fill(101, 5, 6)])).toThrow(UnsupportedCodecError);
  expect(() => decode([Buffer.from('GET / HTTP/1.1\r\nHost: x\r\n')])).toThrow(MediaFramingError);
  expect(() => decode([first, ...Array(5000).fill(middle)])).toThrow('too large');
});

test(
  'fuzz: mangled bytes give frames or a framing error, and nothing else',
  { timeout: fuzzTimeoutMs },
  () => {
    const writer = new MediaPacketWriter(source);
    const sample = Buffer.concat([
      audio,
      ...testFrames(3).map((frame) => writer.write(frame)),
      passThrough,
    ]);
    fc.assert(
      fc.property(mangled([sample]), fc.constantFrom(...simWidths), (bytes, width) => {
        try {
          return decode([bytes], width).every(
            ({ data, timeMs }) => data.length < bytes.length && Number.isSafeInteger(timeMs),
          );
        } catch (error) {
          return error instanceof MediaFramingError;
        }
      }),
      fuzzOptions,
    );
  },
);
