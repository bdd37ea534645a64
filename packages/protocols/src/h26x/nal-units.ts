// NAL units: cutting them from an Annex B stream, telling their kinds apart, and joining them.
export type VideoCodec = 'avc' | 'hevc';

/** One picture as a device sends it, in decoding order. */
export interface VideoFrame {
  codec: VideoCodec;
  /** An Annex B access unit. */
  data: Buffer;
  /** When it is shown. The origin is arbitrary, so only differences mean anything. */
  timeMs: number;
  /** When it is decoded, where the transport says so. It differs only around B frames. */
  decodeMs?: number;
}

/** The bytes are not the video that they claim to be. */
export class BitstreamError extends Error {}

export type NalKind = 'vps' | 'sps' | 'pps' | 'keySlice' | 'slice' | 'sei' | 'delimiter' | 'other';

export const START_CODE = Buffer.from([0, 0, 1]);
const LONG_START_CODE = Buffer.from([0, 0, 0, 1]);

const avcKinds: Record<number, NalKind> = {
  1: 'slice',
  5: 'keySlice',
  6: 'sei',
  7: 'sps',
  8: 'pps',
  9: 'delimiter',
};
const hevcKinds: Record<number, NalKind> = {
  32: 'vps',
  33: 'sps',
  34: 'pps',
  35: 'delimiter',
  39: 'sei',
};

export function nalKind(codec: VideoCodec, unit: Buffer): NalKind {
  const header = unit[0] ?? 0;
  if (codec === 'avc') return avcKinds[header & 0x1f] ?? 'other';
  const type = (header >> 1) & 0x3f;
  if (type <= 9) return 'slice';
  if (type >= 16 && type <= 21) return 'keySlice';
  return hevcKinds[type] ?? 'other';
}

export const isSlice = (kind: NalKind) => kind === 'slice' || kind === 'keySlice';
export const isParameterSet = (kind: NalKind) => kind === 'vps' || kind === 'sps' || kind === 'pps';

/** Views into `bytes`, without start codes or padding. Bytes before the first code are skipped. */
export function splitNalUnits(bytes: Buffer): Buffer[] {
  const units: Buffer[] = [];
  for (let code = bytes.indexOf(START_CODE); code !== -1;) {
    const start = code + START_CODE.length;
    code = bytes.indexOf(START_CODE, start);
    let end = code === -1 ? bytes.length : code;
    while (end > start && bytes[end - 1] === 0) end--;
    if (end > start) units.push(bytes.subarray(start, end));
  }
  return units;
}

export const joinAnnexB = (units: Buffer[]) =>
  Buffer.concat(units.flatMap((unit) => [LONG_START_CODE, unit]));

/** The form of an MP4 sample: each unit after its four-byte length. */
export function joinLengthPrefixed(units: Buffer[]): Buffer {
  const sample = Buffer.allocUnsafe(units.reduce((size, unit) => size + 4 + unit.length, 0));
  let offset = 0;
  for (const unit of units) {
    offset = sample.writeUInt32BE(unit.length, offset);
    offset += unit.copy(sample, offset);
  }
  return sample;
}

export function splitLengthPrefixed(sample: Buffer): Buffer[] {
  const units: Buffer[] = [];
  for (let offset = 0; offset + 4 <= sample.length;) {
    const start = offset + 4;
    offset = start + sample.readUInt32BE(offset);
    units.push(sample.subarray(start, offset));
  }
  return units;
}

export const isKeyFrame = ({ codec, data }: Pick<VideoFrame, 'codec' | 'data'>) =>
  splitNalUnits(data).some((unit) => nalKind(codec, unit) === 'keySlice');
