// Turns a device's frames into an MP4 file, timed by their own timestamps.
import { MINUTE, SECOND } from '@fleet/core/common';
import { MAX_FOOTAGE_MINUTES } from '@fleet/core/video';
import {
  joinLengthPrefixed,
  KeyFrameGate,
  splitNalUnits,
  type DecoderConfig,
  type VideoFrame,
} from '@fleet/protocols/h26x';
import { EncodedPacket } from 'mediabunny';
import { openMp4, type Mp4Writer } from './mp4-writer';
import { NotVideoError } from './not-video';

const USUAL_FRAME_MS = 40;

export class FrameRecorder {
  /** Milliseconds between the first frame given and the first that a player can decode. */
  skippedMs = 0;
  /** How much footage the file holds so far. */
  lengthMs = 0;
  bytes = 0;
  readonly #gate = new KeyFrameGate();
  #track: { writer: Mp4Writer; codec: string; config: DecoderConfig } | undefined;
  #firstGivenMs: number | undefined;
  #originMs = 0;
  #frameMs = USUAL_FRAME_MS;
  #latestMs = -1;
  #latestBeforeKeyMs = -1;

  constructor(readonly path: string) {}

  async add(frame: VideoFrame): Promise<void> {
    this.#firstGivenMs ??= frame.timeMs;
    const sample = this.#gate.accept(frame);
    if (!sample) return;
    const { config, key } = sample;
    if (!this.#track) {
      this.#originMs = frame.timeMs;
      this.skippedMs = Math.max(0, frame.timeMs - this.#firstGivenMs);
      const writer = await openMp4(this.path, frame.codec, config);
      this.#track = { writer, codec: frame.codec, config };
    }
    if (frame.codec !== this.#track.codec || (!key && this.#precedesStart(frame.timeMs))) return;
    // The file describes only the first picture format, so a later one must travel in its frames.
    const data =
      config === this.#track.config ? sample.data : joinLengthPrefixed(splitNalUnits(frame.data));
    const atS = this.#place(frame.timeMs, key) / SECOND;
    this.bytes += data.length;
    await this.#track.writer.add(
      new EncodedPacket(data, key ? 'key' : 'delta', atS, this.#frameMs / SECOND),
    );
  }

  async finish(): Promise<void> {
    if (!this.#track) throw new NotVideoError('The footage holds no key frame to start from');
    await this.#track.writer.finish();
  }

  async abandon(): Promise<void> {
    await this.#track?.writer.abandon();
  }

  /** Such B frames lean on a group that came before the first key frame, and cannot be decoded. */
  #precedesStart(timeMs: number): boolean {
    const earlyMs = this.#originMs - timeMs;
    return this.#latestMs === 0 && earlyMs > 0 && earlyMs < SECOND;
  }

  /** B frames step back within their group. Any other step back, or a leap, is a clock reset. */
  #place(timeMs: number, key: boolean): number {
    if (key) this.#latestBeforeKeyMs = this.#latestMs;
    let atMs = timeMs - this.#originMs;
    const leaps = atMs - this.#latestMs > MAX_FOOTAGE_MINUTES * MINUTE;
    if (leaps || atMs <= Math.max(this.#latestBeforeKeyMs, key ? -1 : 0)) {
      atMs = this.#latestMs + this.#frameMs;
      this.#originMs = timeMs - atMs;
    }
    if (atMs > this.#latestMs) {
      if (atMs > 0) this.#frameMs = Math.min(atMs - this.#latestMs, SECOND);
      this.#latestMs = atMs;
      this.lengthMs = atMs + this.#frameMs;
    }
    return atMs;
  }
}
