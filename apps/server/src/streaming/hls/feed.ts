// One camera's live video on the server that receives it: frames go in, and HLS comes out.
import type { VideoFrame } from '@fleet/protocols/h26x';
import { Packager } from './packager';
import { writePlaylist } from './playlist';
import { SegmentWindow } from './segment-window';
import { Spool } from './spool';
import { LONGEST_WAIT_MS } from './timing';

interface Waiter {
  isReady(): boolean;
  settle(ready: boolean): void;
}

export interface FeedOptions {
  spoolFolder: string;
  /** How long ago the camera was first asked. A feed that takes over numbers on from there. */
  ageMs: number;
  now(): number;
}

const MAX_WAITERS = 1000;
/** Less than any part or segment takes in practice. */
const MS_PER_NUMBER = 100;

export class Feed {
  readonly window: SegmentWindow;
  private readonly spool: Spool;
  private readonly packager: Packager;
  private readonly waiters = new Set<Waiter>();
  private playlists: { lowLatency?: Buffer; plain?: Buffer } = {};
  private publishedUpTo: number;
  private closed = false;

  constructor({ spoolFolder, ageMs, now }: FeedOptions) {
    this.spool = new Spool(spoolFolder);
    this.window = new SegmentWindow(Math.floor(ageMs / MS_PER_NUMBER), this.spool);
    this.packager = new Packager(this.window, ageMs, now);
    this.publishedUpTo = this.window.nextPartNumber;
  }

  /** Such as `avc1.64001f`; null until the first key frame. */
  get codec(): string | null {
    return this.packager.config?.codec ?? null;
  }

  get isBackedUp(): boolean {
    return this.spool.isBackedUp;
  }

  /** False if the frame was of no use. Its bytes are copied. */
  push(frame: VideoFrame): boolean {
    const taken = !this.closed && this.packager.push(frame);
    this.publish();
    return taken;
  }

  interrupt(): void {
    if (!this.closed) this.packager.interrupt();
    this.publish();
  }

  playlist(kind: 'lowLatency' | 'plain'): Buffer {
    return (this.playlists[kind] ??= Buffer.from(
      writePlaylist(this.window, kind === 'lowLatency'),
    ));
  }

  /** False if it did not come to pass in time, or the feed closed. */
  async until(isReady: () => boolean): Promise<boolean> {
    if (this.closed || isReady()) return !this.closed;
    if (this.waiters.size >= MAX_WAITERS) return false;
    return new Promise((resolve) => {
      const settle = (ready: boolean) => {
        clearTimeout(timer);
        this.waiters.delete(waiter);
        resolve(ready);
      };
      const timer = setTimeout(settle, LONGEST_WAIT_MS, false);
      const waiter = { isReady, settle };
      this.waiters.add(waiter);
    });
  }

  close(): void {
    this.closed = true;
    for (const waiter of this.waiters) waiter.settle(false);
    this.window.close();
  }

  private publish(): void {
    if (this.publishedUpTo === this.window.nextPartNumber) return;
    this.publishedUpTo = this.window.nextPartNumber;
    this.playlists = {};
    for (const waiter of this.waiters) if (waiter.isReady()) waiter.settle(true);
  }
}
