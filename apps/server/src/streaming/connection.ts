// One connection over which a camera sends its video, whatever the protocol.
import { SECOND } from '@fleet/core/common';
import type { VideoFrame } from '@fleet/protocols/h26x';
import type { Feed } from './hls/feed';

/** What the gateway holds. */
export interface UplinkSink {
  push(frame: VideoFrame): void;
  /** The camera hung up, or sent something unusable, which `problem` tells its viewers. */
  close(problem?: string): void;
}

export interface ConnectionEvents {
  /** The first usable picture has arrived, or the first in a new format. */
  onPicture(): void;
  onClosed(problem?: string): void;
}

/** 32 Mbit/s on average, after an allowance for a backlog sent at once. */
const MAX_BYTES_PER_MS = 4000;
const BURST_BYTES = 128 * 1024 * 1024;
const SILENCE_LIMIT_MS = 8 * SECOND;

export class UplinkConnection implements UplinkSink {
  isClosed = false;
  hasPicture = false;
  private readonly openedAt = performance.now();
  private readonly silence = setTimeout(() => this.close(), SILENCE_LIMIT_MS);
  private bytes = 0;
  private codec: string | null = null;

  constructor(
    private readonly feed: Feed,
    private readonly events: ConnectionEvents,
  ) {}

  push(frame: VideoFrame): void {
    if (this.isClosed) return;
    this.silence.refresh();
    this.bytes += frame.data.length;
    if (this.bytes > BURST_BYTES + (performance.now() - this.openedAt) * MAX_BYTES_PER_MS) {
      return this.close('The camera sends more than 32 Mbit/s. Lower its bit rate.');
    }
    if (this.feed.isBackedUp) return this.close("The server's disk is full or too slow.");
    if (!this.feed.push(frame) || this.codec === this.feed.codec) return;
    this.codec = this.feed.codec;
    this.hasPicture = true;
    this.events.onPicture();
  }

  close(problem?: string): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearTimeout(this.silence);
    this.feed.interrupt();
    this.events.onClosed(problem);
  }
}
