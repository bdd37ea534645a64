// One JT/T 1078 playback connection: its frames become the clip that the channel was asked for.
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { SECOND } from '@fleet/core/common';
import { MAX_CLIP_BYTES } from '@fleet/core/video';
import type { VideoFrame } from '@fleet/protocols/h26x';
import {
  FrameAssembler,
  MediaFramingError,
  MediaPacketReader,
  possibleSources,
  SOURCE_BYTES,
} from '@fleet/protocols/jt1078';
import type { KnownDevice } from '@fleet/server/fleet';
import { ApiError } from '@fleet/server/platform';
import { askedSpan, type ClipRow } from '@fleet/server/video';
import type { GatewayFeatures } from '../features';
import type { DeviceConnection, Session } from '../tcp';
import { deviceOfPhone } from './sender';

const PROGRESS_EVERY_MS = SECOND;

interface Claim {
  device: KnownDevice;
  clip: ClipRow;
  channel: number;
  reader: MediaPacketReader;
  /** Settles once the clip is stored or refused, with the error if it is one to report. */
  stored: Promise<unknown>;
}

export class PlaybackSession implements Session {
  readonly #assembler = new FrameAssembler();
  readonly #frames = new PassThrough({ objectMode: true });
  #head: Buffer = Buffer.alloc(0);
  #claim: Claim | undefined;
  #bytes = 0;
  #lastFrameMs: number | undefined;
  #coveredMs = 0;
  #progressAt = 0;

  constructor(
    private readonly features: GatewayFeatures,
    private readonly connection: DeviceConnection,
  ) {
    // Whoever reads the frames gets the error.
    this.#frames.on('error', () => {});
  }

  async receive(chunk: Buffer): Promise<void> {
    if (this.#claim) return this.#read(this.#claim, chunk);
    this.#head = Buffer.concat([this.#head, chunk]);
    if (this.#head.length < SOURCE_BYTES) return;
    this.#claim = await this.#identify();
    if (!this.#claim) return this.connection.close();
    this.connection.identified();
    await this.#read(this.#claim, this.#head);
  }

  async closed(): Promise<void> {
    // Our own shutdown must not pass for the end of the footage; the device is asked again.
    const { stopping } = this.features.platform.lifecycle;
    if (stopping.aborted) this.#frames.destroy();
    else this.#frames.end();
    const error = await this.#claim?.stored;
    if (error && !(error instanceof ApiError) && !stopping.aborted) throw error;
  }

  async #identify(): Promise<Claim | undefined> {
    const { fleet, video } = this.features;
    for (const { sim, channel, simWidth } of possibleSources(this.#head)) {
      const device = await deviceOfPhone(fleet, sim);
      const clip = device && (await video.intake.claimPlayback(device, channel));
      if (!clip) continue;
      const stored = video.intake
        .playback(clip, this.#frames)
        .catch((error: Error) => {
          // It may have failed before it read a frame.
          this.#frames.destroy(error);
          return error;
        })
        .finally(() => this.connection.close());
      return { device, clip, channel, stored, reader: new MediaPacketReader(simWidth) };
    }
  }

  async #read(claim: Claim, chunk: Buffer): Promise<void> {
    if (!this.#frames.writable) return;
    const { from, to } = askedSpan(claim.clip);
    const askedMs = to - from;
    try {
      for (const packet of claim.reader.push(chunk)) {
        const frame = packet.channel === claim.channel && this.#assembler.push(packet);
        if (!frame) continue;
        this.#measure(frame);
        if (this.#coveredMs >= askedMs || this.#bytes > MAX_CLIP_BYTES)
          return void this.#frames.end();
        this.#frames.write(frame);
      }
    } catch (error) {
      if (!(error instanceof MediaFramingError)) throw error;
      this.features.fleet.devices.noteTrouble(claim.device, `Playback: ${error.message}`);
      return void this.#frames.end();
    }
    if (this.#frames.writableNeedDrain) await this.#drained();
    if (performance.now() < this.#progressAt) return;
    this.#progressAt = performance.now() + PROGRESS_EVERY_MS;
    await this.features.video.intake.noteProgress(
      claim.clip,
      Math.max(0.01, this.#coveredMs / askedMs),
    );
  }

  /** The timestamps' origin is arbitrary and can be reset, so only steps are added up. */
  #measure({ timeMs, data }: VideoFrame): void {
    const stepMs = timeMs - (this.#lastFrameMs ?? timeMs);
    if (stepMs > -SECOND) this.#coveredMs += stepMs;
    this.#lastFrameMs = timeMs;
    this.#bytes += data.length;
  }

  /** A failure destroys the stream with an error, which ends the wait too. */
  #drained = () => once(this.#frames, 'drain').catch(() => {});
}
