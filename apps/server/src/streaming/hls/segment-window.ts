// The segments that a stream currently lists, and those that players may still be fetching.
import { initSegment } from '@fleet/protocols/fmp4';
import type { DecoderConfig } from '@fleet/protocols/h26x';
import type { PackagedPart, PartSink } from './packager';
import type { Spool, Spooled } from './spool';
import { TARGET_DURATION_S, WINDOW_MS, WINDOW_SEGMENTS } from './timing';

export interface Part extends Omit<PackagedPart, 'bytes'> {
  number: number;
  bytes: Spooled;
}

export interface Segment {
  sequence: number;
  durationMs: number;
  /** None in a lead-in gap. */
  parts: Part[];
  /** Shared by all segments with the same picture format; null in a lead-in gap. */
  init: { number: number; bytes: Buffer; config: DecoderConfig } | null;
  /** The picture format changes here. */
  discontinuity: boolean;
}

/**
 * Players want a long playlist before they start. Leading gaps give them one at once, so that the
 * picture shows after the first parts instead of after the first segments.
 */
const GAP_MS = (3 * TARGET_DURATION_S * 1000) / WINDOW_SEGMENTS;
/** HLS keeps a segment available for its own length and the playlist's once it is unlisted. */
const UNLISTED_MS = WINDOW_MS + TARGET_DURATION_S * 1000;

const lengthOf = (segments: Segment[]) =>
  segments.reduce((sum, segment) => sum + segment.durationMs, 0);

export class SegmentWindow implements PartSink {
  /** Complete segments, oldest first. */
  readonly listed: Segment[];
  /** The segment being filled; it may have no parts yet. */
  open: Segment;
  nextPartNumber: number;
  discontinuitySequence: number;
  /** How much video has ever been added. */
  totalMs = 0;
  private readonly unlisted: Segment[] = [];
  private readonly partsByNumber = new Map<number, Part>();

  /** All numbering starts at `first`, so that it still rises when another server takes over. */
  constructor(
    first: number,
    private readonly spool: Spool,
  ) {
    const blank = (at: number, durationMs: number): Segment => ({
      sequence: first + at,
      durationMs,
      parts: [],
      init: null,
      discontinuity: false,
    });
    this.listed = Array.from({ length: WINDOW_SEGMENTS }, (_, at) => blank(at, GAP_MS));
    this.open = blank(WINDOW_SEGMENTS, 0);
    this.nextPartNumber = this.discontinuitySequence = first;
  }

  /** Every segment still on hand, oldest first. */
  get segments(): Segment[] {
    return [...this.unlisted, ...this.listed, this.open];
  }

  part(number: number): Part | undefined {
    return this.partsByNumber.get(number);
  }

  addPart(packaged: PackagedPart): void {
    const { open } = this;
    const { config } = packaged;
    if (open.init?.config !== config) {
      open.discontinuity = open.init !== null;
      open.init = { number: open.sequence, bytes: initSegment(config), config };
    }
    const part = {
      ...packaged,
      number: this.nextPartNumber++,
      bytes: this.spool.add(packaged.bytes),
    };
    this.partsByNumber.set(part.number, part);
    open.parts.push(part);
    open.durationMs += part.durationMs;
    this.totalMs += part.durationMs;
  }

  endSegment(): void {
    const { listed, unlisted, open } = this;
    listed.push(open);
    this.open = {
      ...open,
      sequence: open.sequence + 1,
      durationMs: 0,
      parts: [],
      discontinuity: false,
    };
    while (listed.length > WINDOW_SEGMENTS && isOverfull(listed, WINDOW_MS)) {
      const [oldest] = listed.splice(0, 1);
      if (oldest?.discontinuity) this.discontinuitySequence++;
      if (oldest) unlisted.push(oldest);
    }
    while (isOverfull(unlisted, UNLISTED_MS)) this.release(unlisted.splice(0, 1));
  }

  close(): void {
    this.release(this.segments);
  }

  private release(segments: Segment[]): void {
    for (const part of segments.flatMap(({ parts }) => parts)) {
      if (this.partsByNumber.delete(part.number)) part.bytes.release();
    }
  }
}

/** Only a camera that keeps changing format makes this many segments in so short a time. */
const MAX_SEGMENTS = 200;

const isOverfull = (segments: Segment[], ms: number) =>
  segments.length > MAX_SEGMENTS || lengthOf(segments.slice(1)) >= ms;
