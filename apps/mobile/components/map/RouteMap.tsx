// A small map for a card: an incident's pin, a stretch of route, and a vehicle's marker.
import type { Severity } from '@fleet/core/common';
import {
  MOVING_ABOVE_KMH,
  type Point,
  type RoutePoint,
  type VehicleState,
} from '@fleet/core/tracking';
import { useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { mapSize, mapZoom } from '@/constants/map';
import { useOrg } from '@/lib/session';
import { routeLines, speedColor } from './route';
import { fitPoints } from './surface/camera';
import { MapSurface } from './surface/MapSurface';
import type { MapPin } from './surface/scene';

interface Props {
  /** What a screen reader calls the map. */
  label: string;
  pin?: Point & { label: string; severity: Severity };
  /** Colored by speed. Keep the array the same between renders. */
  route?: readonly RoutePoint[];
  /** Without a `state`, its speed decides between moving and idle. */
  vehicle?: Point & { heading: number | null; speedKmh: number | null; state?: VehicleState };
  /** The vehicle is live: its marker glides, and the map keeps it in the middle. */
  follow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RouteMap({ label, pin, route, vehicle, follow, style }: Props) {
  const { unit } = useOrg();
  const lines = useMemo(
    () => route && routeLines(route, (point) => speedColor(point.speedKmh, unit)),
    [route, unit],
  );
  const [start] = useState(vehicle);
  const { lat, lon } = (follow ? vehicle : (pin ?? (route?.length ? undefined : start))) ?? {};
  const fitted = follow ? undefined : route;
  const camera = useMemo(() => {
    const point = lat === undefined || lon === undefined ? [] : [{ lat, lon }];
    if (follow && point[0]) return { center: point[0], zoom: mapZoom.vehicle, glides: true };
    return fitPoints([...point, ...(fitted ?? [])]);
  }, [follow, lat, lon, fitted]);

  const pins: MapPin[] = [];
  if (pin) pins.push({ ...pin, id: 'pin', look: { kind: 'event', severity: pin.severity } });
  if (vehicle) {
    const state = vehicle.state ?? ((vehicle.speedKmh ?? 0) > MOVING_ABOVE_KMH ? 'moving' : 'idle');
    const look = { kind: 'vehicle', state, heading: vehicle.heading ?? 0 } as const;
    pins.push({
      id: 'vehicle',
      lat: vehicle.lat,
      lon: vehicle.lon,
      label: 'Vehicle',
      look,
      glides: follow,
    });
  }
  return (
    <View style={[styles.frame, style]}>
      <MapSurface embedded {...{ label, pins, lines, camera }} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: mapSize.small, overflow: 'hidden' } });
