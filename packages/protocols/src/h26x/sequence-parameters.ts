// Reads picture size and format from a sequence parameter set (H.264 7.3.2.1.1, H.265 7.3.2.2).
import type { BitReader } from './bit-reader';

export interface SequenceParameters {
  width: number;
  height: number;
  /** 0 monochrome, 1 4:2:0, 2 4:2:2, 3 4:4:4. */
  chromaFormat: number;
  lumaBitsOver8: number;
  chromaBitsOver8: number;
  /** Profile, constraints and level, in the bytes that a decoder configuration repeats. */
  profileAndLevel: Buffer;
  /** The width of the picture order count in a slice's header; 0 if slices carry none. */
  orderBits: number;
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

function readAvcOrderBits(reader: BitReader): number {
  const type = reader.unsigned();
  if (type === 0) return reader.unsigned() + 4;
  if (type === 1) {
    reader.skip(1);
    reader.skipCodes(2);
    reader.skipCodes(reader.unsigned());
  }
  return 0;
}

export function readAvcParameters(
  reader: BitReader,
): SequenceParameters & { frameNumberBits: number; isInterlaced: boolean } {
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
  const frameNumberBits = reader.unsigned() + 4;
  const orderBits = readAvcOrderBits(reader);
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
    orderBits,
    frameNumberBits,
    isInterlaced: fields === 2,
  };
}

export function readHevcParameters(reader: BitReader): SequenceParameters & { subLayers: number } {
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
    orderBits: reader.unsigned() + 4,
    subLayers,
  };
}
