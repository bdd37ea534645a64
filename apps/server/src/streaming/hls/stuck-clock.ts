// Some cameras stamp every frame alike, or only to the second. Live frames come at their true pace,
// so while the stamps repeat, the smoothed pace of arrival stands in for them.

/** This many frames in a row overturn the verdict on the stamps, so one odd frame does not. */
const EVIDENCE_FRAMES = 3;
/** Spreads the bursts in which a mobile link delivers over about a second. */
const SMOOTHING_FRAMES = 25;
/** A backlog that comes at once plays fast, but it plays. */
const SHORTEST_STEP_MS = 10;
export const USUAL_STEP_MS = 40;
/** A longer step, either way, is a dropout or a clock change, not the spacing of frames. */
export const LONGEST_STEP_MS = 2000;

export class StuckClockRepair {
  private verdict: 'unknown' | 'running' | 'stuck' = 'unknown';
  private repeats = 0;
  private changes = 0;
  private paceMs = USUAL_STEP_MS;
  /** The usual step counts as a few frames, until enough real ones have come. */
  private paceFrames = 2;
  private shiftMs = 0;
  private last: { stampMs: number; arrivalMs: number } | null = null;

  /** What to add to a frame's stamps. It changes only while they are stuck. */
  shiftOf(stampMs: number, arrivalMs: number): number {
    const { last } = this;
    this.last = { stampMs, arrivalMs };
    if (!last) return 0;
    const stampedStepMs = stampMs - last.stampMs;
    const stepMs = this.stepAfter(Math.max(0, arrivalMs - last.arrivalMs));
    this.judge(stampedStepMs === 0);
    if (this.verdict === 'stuck') this.shiftMs += stepMs - stampedStepMs;
    return Math.round(this.shiftMs);
  }

  private judge(isRepeat: boolean): void {
    this.repeats = isRepeat ? this.repeats + 1 : 0;
    this.changes = isRepeat ? 0 : this.changes + 1;
    if (this.changes >= EVIDENCE_FRAMES) this.verdict = 'running';
    if (this.repeats >= (this.verdict === 'running' ? EVIDENCE_FRAMES : 1)) this.verdict = 'stuck';
  }

  private stepAfter(waitMs: number): number {
    if (waitMs > LONGEST_STEP_MS) return waitMs;
    this.paceFrames = Math.min(this.paceFrames + 1, SMOOTHING_FRAMES);
    this.paceMs += (waitMs - this.paceMs) / this.paceFrames;
    return Math.max(this.paceMs, SHORTEST_STEP_MS);
  }
}
