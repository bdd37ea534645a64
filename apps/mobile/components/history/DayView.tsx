// One day of route history: the map, the replay and the timeline, tied to one clock.
import {
  type DayHistory,
  MOVING_ABOVE_KMH,
  type RoutePoint,
  type TimelineEntry,
  type VehicleState,
} from '@fleet/core/tracking';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { FloatingButton } from '@/components/ui';
import { mapZoom } from '@/constants/map';
import { useFormat } from '@/lib/format';
import { useVehicleEvents } from '@/lib/hooks/events';
import { MapButtons } from '../map/MapButtons';
import { MapLayout } from '../map/MapLayout';
import { routePointAt } from '../map/route';
import { fitPoints, isInView } from '../map/surface/camera';
import { withRoomyCaptions } from '../map/surface/captions';
import { MapSurface } from '../map/surface/MapSurface';
import type { CameraMove, MapPin, MapViewport } from '../map/surface/scene';
import { usePlaceLayer } from '../map/usePlaceLayer';
import { entryTitle } from './entryLooks';
import { entryAt, spanOf } from './replay';
import { ReplayBar } from './ReplayBar';
import { SpeedLegend } from './SpeedLegend';
import { Timeline } from './Timeline';
import { routeWithin, useDayScene } from './useDayScene';
import { useReplay } from './useReplay';

interface Props {
  vehicleId: string;
  history: DayHistory;
  /** The time at which the replay opens. */
  openAt?: number;
  head: ReactNode;
}

function stateAt(point: RoutePoint, entry?: TimelineEntry): VehicleState {
  if (entry?.kind === 'stop') return 'stopped';
  if (point.afterGap || entry?.kind === 'gap') return 'offline';
  return point.speedKmh > MOVING_ABOVE_KMH ? 'moving' : 'idle';
}

export function DayView({ vehicleId, history, openAt, head }: Props) {
  const format = useFormat();
  const listed = useVehicleEvents(vehicleId, history.from, history.to).data?.items;
  const events = useMemo(
    () => (listed ?? []).filter(({ state }) => state !== 'false_positive'),
    [listed],
  );
  const replay = useReplay(history, openAt);
  const { cursor, open, trip } = replay;
  const wholeDay = () => fitPoints(history.route.length > 0 ? history.route : history.timeline);
  const [camera, setCamera] = useState<CameraMove | undefined>(wholeDay);
  const [viewport, setViewport] = useState<MapViewport>();

  const [zoom, setZoom] = useState(0);

  const onOpen = useCallback(
    (entry: TimelineEntry) => {
      const span = spanOf(entry, history);
      open(span.from, entry);
      // Its own move must not be overtaken by the one that follows the marker.
      setViewport(undefined);
      const isOnePlace = entry.kind === 'stop' || entry.kind === 'idle';
      setCamera(
        isOnePlace
          ? { center: entry, zoom: mapZoom.vehicle }
          : fitPoints([entry, ...routeWithin(history, span)]),
      );
    },
    [history, open],
  );
  const scene = useDayScene(history, events, trip && replay.span, onOpen);
  const pins = useMemo(() => withRoomyCaptions(scene.pins, zoom), [scene.pins, zoom]);
  const { areas } = usePlaceLayer();

  const point = routePointAt(history.route, cursor);
  const current = entryAt(history, cursor);
  // The camera catches up once the marker has left the view, and only when the clock has moved.
  const [shownAt, setShownAt] = useState(cursor);
  if (cursor !== shownAt) {
    setShownAt(cursor);
    if (point && viewport && !isInView(viewport.box, point)) {
      setViewport(undefined);
      setCamera({ center: point });
    }
  }

  const marker: MapPin[] = point
    ? [
        {
          id: 'replay',
          lat: point.lat,
          lon: point.lon,
          look: { kind: 'vehicle', state: stateAt(point, current), heading: point.heading },
          label: 'Replay marker',
          selected: true,
        },
      ]
    : [];
  const doing =
    !current || current.kind === 'trip' ? format.speed(point?.speedKmh ?? 0) : entryTitle(current);

  return (
    <MapLayout
      head={head}
      map={
        <>
          <MapSurface
            label="Route"
            {...{ camera, areas }}
            lines={scene.lines}
            pins={[...pins, ...marker]}
            onViewport={(shown) => {
              setViewport(shown);
              setZoom(shown.zoom);
            }}
          />
          <SpeedLegend />
          <MapButtons onMove={setCamera}>
            <FloatingButton
              icon="scan-outline"
              label="Show the whole day"
              onPress={() => {
                open(undefined);
                setCamera(wholeDay());
              }}
            />
          </MapButtons>
        </>
      }
      underMap={point && <ReplayBar {...{ vehicleId, history, events, replay, doing }} />}
    >
      <Timeline {...{ history, events, current, onOpen }} />
    </MapLayout>
  );
}
