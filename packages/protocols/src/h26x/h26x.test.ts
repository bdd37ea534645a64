// Parameter sets, access units and the key-frame gate.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chunkSizes, cut, fuzzOptions, fuzzTimeoutMs, hex, mangled } from '../testing';
import {
  AccessUnitSplitter,
  BitstreamError,
  decoderConfig,
  detectCodec,
  DisplayOrder,
  joinAnnexB,
  KeyFrameGate,
  MAX_FRAME_BYTES,
  splitAccessUnits,
  splitLengthPrefixed,
  splitNalUnits,
  statedFrameRate,
} from '.';
import { parameterSets, testFrame, testFrames } from './testing';

const codecs = ['avc', 'hevc'] as const;

test('an interlaced, cropped H.264 parameter set gives its size, codec string and frame rate', () => {
  const config = decoderConfig('avc', parameterSets.avc);
  expect(config).toMatchObject({ codec: 'avc1.640028', codedWidth: 1920, codedHeight: 1080 });
  expect(config.description.toString('hex')).toBe(
    `01640028ffe1001a${parameterSets.avc[0].toString('hex')}01000768fba3cb3002c0fdf8f800`,
  );
  expect(statedFrameRate('avc', joinAnnexB(parameterSets.avc))).toBe(25);
});

test('H.265 parameter sets give their size, codec string and the header that ffmpeg writes', () => {
  const config = decoderConfig('hevc', parameterSets.hevc);
  expect(config).toMatchObject({ codec: 'hvc1.1.6.L120.90', codedWidth: 1920, codedHeight: 1080 });
  expect(config.description.toString('hex', 0, 21)).toBe(
    '01016000000090000000000078f000fcfdf8f80000',
  );
  expect(decoderConfig('hevc', parameterSets.hevc.slice(1))).toBeNull();
  expect(statedFrameRate('hevc', joinAnnexB(parameterSets.hevc))).toBe(30);
});

test('NAL units are found after either start code, without padding', () => {
  const bytes = hex('ff 000001 0910 00000001 6701 0000 000001 000001 68');
  expect(splitNalUnits(bytes)).toEqual(['0910', '6701', '68'].map(hex));
});

test.each(codecs)('%s: a bare stream is cut into the same frames however it arrives', (codec) => {
  const frames = testFrames(7, { codec, keyEvery: 3 }).map(({ data }) => data);
  const bytes = Buffer.concat(frames);
  expect(detectCodec(bytes)).toBe(codec);
  fc.assert(
    fc.property(chunkSizes, (sizes) => {
      const splitter = new AccessUnitSplitter(codec);
      const units = cut(bytes, sizes).flatMap((chunk) => splitter.push(chunk));
      expect([...units, ...splitter.end()]).toEqual(frames);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test("a picture's later slices stay with its first", () => {
  const picture = joinAnnexB([hex('419a11'), hex('411a22')]);
  expect(splitAccessUnits('avc', Buffer.concat([picture, picture]))).toEqual([picture, picture]);
});

test('a frame that never ends is refused', () => {
  const splitter = new AccessUnitSplitter('avc');
  expect(() => splitter.push(Buffer.alloc(MAX_FRAME_BYTES + 1, 7))).toThrow(BitstreamError);
});

test.each(codecs)(
  'fault 16, %s: nothing passes before a key frame, and parameter sets are remembered',
  (codec) => {
    const gate = new KeyFrameGate();
    expect(gate.accept(testFrame(0, { codec }))).toBeNull();
    expect(gate.accept(testFrame(1, { codec, key: true, bare: true }))).toBeNull();
    expect(gate.accept({ codec, data: joinAnnexB(parameterSets[codec]) })).toBeNull();
    expect(gate.accept(testFrame(2, { codec }))).toBeNull();

    const bare = testFrame(3, { codec, key: true, bare: true });
    const first = gate.accept(bare);
    expect(first).toMatchObject({ key: true, config: { parameterSets: parameterSets[codec] } });
    expect(splitLengthPrefixed(first.data)).toEqual(splitNalUnits(bare.data));
    expect(gate.accept(testFrame(4, { codec })).key).toBe(false);
    const repeated = gate.accept(testFrame(3, { codec, key: true }));
    expect(repeated.config).toBe(first.config);
    expect(repeated.data).toEqual(first.data);
  },
);

test.each([
  ['a recovery point', '06 0601c4 80', true],
  [
    'a recovery point after other messages',
    `06 05ff01${'aa'.repeat(256)} 0103000003 01 0601c4 80`,
    true,
  ],
  ['a recovery that takes several frames', '06 06021510 80', undefined],
  ['a message of another kind', '06 05020601 80', undefined],
])('whether an H.264 frame with %s is a key frame', (_, sei, key) => {
  const data = joinAnnexB([...parameterSets.avc, hex(sei), hex('418884')]);
  expect(new KeyFrameGate().accept({ codec: 'avc', data })?.key).toBe(key);
});

test(
  'fuzz: mangled frames never throw, and never give an impossible picture size',
  { timeout: fuzzTimeoutMs },
  () => {
    const samples = codecs.map((codec) => testFrame(0, { codec, key: true }).data);
    fc.assert(
      fc.property(mangled(samples), (data) =>
        codecs.every((codec) => {
          statedFrameRate(codec, data);
          new DisplayOrder(codec).add(data);
          const size = splitAccessUnits(codec, data).reduce((sum, unit) => sum + unit.length, 0);
          const { codedWidth = 1, codedHeight = 1 } =
            new KeyFrameGate().accept({ codec, data })?.config ?? {};
          return (
            size <= data.length &&
            [codedWidth, codedHeight].every((side) => side >= 1 && side <= 16_384)
          );
        }),
      ),
      fuzzOptions,
    );
  },
);
