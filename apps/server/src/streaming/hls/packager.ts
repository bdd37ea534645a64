// Groups a camera's frames into HLS parts and segments, without touching the pictures.
import { writeFragment, type FragmentSample } from '@fleet/protocols/fmp4';
import { KeyFrameGate, type DecoderConfig, type VideoFrame } from '@fleet/protocols/h26x';
import { FrameClock } from './frame-clock';
import { LONGEST_SEGMENT_MS, PART_MS, SHORTEST_PART_MS, SHORTEST_SEGMENT_MS } from './timing';

export interface PackagedPart {
  bytes: Buffer;
  config: DecoderConfig;
  /** As the playlist lists it; within one frame of the media's own. */
  durationMs: number;
  startsOnKeyFrame: boolean;
  /** Where it starts on the timeline, and what to add to that for epoch milliseconds. */
  startMs: number;
  epochOffset: number;
}

export interface PartSink {
  addPart(part: PackagedPart): void;
  endSegment(): void;
}

/** Stops a camera whose clock stands still from filling memory with one part. */
const MAX_PART_BYTES = 4 * 1024 * 1024;

export class Packager {
  /** Of the newest frame. */
  config: DecoderConfig | null = null;
  private readonly gate = new KeyFrameGate();
  private readonly clock: FrameClock;
  private pending: FragmentSample[] = [];
  private pendingBytes = 0;
  private fragments = 0;
  /** How far the listed durations reach. What a part cannot list carries over to the next. */
  private listedMs: number;
  private segmentStartMs: number;

  constructor(
    private readonly sink: PartSink,
    startMs: number,
    now: () => number,
  ) {
    this.clock = new FrameClock(startMs, now);
    this.listedMs = this.segmentStartMs = startMs;
  }

  /** False if the frame was dropped, as all are before the first key frame. */
  push(frame: VideoFrame): boolean {
    const sample = this.gate.accept(frame);
    if (!sample) return false;
    const { decodeMs, timeMs } = this.clock.place(frame);
    const segmentIsDue = sample.key && decodeMs - this.segmentStartMs >= SHORTEST_SEGMENT_MS;
    const overflows = this.pendingBytes > MAX_PART_BYTES;
    this.cutParts(decodeMs, segmentIsDue || overflows || sample.config !== this.config);
    this.config = sample.config;
    this.pending.push({ key: sample.key, data: sample.data, decodeMs, timeMs });
    this.pendingBytes += sample.data.length;
    return true;
  }

  /** The uplink has dropped: publishes what is left, and lets the next one start afresh. */
  interrupt(): void {
    if (this.pending.length > 0) this.cutParts(this.clock.nextMs, true);
    this.gate.waitForKeyFrame();
    this.clock.restart();
  }

  private cutParts(untilMs: number, endsSegment: boolean): void {
    const { config } = this;
    if (!config || this.pending.length === 0) return;
    if (!endsSegment && untilMs - this.listedMs < SHORTEST_PART_MS) return;
    // A frame that outlasts its part is followed by empty parts, since none may exceed the target.
    do this.publish(config, untilMs);
    while (untilMs - this.listedMs >= PART_MS);
    if (endsSegment) this.endSegment();
  }

  private publish(config: DecoderConfig, untilMs: number): void {
    const durationMs = Math.min(untilMs - this.listedMs, PART_MS);
    // Cutting off a key frame is the last resort that keeps the playlist valid.
    if (this.listedMs + durationMs - this.segmentStartMs > LONGEST_SEGMENT_MS) this.endSegment();
    this.sink.addPart({
      bytes: writeFragment(++this.fragments, this.pending, untilMs),
      config,
      durationMs,
      startsOnKeyFrame: this.pending[0]?.key ?? false,
      startMs: this.listedMs,
      epochOffset: this.clock.epochOffset,
    });
    this.listedMs += durationMs;
    this.pending = [];
    this.pendingBytes = 0;
  }

  private endSegment(): void {
    this.segmentStartMs = this.listedMs;
    this.sink.endSegment();
  }
}
