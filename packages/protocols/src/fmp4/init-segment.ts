// The header that a player loads before any fragment: the track, its size and its decoder set-up.
import { codecOfConfig, type DecoderConfig } from '../h26x';
import { box, TICKS_PER_MS, zeros } from './box';

const TIMESCALE = TICKS_PER_MS * 1000;
const ONE = 0x1_0000;
const IDENTITY = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x4000_0000];
const DPI_72 = 72 * ONE;
const UNDETERMINED_LANGUAGE = 0x55c4_0000;

function sampleEntry(config: DecoderConfig): Buffer {
  const avc = codecOfConfig(config) === 'avc';
  return box(
    avc ? 'avc1' : 'hvc1',
    ...[0, 1, zeros(16), config.codedWidth * ONE + config.codedHeight, DPI_72, DPI_72, 0],
    // One frame per sample, no compressor name, 24-bit color.
    ...[ONE, zeros(30), 0x0018_ffff],
    box(avc ? 'avcC' : 'hvcC', config.description),
  );
}

export function initSegment(config: DecoderConfig): Buffer {
  const size = [config.codedWidth * ONE, config.codedHeight * ONE];
  const samples = box(
    'stbl',
    box('stsd', 0, 1, sampleEntry(config)),
    ...[box('stts', 0, 0), box('stsc', 0, 0), box('stsz', 0, 0, 0), box('stco', 0, 0)],
  );
  const media = box(
    'mdia',
    box('mdhd', 0, 0, 0, TIMESCALE, 0, UNDETERMINED_LANGUAGE),
    box('hdlr', 0, 0, 'vide', zeros(12), 'Video\0'),
    box('minf', box('vmhd', 1, 0, 0), box('dinf', box('dref', 0, 1, box('url ', 1))), samples),
  );
  return Buffer.concat([
    box('ftyp', 'iso6', 0, 'iso6', 'mp41'),
    box(
      'moov',
      box('mvhd', 0, 0, 0, TIMESCALE, 0, ONE, 0x0100_0000, 0, 0, ...IDENTITY, zeros(24), 2),
      box('trak', box('tkhd', 3, 0, 0, 1, zeros(24), ...IDENTITY, ...size), media),
      box('mvex', box('trex', 0, 1, 1, 0, 0, 0)),
    ),
  ]);
}
