// The replay's clock, and the trip that it is narrowed to.
import type { DayHistory, TimelineEntry } from '@fleet/core/tracking';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { mapMs } from '@/constants/map';
import { advance, drivenSpan, spanOf } from './replay';

export function useReplay(history: DayHistory, openAt?: number) {
  const [ts, setTs] = useState(openAt);
  const [visited, setVisited] = useState(openAt);
  const [tripStart, setTripStart] = useState<string>();
  const [isPlaying, setPlaying] = useState(false);
  const [rate, setRate] = useState(30);

  const trip = history.timeline.find(({ kind, from }) => kind === 'trip' && from === tripStart);
  const span = useMemo(
    () => (trip ? spanOf(trip, history) : drivenSpan(history, visited)),
    [history, trip, visited],
  );
  const within = (time: number) => Math.min(span.to, Math.max(span.from, time));
  const cursor = within(ts ?? span.from);

  const tick = useEffectEvent((elapsedMs: number) => {
    if (cursor >= span.to) setPlaying(false);
    else setTs((before) => within(advance(history, within(before ?? cursor), elapsedMs, rate)));
  });
  useEffect(() => {
    if (!isPlaying) return;
    let last = Date.now();
    const timer = setInterval(() => {
      tick(Date.now() - last);
      last = Date.now();
    }, mapMs.replayFrame);
    return () => clearInterval(timer);
  }, [isPlaying]);

  const actions = useMemo(
    () => ({
      /** Narrows the replay to a trip, or else shows the whole day at that time. */
      open(time: number | undefined, entry?: TimelineEntry) {
        setTripStart(entry?.kind === 'trip' ? entry.from : undefined);
        setVisited(time);
        setTs((before) => time ?? before);
      },
      setRate,
    }),
    [],
  );
  return {
    ...actions,
    cursor,
    span,
    trip,
    rate,
    isPlaying,
    seek: (time: number) => setTs(within(time)),
    toggle() {
      if (!isPlaying && cursor >= span.to) setTs(span.from);
      setPlaying(!isPlaying);
    },
  };
}

export type Replay = ReturnType<typeof useReplay>;
