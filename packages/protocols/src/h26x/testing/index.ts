// Frames with real parameter sets and made-up pictures, for tests that decode nothing.
import { hex } from '../../testing';
import { joinAnnexB, type VideoCodec, type VideoFrame } from '../nal-units';

/** From x264 (1080i25, High) and x265 (1080p, Main). */
export const parameterSets = {
  avc: ['67640028acd94078044fde0220000003002000000643e2c5b2c0', '68fba3cb3002c0'].map(hex),
  hevc: [
    '40010c01ffff016000000300900000030000030078959809',
    '420101016000000300900000030000030078a003c08010e596566924caf0168080000003008000000f04',
    '4401c172b46240',
  ].map(hex),
};

const sliceHeaders = {
  avc: { key: '6588', delta: '419a' },
  hevc: { key: '2601af', delta: '0201d0' },
};

interface FrameOptions {
  key?: boolean;
  codec?: VideoCodec;
  size?: number;
  /** Leaves the parameter sets out of a key frame. */
  bare?: boolean;
}

export function testFrame(timeMs: number, options: FrameOptions = {}): VideoFrame {
  const { key = false, codec = 'avc', size = 40, bare = false } = options;
  const picture = Buffer.alloc(size, `frame at ${timeMs};`);
  const slice = Buffer.concat([hex(sliceHeaders[codec][key ? 'key' : 'delta']), picture]);
  return {
    codec,
    timeMs,
    data: joinAnnexB([...(key && !bare ? parameterSets[codec] : []), slice]),
  };
}

/** `count` frames `stepMs` apart, with a key frame every `keyEvery`. */
export const testFrames = (
  count: number,
  {
    fromMs = 0,
    stepMs = 40,
    keyEvery = 25,
    ...options
  }: FrameOptions & { fromMs?: number; stepMs?: number; keyEvery?: number } = {},
) =>
  Array.from({ length: count }, (_, at) =>
    testFrame(fromMs + at * stepMs, { ...options, key: at % keyEvery === 0 }),
  );
