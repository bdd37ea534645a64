// The route around a replay, with a marker that moves with it.
import type { RoutePoint } from '@fleet/core/tracking';
import type { ComponentProps } from 'react';
import { routePointAt } from '@/components/map/route';
import { RouteMap } from '@/components/map/RouteMap';
import { Card } from '@/components/ui';
import type { Replay } from '@/lib/replay/replay';
import { useReplayTime } from '@/lib/replay/useReplay';

const MARKER_STEP_MS = 100;

export type EventPin = ComponentProps<typeof RouteMap>['pin'];

interface Props {
  replay: Replay;
  track: readonly RoutePoint[];
  pin?: EventPin;
}

export function TrackMap({ replay, track, pin }: Props) {
  const vehicle = routePointAt(track, useReplayTime(replay, MARKER_STEP_MS));
  if (track.length === 0 && !pin) return null;
  return (
    <Card flush>
      <RouteMap label="Map of the route" route={track} {...{ pin, vehicle }} />
    </Card>
  );
}
