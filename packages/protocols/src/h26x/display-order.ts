// The order in which to show frames that have no timestamps. A B frame comes after a frame that is
// shown later, and only the picture order count in its header says where it belongs.
import { BitReader, unlessMalformed } from './bit-reader';
import { MAX_PARAMETER_SET_BYTES } from './decoder-config';
import { isSlice, nalKind, splitNalUnits, type VideoCodec } from './nal-units';
import { readAvcParameters, readHevcParameters } from './sequence-parameters';

/** More than a slice's header takes up to its order count. */
const HEADER_BYTES = 32;

interface Headers {
  slice: BitReader;
  sps: BitReader;
  pps: BitReader;
}

interface Picture {
  isB: boolean;
  /** Its order count, which wraps at 2 to the power of `orderBits`. */
  count: number;
  orderBits: number;
}

/** H.264 7.3.3. */
function readAvcPicture({ slice, sps }: Headers): Picture {
  const { frameNumberBits, isInterlaced, orderBits } = readAvcParameters(sps);
  const isIdr = (slice.bits(8) & 0x1f) === 5;
  slice.skipCodes(1);
  const isB = slice.unsigned() % 5 === 1;
  slice.skipCodes(1);
  slice.skip(frameNumberBits);
  if (isInterlaced && slice.flag()) slice.skip(1);
  if (isIdr) slice.skipCodes(1);
  return { isB, orderBits, count: slice.bits(orderBits) };
}

/** H.265 7.3.6.1, for a picture's first slice. */
function readHevcPicture({ slice, sps, pps }: Headers): Picture {
  const { orderBits } = readHevcParameters(sps);
  pps.skip(16);
  pps.skipCodes(2);
  pps.skip(1);
  const [outputFlagBits, extraBits] = [pps.bits(1), pps.bits(3)];
  const type = slice.bits(16) >> 9;
  slice.skip(type >= 16 ? 2 : 1);
  slice.skipCodes(1);
  slice.skip(extraBits);
  const isB = slice.unsigned() === 0;
  slice.skip(outputFlagBits);
  const isIdr = type === 19 || type === 20;
  return { isB, orderBits, count: isIdr ? 0 : slice.bits(orderBits) };
}

export class DisplayOrder {
  /** Frames change places only within a run: one that is no B frame, and the B frames after it. */
  private readonly frames: { run: number; count: number; place: number }[] = [];
  private readonly sets: { sps?: Buffer; pps?: Buffer } = {};

  constructor(private readonly codec: VideoCodec) {}

  /** Takes the next access unit. One whose headers cannot be read stays where it is. */
  add(accessUnit: Buffer): void {
    const picture = unlessMalformed(() => this.read(accessUnit));
    const before = this.frames.at(-1);
    const frame = { run: this.frames.length, count: picture?.count ?? 0, place: 0 };
    if (picture?.isB && before) {
      const wrap = 2 ** picture.orderBits;
      frame.run = before.run;
      frame.count += wrap * Math.round((before.count - frame.count) / wrap);
    }
    this.frames.push(frame);
  }

  /** For each frame as it was added, how many frames are shown before it. */
  places(): number[] {
    const shown = this.frames.toSorted((a, b) => a.run - b.run || a.count - b.count);
    for (const [place, frame] of shown.entries()) frame.place = place;
    return this.frames.map(({ place }) => place);
  }

  private read(accessUnit: Buffer): Picture | null {
    for (const unit of splitNalUnits(accessUnit)) {
      const kind = nalKind(this.codec, unit);
      if (kind === 'sps' || kind === 'pps')
        this.sets[kind] = unit.subarray(0, MAX_PARAMETER_SET_BYTES);
      const { sps, pps } = this.sets;
      if (!isSlice(kind) || !sps || !pps) continue;
      return (this.codec === 'avc' ? readAvcPicture : readHevcPicture)({
        slice: new BitReader(unit.subarray(0, HEADER_BYTES)),
        sps: new BitReader(sps),
        pps: new BitReader(pps),
      });
    }
    return null;
  }
}
