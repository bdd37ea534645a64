// The route around a replay, with a marker that moves with it.
import type { Span } from '@fleet/core/fleet';
import type { RoutePoint } from '@fleet/core/tracking';
import { fixesAcross } from '@fleet/core/video';
import { useMemo, type ComponentProps } from 'react';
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
  bounds: Span;
  markAt?: number;
  pin?: EventPin;
}

export function TrackMap({ replay, track, bounds: { from, to }, markAt, pin }: Props) {
  const route = useMemo(() => fixesAcross(track, { from, to }), [track, from, to]);
  const at = useReplayTime(replay, MARKER_STEP_MS, markAt);
  // Standing on the event, the marker would only hide its pin.
  const vehicle = pin && (at === markAt || route.length < 2) ? undefined : routePointAt(route, at);
  if (track.length === 0 && !pin) return null;
  return (
    <Card flush>
      <RouteMap label="Map of the route" {...{ route, pin, vehicle }} />
    </Card>
  );
}
