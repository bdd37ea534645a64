// A replay clock for a screen, and hooks that read it.
import type { Span } from '@fleet/core/fleet';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import './interrupted-play';
import { Replay, TICK_MS, type ReplayState } from './replay';

/** Only the parts that read a changed value draw again. */
export function useReplayValue<Value>(replay: Replay, pick: (state: ReplayState) => Value) {
  return useSyncExternalStore(replay.subscribe, () => pick(replay.read()));
}

/** The moment shown, rounded to steps counted from `origin`. */
export const useReplayTime = (replay: Replay, stepMs: number, origin = 0) =>
  useReplayValue(replay, ({ at }) => origin + Math.round((at - origin) / stepMs) * stepMs);

export function useReplay({ from, to }: Span, footage: Span | null, restAt: number) {
  const [replay] = useState(() => new Replay({ from, to }, footage, footage?.from ?? restAt));
  const [start, end] = [footage?.from, footage?.to];
  useEffect(() => {
    const span = start === undefined || end === undefined ? null : { from: start, to: end };
    replay.load({ from, to }, span);
  }, [replay, from, to, start, end]);

  const playing = useReplayValue(replay, (state) => state.playing);
  useEffect(() => {
    if (!playing) return;
    let last = performance.now();
    const timer = setInterval(() => {
      const now = performance.now();
      replay.tick(now - last);
      last = now;
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [replay, playing]);

  // A screen that another covers stays mounted, and must not play on behind it.
  useFocusEffect(useCallback(() => () => replay.halt(), [replay]));
  return replay;
}
