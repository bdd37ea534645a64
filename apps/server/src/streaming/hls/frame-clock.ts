// Puts frames on one timeline that only runs forward, whatever the camera's own clock does.
import type { VideoFrame } from '@fleet/protocols/h26x';
import { LONGEST_STEP_MS, StuckClockRepair, USUAL_STEP_MS } from './stuck-clock';

export class FrameClock {
  /** Added to the camera's times; null until a frame ties the two together. */
  private offset: number | null = null;
  private repair = new StuckClockRepair();
  private stepMs = USUAL_STEP_MS;
  private lastMs: number;
  /** Added to a time on the timeline, it gives epoch milliseconds. */
  epochOffset = -Infinity;

  constructor(
    startMs: number,
    private readonly now: () => number,
  ) {
    this.lastMs = startMs - this.stepMs;
  }

  /** When the next frame is due, going by the last two. */
  get nextMs(): number {
    return this.lastMs + this.stepMs;
  }

  place(frame: VideoFrame): { timeMs: number; decodeMs: number } {
    const stampMs = frame.decodeMs ?? frame.timeMs;
    const shiftMs = this.repair.shiftOf(stampMs, this.now());
    const [timeMs, decodeMs] = [frame.timeMs + shiftMs, stampMs + shiftMs];
    if (this.offset === null || Math.abs(decodeMs + this.offset - this.lastMs) > LONGEST_STEP_MS) {
      // Viewers have already waited through the gap, so it is closed rather than played.
      this.offset = this.nextMs - decodeMs;
      this.epochOffset = Math.max(this.epochOffset, this.now() - this.nextMs);
    }
    const step = decodeMs + this.offset - this.lastMs;
    // B frames sent without decoding times seem to step back.
    if (step >= 1) this.stepMs = step;
    this.lastMs += Math.max(step, 1);
    const reorderMs = Math.abs(timeMs - decodeMs) > LONGEST_STEP_MS ? 0 : timeMs - decodeMs;
    return { decodeMs: this.lastMs, timeMs: decodeMs + this.offset + reorderMs };
  }

  /** The next frame comes from a new connection, whose clock has an origin of its own. */
  restart(): void {
    this.offset = null;
    this.repair = new StuckClockRepair();
  }
}
