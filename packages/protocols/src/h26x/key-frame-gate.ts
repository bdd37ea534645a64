// Turns a device's frames into MP4 samples, letting through only those that a player can decode.
import { unlessMalformed } from './bit-reader';
import { decoderConfig, MAX_PARAMETER_SET_BYTES, type DecoderConfig } from './decoder-config';
import {
  isParameterSet,
  isSlice,
  joinLengthPrefixed,
  marksKeyFrame,
  nalKind,
  splitNalUnits,
  type NalKind,
  type VideoCodec,
  type VideoFrame,
} from './nal-units';

export interface VideoSample {
  key: boolean;
  /** Length-prefixed NAL units. The parameter sets are in `config` instead, as Apple requires. */
  data: Buffer;
  /** The same object for as long as the stream's parameter sets stay the same. */
  config: DecoderConfig;
}

const MAX_SETS_OF_A_KIND = 16;

export class KeyFrameGate {
  private codec: VideoCodec | null = null;
  /** The newest of each kind, since cameras need not repeat them with every key frame. */
  private readonly parameterSets = new Map<NalKind, Buffer[]>();
  private config: DecoderConfig | null = null;
  private open = false;

  /** Null for a frame before the first usable key frame, or one that holds no picture. */
  accept({ codec, data }: Pick<VideoFrame, 'codec' | 'data'>): VideoSample | null {
    if (codec !== this.codec) {
      this.codec = codec;
      this.parameterSets.clear();
      this.config = null;
    }
    const units = splitNalUnits(data).map((bytes) => ({ bytes, kind: nalKind(codec, bytes) }));
    const parameterSets = units.filter(({ kind }) => isParameterSet(kind));
    if (parameterSets.length > 0) this.remember(codec, parameterSets);

    const key = units.some(({ bytes }) => marksKeyFrame(codec, bytes));
    if (key && this.config) this.open = true;
    if (!this.open || !this.config || !units.some(({ kind }) => isSlice(kind))) return null;
    const picture = units.filter(({ kind }) => !isParameterSet(kind) && kind !== 'delimiter');
    return { key, config: this.config, data: joinLengthPrefixed(picture.map((u) => u.bytes)) };
  }

  /** After lost frames, nothing decodes until the next key frame. */
  waitForKeyFrame(): void {
    this.open = false;
  }

  private remember(codec: VideoCodec, units: { bytes: Buffer; kind: NalKind }[]): void {
    for (const kind of new Set(units.map((unit) => unit.kind))) {
      const copies = units
        .filter((unit) => unit.kind === kind && unit.bytes.length <= MAX_PARAMETER_SET_BYTES)
        .slice(0, MAX_SETS_OF_A_KIND)
        .map((unit) => Buffer.from(unit.bytes));
      this.parameterSets.set(kind, copies);
    }
    const config = unlessMalformed(() =>
      decoderConfig(codec, [...this.parameterSets.values()].flat()),
    );
    if (config && this.config?.description.equals(config.description)) return;
    this.config = config;
    this.open = false;
  }
}
