// The live map's state: filters, the chosen vehicle, the camera, and what is drawn.
import { metersBetween } from '@fleet/core/tracking';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { colors } from '@/constants';
import { mapZoom } from '@/constants/map';
import { useTrail } from '@/lib/hooks/history';
import { useTrackedVehicles } from '@/lib/hooks/roster';
import { useDebounced } from '@/lib/useDebounced';
import { routeLines } from '../route';
import { fitPoints } from '../surface/camera';
import type { MapViewport } from '../surface/scene';
import { usePlaceLayer } from '../usePlaceLayer';
import { isOnMap, type LocatedVehicle } from './clusters';
import { filterFleet, noFilter } from './filters';
import { useFleetCamera } from './useFleetCamera';
import { useFleetPins } from './useFleetPins';

/** Vehicles this close stay merged at any useful zoom, so their cluster opens as a list. */
const SAME_SPOT_M = 15;
const CLUSTER_REACH_M = 60;

export function useLiveMap() {
  const fleet = useTrackedVehicles();
  const [filter, setFilter] = useState(noFilter);
  const [viewport, setViewport] = useState<MapViewport>();
  const [huddle, setHuddle] = useState<ReadonlySet<string>>();
  const selectedId = useLocalSearchParams<{ vehicle?: string }>().vehicle;
  const select = useCallback((vehicle?: string) => {
    setHuddle(undefined);
    router.setParams({ vehicle });
  }, []);

  const { shown, counts } = useMemo(
    () => filterFleet(fleet.items ?? [], filter),
    [fleet.items, filter],
  );
  const vehicles = useMemo(() => shown.filter(isOnMap), [shown]);
  const selected = fleet.items?.find(({ vehicle }) => vehicle.id === selectedId);
  const selectedOnMap = selected && isOnMap(selected) ? selected : undefined;
  const view = useFleetCamera(vehicles, selectedOnMap, useDebounced(JSON.stringify(filter)));

  const { move } = view;
  const isClosest = (viewport?.zoom ?? 0) >= mapZoom.huddle;
  const onOpenCluster = useCallback(
    (members: LocatedVehicle[]) => {
      const points = members.map(({ position }) => position);
      if (isClosest || points.every((point) => metersBetween(point, points[0]!) < SAME_SPOT_M)) {
        setHuddle(new Set(members.map(({ vehicle }) => vehicle.id)));
      } else move(fitPoints(points, CLUSTER_REACH_M));
    },
    [move, isClosest],
  );

  const markers = useFleetPins({
    vehicles,
    selected: selectedOnMap,
    viewport,
    onSelect: select,
    onOpenCluster,
  });
  const { areas, names } = usePlaceLayer(viewport);
  const trail = useTrail(view.subject);
  return {
    fleet,
    filters: { filter, counts, onChange: setFilter },
    shown,
    selected,
    select,
    view,
    viewport,
    huddle: huddle && shown.filter(({ vehicle }) => huddle.has(vehicle.id)),
    closeHuddle: () => setHuddle(undefined),
    surface: {
      areas,
      pins: useMemo(() => [...names, ...markers], [names, markers]),
      lines: useMemo(() => trail && routeLines(trail, () => colors.accent), [trail]),
      camera: view.camera,
      onViewport: setViewport,
      onUserPan: view.letGo,
      onPress: () => select(),
    },
  };
}
