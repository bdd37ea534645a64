// Reads picture size and format from a sequence parameter set (H.264 7.3.2.1.1, H.265 7.3.2.2).
import { BitReader } from './bit-reader';
import { BitstreamError, nalKind, splitNalUnits, type VideoCodec } from './nal-units';

export interface SequenceParameters {
  width: number;
  height: number;
  /** 0 monochrome, 1 4:2:0, 2 4:2:2, 3 4:4:4. */
  chromaFormat: number;
  lumaBitsOver8: number;
  chromaBitsOver8: number;
  /** Profile, constraints and level, in the bytes that a decoder configuration repeats. */
  profileAndLevel: Buffer;
}

export const avcProfilesWithChroma = [44, 83, 86, 100, 110, 118, 122, 128, 134, 135, 138, 139, 244];

const readBytes = (reader: BitReader, length: number) =>
  Buffer.from(Array.from({ length }, () => reader.bits(8)));

/** The margins to leave out, in pixels; they are counted in chroma samples. */
function readCrop(reader: BitReader, chromaFormat: number): { x: number; y: number } {
  if (!reader.flag()) return { x: 0, y: 0 };
  return {
    x: (reader.unsigned() + reader.unsigned()) * (chromaFormat === 1 || chromaFormat === 2 ? 2 : 1),
    y: (reader.unsigned() + reader.unsigned()) * (chromaFormat === 1 ? 2 : 1),
  };
}

function skipScalingLists(reader: BitReader, count: number): void {
  for (let list = 0; list < count; list++) {
    if (!reader.flag()) continue;
    for (let left = list < 6 ? 16 : 64, scale = 8; left > 0 && scale !== 0; left--) {
      scale = (scale + reader.signed() + 256) % 256;
    }
  }
}

function skipPictureOrder(reader: BitReader): void {
  const type = reader.unsigned();
  if (type === 0) reader.unsigned();
  if (type !== 1) return;
  reader.skip(1);
  reader.signed();
  reader.signed();
  for (let left = reader.unsigned(); left > 0; left--) reader.signed();
}

export function readAvcParameters(reader: BitReader): SequenceParameters {
  reader.skip(8);
  const profileAndLevel = readBytes(reader, 3);
  const format = { chromaFormat: 1, lumaBitsOver8: 0, chromaBitsOver8: 0 };
  reader.unsigned(); // id
  if (avcProfilesWithChroma.includes(profileAndLevel.readUInt8(0))) {
    format.chromaFormat = reader.unsigned();
    if (format.chromaFormat === 3) reader.skip(1);
    format.lumaBitsOver8 = reader.unsigned();
    format.chromaBitsOver8 = reader.unsigned();
    reader.skip(1);
    if (reader.flag()) skipScalingLists(reader, format.chromaFormat === 3 ? 12 : 8);
  }
  reader.unsigned(); // frame number width
  skipPictureOrder(reader);
  reader.unsigned(); // reference frames
  reader.skip(1);
  const width = (reader.unsigned() + 1) * 16;
  const fieldHeight = (reader.unsigned() + 1) * 16;
  const fields = reader.flag() ? 1 : 2;
  reader.skip(fields); // direct inference, after adaptive coding where interlaced
  const crop = readCrop(reader, format.chromaFormat);
  return {
    ...format,
    profileAndLevel,
    width: width - crop.x,
    height: (fieldHeight - crop.y) * fields,
  };
}

/** Reads on from where `readAvcParameters` stopped, through the usability information (E.1.1). */
function readAvcFrameRate(reader: BitReader): number | null {
  if (!reader.flag()) return null;
  if (reader.flag() && reader.bits(8) === 255) reader.skip(32); // pixel shape
  if (reader.flag()) reader.skip(1); // overscan
  if (reader.flag()) {
    reader.skip(4); // signal type
    if (reader.flag()) reader.skip(24);
  }
  if (reader.flag()) {
    reader.unsigned(); // chroma siting
    reader.unsigned();
  }
  if (!reader.flag()) return null;
  const ticksPerField = reader.bits(32);
  const ticksPerSecond = reader.bits(32);
  return ticksPerField > 0 && ticksPerSecond > 0 ? ticksPerSecond / (2 * ticksPerField) : null;
}

/** What an H.264 stream says of its own speed. Often wrong: prefer any timestamps to it. */
export function statedFrameRate(codec: VideoCodec, annexB: Buffer): number | null {
  const sps = splitNalUnits(annexB).find((unit) => nalKind(codec, unit) === 'sps');
  if (codec !== 'avc' || !sps) return null;
  const reader = new BitReader(sps);
  try {
    readAvcParameters(reader);
    return readAvcFrameRate(reader);
  } catch (error) {
    if (error instanceof BitstreamError) return null;
    throw error;
  }
}

export function readHevcParameters(reader: BitReader): SequenceParameters {
  reader.skip(20);
  const subLayers = reader.bits(3);
  reader.skip(1);
  const profileAndLevel = readBytes(reader, 12);
  let subLayerBits = subLayers > 0 ? 2 * (8 - subLayers) : 0;
  for (let layer = 0; layer < subLayers; layer++) {
    subLayerBits += (reader.flag() ? 88 : 0) + (reader.flag() ? 8 : 0);
  }
  reader.skip(subLayerBits);
  reader.unsigned(); // id
  const chromaFormat = reader.unsigned();
  if (chromaFormat === 3) reader.skip(1);
  const width = reader.unsigned();
  const height = reader.unsigned();
  const crop = readCrop(reader, chromaFormat);
  return {
    profileAndLevel,
    chromaFormat,
    width: width - crop.x,
    height: height - crop.y,
    lumaBitsOver8: reader.unsigned(),
    chromaBitsOver8: reader.unsigned(),
  };
}
