// One clock for a replay. It follows the first camera, and steers the others to keep in step.
import { SECOND } from '@fleet/core/common';
import type { Span } from '@fleet/core/fleet';
import type { VideoPlayer } from 'expo-video';

export type Steerable = Pick<
  VideoPlayer,
  'currentTime' | 'duration' | 'playbackRate' | 'playing' | 'status' | 'play' | 'pause'
>;

/** A camera's clip on the replay's timeline. */
export interface Lane extends Span {
  player: Steerable;
  frameMs: number;
}

export interface ReplayState {
  /** The moment shown, in epoch milliseconds. */
  at: number;
  playing: boolean;
  speed: number;
}

export const TICK_MS = 40;
/** Drift beyond this is mended by a seek. Less is mended by speed, which shows no jump. */
const SEEK_BEYOND_MS = 400;
const STEER_BEYOND_MS = 15;
const CATCH_UP_WITHIN_MS = 250;
const MAX_STEER = 0.5;
const USUAL_FRAME_MS = 40;

const clamp = (value: number, low: number, high: number) => Math.min(Math.max(value, low), high);
const shownBy = (lane: Lane) => lane.from + lane.player.currentTime * SECOND;

export class Replay {
  private state: ReplayState;
  private readonly lanes = new Set<Lane>();
  private readonly listeners = new Set<() => void>();
  private expected = 0;
  private steered = false;

  /** `bounds` is what can be scrubbed; playing runs over `footage`, the part that has video. */
  constructor(
    private bounds: Span,
    private footage: Span | null,
    startAt: number,
  ) {
    this.state = { at: startAt, playing: false, speed: 1 };
  }

  readonly read = () => this.state;

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** New footage plays by itself, until the viewer has taken the controls. */
  load(bounds: Span, footage: Span | null): void {
    this.bounds = bounds;
    this.footage = footage;
    if (!footage || this.steered || this.state.playing) return;
    this.moveTo(footage.from);
    this.play();
  }

  /** The clock waits for a camera that has no player yet, until the returned function is called. */
  expectLane(): () => void {
    this.expected++;
    return () => void this.expected--;
  }

  attach(lane: Lane): () => void {
    this.lanes.add(lane);
    this.cue(lane);
    return () => void this.lanes.delete(lane);
  }

  toggle(): void {
    if (this.state.playing) return this.pauseAt(this.state.at);
    this.steered = true;
    const { from, to } = this.footage ?? this.bounds;
    if (this.state.at >= to) this.moveTo(from);
    this.play();
  }

  seek(at: number): void {
    this.steered = true;
    this.moveTo(at);
  }

  pauseAt(at: number): void {
    this.halt();
    this.seek(at);
  }

  /** Lands in the middle of a frame, where no player's rounding picks its neighbor. */
  stepFrame(direction: 1 | -1): void {
    const { at } = this.state;
    const lane = [...this.lanes].find(({ from, to }) => at >= from && at <= to);
    const { from, frameMs } = lane ?? { from: this.bounds.from, frameMs: USUAL_FRAME_MS };
    this.pauseAt(from + (Math.floor((at - from) / frameMs) + direction + 0.5) * frameMs);
  }

  setSpeed(speed: number): void {
    this.update({ speed });
  }

  /** Call about every TICK_MS while playing. */
  tick(elapsedMs: number): void {
    const { at, playing, speed } = this.state;
    if (!playing) return;
    const running = [...this.lanes].filter((lane) => this.runs(lane));
    const waiting =
      this.expected > 0 || running.some((lane) => lane.player.status !== 'readyToPlay');
    for (const lane of this.lanes) {
      // Some browsers load nothing until asked to play, so a camera that is not ready is asked.
      const plays = running.includes(lane) && !(waiting && lane.player.status === 'readyToPlay');
      if (plays && !lane.player.playing) lane.player.play();
      if (!plays && lane.player.playing) lane.player.pause();
    }
    if (waiting) return;

    const leader = running.find(
      (lane) => Math.abs(shownBy(lane) - at) < SEEK_BEYOND_MS + elapsedMs,
    );
    const now = leader ? shownBy(leader) : running.length > 0 ? at : at + elapsedMs * speed;
    const end = (this.footage ?? this.bounds).to;
    this.update({ at: Math.min(now, end) });
    if (now >= end) return this.halt();
    for (const lane of running) {
      const aheadMs = shownBy(lane) - now;
      if (Math.abs(aheadMs) > SEEK_BEYOND_MS) this.cue(lane);
      const steer = Math.abs(aheadMs) > STEER_BEYOND_MS ? -aheadMs / CATCH_UP_WITHIN_MS : 0;
      const rate = speed * (1 + clamp(steer, -MAX_STEER, MAX_STEER));
      if (lane.player.playbackRate !== rate) lane.player.playbackRate = rate;
    }
  }

  /** A clip stops short of its very end, from which a browser would start it over. */
  private runs(lane: Lane): boolean {
    const { at } = this.state;
    const { from, to, player } = lane;
    const end = Math.min(to, from + (player.duration * SECOND || Infinity)) - TICK_MS;
    return player.status !== 'error' && at >= from && Math.max(at, shownBy(lane)) < end;
  }

  private play(): void {
    this.update({ playing: true });
    this.tick(0);
  }

  halt(): void {
    for (const { player } of this.lanes) player.pause();
    this.update({ playing: false });
  }

  private moveTo(at: number): void {
    this.update({ at: clamp(at, this.bounds.from, this.bounds.to) });
    for (const lane of this.lanes) this.cue(lane);
  }

  private cue(lane: Lane): void {
    const at = clamp(this.state.at, lane.from, lane.to - lane.frameMs / 2);
    if (Math.abs(shownBy(lane) - at) >= 1) lane.player.currentTime = (at - lane.from) / SECOND;
  }

  private update(change: Partial<ReplayState>): void {
    this.state = { ...this.state, ...change };
    for (const listener of this.listeners) listener();
  }
}
