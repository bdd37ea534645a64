// Builds what an MP4 track and a player need to know from a stream's parameter sets.
import { BitReader } from './bit-reader';
import { BitstreamError, nalKind, type NalKind, type VideoCodec } from './nal-units';
import {
  avcProfilesWithChroma,
  readAvcParameters,
  readHevcParameters,
  type SequenceParameters,
} from './sequence-parameters';

/** Shaped like WebCodecs' VideoDecoderConfig, which mediabunny takes. */
export interface DecoderConfig {
  /** Such as `avc1.64001f` or `hvc1.1.6.L93.90`. */
  codec: string;
  codedWidth: number;
  codedHeight: number;
  /** The body of the `avcC` or `hvcC` box (ISO/IEC 14496-15). */
  description: Buffer;
  parameterSets: Buffer[];
}

const MAX_SIDE = 16_384;
export const MAX_PARAMETER_SET_BYTES = 4096;

type Sets = (kind: NalKind) => Buffer[];

const withLengths = (units: Buffer[]) =>
  units.flatMap((unit) => [unit.length >> 8, unit.length & 0xff, ...unit]);

const formatBytes = (format: SequenceParameters) => [
  0xfc | format.chromaFormat,
  0xf8 | format.lumaBitsOver8,
  0xf8 | format.chromaBitsOver8,
];

function describeAvc(format: SequenceParameters, sets: Sets) {
  const hasChroma = avcProfilesWithChroma.includes(format.profileAndLevel.readUInt8(0));
  return {
    codec: `avc1.${format.profileAndLevel.toString('hex')}`,
    description: Buffer.from([
      ...[1, ...format.profileAndLevel, 0xff],
      ...[0xe0 | sets('sps').length, ...withLengths(sets('sps'))],
      ...[sets('pps').length, ...withLengths(sets('pps'))],
      ...(hasChroma ? [...formatBytes(format), 0] : []),
    ]),
  };
}

function hevcCodecString(bytes: Buffer): string {
  const first = bytes.readUInt8(0);
  const compatibility = [...bytes.readUInt32BE(1).toString(2).padStart(32, '0')].reverse().join('');
  const constraints = bytes.toString('hex', 5, 11).replace(/(00)+$/, '');
  return [
    'hvc1',
    `${['', 'A', 'B', 'C'][first >> 6]}${first & 0x1f}`,
    parseInt(compatibility, 2).toString(16).toUpperCase(),
    `${first & 0x20 ? 'H' : 'L'}${bytes.readUInt8(11)}`,
    ...(constraints.toUpperCase().match(/../g) ?? []),
  ].join('.');
}

function describeHevc(format: SequenceParameters, sets: Sets) {
  const arrays = (['vps', 'sps', 'pps'] as const).flatMap((kind, index) => [
    ...[0x80 | (32 + index), 0, sets(kind).length],
    ...withLengths(sets(kind)),
  ]);
  return {
    codec: hevcCodecString(format.profileAndLevel),
    description: Buffer.from([
      ...[1, ...format.profileAndLevel, 0xf0, 0, 0xfc, ...formatBytes(format)],
      // No stated frame rate or temporal layers, four-byte lengths, three arrays.
      ...[0, 0, 0x03, 3, ...arrays],
    ]),
  };
}

/** Null while a needed parameter set is missing from `units`; throws if one is malformed. */
export function decoderConfig(codec: VideoCodec, units: Buffer[]): DecoderConfig | null {
  const sets: Sets = (kind) => units.filter((unit) => nalKind(codec, unit) === kind);
  const [sps] = sets('sps');
  if (!sps || sets('pps').length === 0) return null;
  if (codec === 'hevc' && sets('vps').length === 0) return null;
  const format = (codec === 'avc' ? readAvcParameters : readHevcParameters)(new BitReader(sps));
  if ([format.width, format.height].some((side) => side < 1 || side > MAX_SIDE)) {
    throw new BitstreamError('The picture size is impossible');
  }
  return {
    ...(codec === 'avc' ? describeAvc(format, sets) : describeHevc(format, sets)),
    codedWidth: format.width,
    codedHeight: format.height,
    parameterSets: [...sets('vps'), ...sets('sps'), ...sets('pps')],
  };
}

export const codecOfConfig = ({ codec }: DecoderConfig): VideoCodec =>
  codec.startsWith('avc') ? 'avc' : 'hevc';
