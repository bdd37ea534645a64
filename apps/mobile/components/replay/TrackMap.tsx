// The route around a replay, with a marker that moves with it.
import { MAX_TRACK_GAP, trackAt, type TrackPoint } from '@fleet/core/evidence';
import { useMemo, type ComponentProps } from 'react';
import { RouteMap } from '@/components/map/RouteMap';
import { Card } from '@/components/ui';
import type { Replay } from '@/lib/replay/replay';
import { useReplayTime } from '@/lib/replay/useReplay';

const MARKER_STEP_MS = 100;

export type EventPin = ComponentProps<typeof RouteMap>['pin'];

interface Props {
  replay: Replay;
  track: readonly TrackPoint[];
  pin?: EventPin;
}

export function TrackMap({ replay, track, pin }: Props) {
  const vehicle = trackAt(track, useReplayTime(replay, MARKER_STEP_MS)) ?? undefined;
  const route = useMemo(
    () =>
      track.map((point, index) => ({
        ...point,
        speedKmh: point.speedKmh ?? 0,
        heading: 0,
        afterGap: point.ts - (track[index - 1] ?? point).ts > MAX_TRACK_GAP,
      })),
    [track],
  );
  if (track.length === 0 && !pin) return null;
  return (
    <Card flush>
      <RouteMap label="Map of the route" {...{ route, pin, vehicle }} />
    </Card>
  );
}
