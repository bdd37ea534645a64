// Cuts a bare Annex B file, arriving in any chunks, into one access unit per picture.
import {
  BitstreamError,
  isSlice,
  nalKind,
  splitNalUnits,
  START_CODE,
  type VideoCodec,
} from './nal-units';

/** Several times a 4K key frame. */
export const MAX_FRAME_BYTES = 4 * 1024 * 1024;

/** A start code, the longer NAL header and the slice's first byte. */
const LOOKAHEAD = 6;

export class AccessUnitSplitter {
  private pending: Buffer = Buffer.alloc(0);
  private scanned = 0;
  private hasPicture = false;

  constructor(private readonly codec: VideoCodec) {}

  /** The access units that this chunk completes. */
  push(chunk: Buffer): Buffer[] {
    const complete: Buffer[] = [];
    let bytes = Buffer.concat([this.pending, chunk]);
    let code = bytes.indexOf(START_CODE, this.scanned);
    while (code !== -1 && code + LOOKAHEAD <= bytes.length) {
      const unit = bytes.subarray(code + START_CODE.length);
      if (this.hasPicture && this.opensPicture(unit)) {
        const cut = bytes[code - 1] === 0 ? code - 1 : code;
        complete.push(bytes.subarray(0, cut));
        bytes = bytes.subarray(cut);
        code -= cut;
        this.hasPicture = false;
      }
      this.hasPicture ||= isSlice(nalKind(this.codec, unit));
      code = bytes.indexOf(START_CODE, code + START_CODE.length);
    }
    if (bytes.length > MAX_FRAME_BYTES) throw new BitstreamError('A video frame is too large');
    this.pending = bytes;
    this.scanned = code === -1 ? Math.max(0, bytes.length - 2) : code;
    return complete;
  }

  /** The last access unit, if the input ended with a picture. */
  end(): Buffer[] {
    return this.hasPicture ? [this.pending] : [];
  }

  private opensPicture(unit: Buffer): boolean {
    const kind = nalKind(this.codec, unit);
    if (!isSlice(kind)) return kind !== 'other';
    // In both codecs, the first bit after the header is set on a picture's first slice.
    return unit.readUInt8(this.codec === 'avc' ? 1 : 2) >= 0x80;
  }
}

export function splitAccessUnits(codec: VideoCodec, bytes: Buffer): Buffer[] {
  const splitter = new AccessUnitSplitter(codec);
  return [...splitter.push(bytes), ...splitter.end()];
}

/** Tells the codec of a bare stream by its first sequence parameter set; null if it has none. */
export function detectCodec(bytes: Buffer): VideoCodec | null {
  for (const unit of splitNalUnits(bytes)) {
    if (unit[0] === 0x42 && unit[1] === 0x01) return 'hevc';
    if ([0x27, 0x47, 0x67].includes(unit[0] ?? 0)) return 'avc';
  }
  return null;
}
