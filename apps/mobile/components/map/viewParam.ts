// Lets a screen open its map where the one before it was looking, or else on the fleet.
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { isLocated, useLatestPositions } from '@/lib/hooks/positions';
import { fitPoints } from './surface/camera';
import type { CameraMove, MapViewport } from './surface/scene';

const FLEET_REACH_M = 900;

export function viewParam(viewport?: MapViewport) {
  if (!viewport) return '';
  const { south, west, north, east } = viewport.box;
  return `?view=${[south, west, north, east].map((edge) => edge.toFixed(5)).join()}`;
}

function readView(view = ''): CameraMove | undefined {
  const [south = NaN, west = NaN, north = NaN, east = NaN] = view.split(',').map(Number);
  const isBox = south < north && west < east && Number.isFinite(south + west + north + east);
  return isBox ? { fit: { south, west, north, east } } : undefined;
}

export const fitFleet = (points: Parameters<typeof fitPoints>[0]) =>
  fitPoints(points, FLEET_REACH_M);

export function useOpeningCamera(first?: CameraMove) {
  const { view } = useLocalSearchParams<{ view?: string }>();
  const [camera, setCamera] = useState(() => first ?? readView(view));
  const { positions } = useLatestPositions();
  if (!camera && positions?.some(isLocated)) setCamera(fitFleet(positions.filter(isLocated)));
  return [camera, setCamera] as const;
}
