// What a stream says of its own speed, in the usability information of H.264 E.1.1 and H.265 E.2.1.
import { BitReader, unlessMalformed } from './bit-reader';
import { nalKind, splitNalUnits, type VideoCodec } from './nal-units';
import { readAvcParameters, readHevcParameters } from './sequence-parameters';

/** H.265 7.3.7. A set may be written as changes to the one before it. */
function skipReferenceSets(reader: BitReader): void {
  for (let set = 0, pictures = 0, sets = reader.unsigned(); set < sets; set++) {
    if (set > 0 && reader.flag()) {
      reader.skip(1);
      reader.skipCodes(1);
      let kept = 0;
      for (let left = pictures + 1; left > 0; left--) if (reader.flag() || reader.flag()) kept++;
      pictures = kept;
    } else {
      pictures = reader.unsigned() + reader.unsigned();
      for (let left = pictures; left > 0; left--) {
        reader.skipCodes(1);
        reader.skip(1);
      }
    }
  }
}

/** False if the parameter set has none, or keeps it behind H.265's rarely used scaling lists. */
function reachUsability(codec: VideoCodec, reader: BitReader): boolean {
  if (codec === 'avc') {
    readAvcParameters(reader);
    return reader.flag();
  }
  const { subLayers, orderBits } = readHevcParameters(reader);
  reader.skipCodes(3 * (reader.flag() ? subLayers + 1 : 1) + 6); // buffers and block sizes
  if (reader.flag() && reader.flag()) return false;
  reader.skip(2);
  if (reader.flag()) {
    reader.skip(8); // uncompressed blocks
    reader.skipCodes(2);
    reader.skip(1);
  }
  skipReferenceSets(reader);
  if (reader.flag()) reader.skip(reader.unsigned() * (orderBits + 1)); // long-term references
  reader.skip(2);
  return reader.flag();
}

function readFrameRate(codec: VideoCodec, reader: BitReader): number | null {
  if (!reachUsability(codec, reader)) return null;
  if (reader.flag() && reader.bits(8) === 255) reader.skip(32); // pixel shape
  if (reader.flag()) reader.skip(1); // overscan
  if (reader.flag()) {
    reader.skip(4); // signal type
    if (reader.flag()) reader.skip(24);
  }
  if (reader.flag()) reader.skipCodes(2); // chroma siting
  if (codec === 'hevc') {
    reader.skip(3);
    if (reader.flag()) reader.skipCodes(4); // display window
  }
  if (!reader.flag()) return null;
  // H.264 counts fields, two to a frame.
  const ticksPerFrame = reader.bits(32) * (codec === 'avc' ? 2 : 1);
  const ticksPerSecond = reader.bits(32);
  return ticksPerFrame > 0 && ticksPerSecond > 0 ? ticksPerSecond / ticksPerFrame : null;
}

/** Often wrong: prefer any timestamps to it. */
export function statedFrameRate(codec: VideoCodec, annexB: Buffer): number | null {
  const sps = splitNalUnits(annexB).find((unit) => nalKind(codec, unit) === 'sps');
  return sps ? unlessMalformed(() => readFrameRate(codec, new BitReader(sps))) : null;
}
