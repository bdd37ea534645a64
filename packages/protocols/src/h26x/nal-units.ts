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

/** Encoders put a 3 after two zeros so that the payload never looks like a start code. */
export const unescaped = (unit: Uint8Array) =>
  unit.filter((byte, at) => byte !== 3 || unit[at - 1] !== 0 || unit[at - 2] !== 0);

const RECOVERY_POINT = 6;

/** Whether an H.264 SEI unit says that its own picture decodes with none before it (D.1.8). */
function marksRecovery(sei: Uint8Array): boolean {
  let at = 1;
  const readNumber = () => {
    let sum = 0;
    for (; sei[at] === 0xff; at++) sum += 0xff;
    return sum + (sei[at++] ?? 0);
  };
  while (at < sei.length) {
    const [type, size] = [readNumber(), readNumber()];
    // A first bit of 1 is a wait of no frames.
    if (type === RECOVERY_POINT) return (sei[at] ?? 0) >= 0x80;
    at += size;
  }
  return false;
}

/** Some H.264 encoders send one IDR frame, and from then on I frames with a recovery point. */
export function marksKeyFrame(codec: VideoCodec, unit: Buffer): boolean {
  const kind = nalKind(codec, unit);
  return (
    kind === 'keySlice' || (codec === 'avc' && kind === 'sei' && marksRecovery(unescaped(unit)))
  );
}

export const isKeyFrame = ({ codec, data }: Pick<VideoFrame, 'codec' | 'data'>) =>
  splitNalUnits(data).some((unit) => marksKeyFrame(codec, unit));
