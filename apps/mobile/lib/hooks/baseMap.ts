// Queries for the web map's base map.
import { type BaseMap, baseMapRoutes, type Sketch } from '@fleet/core/basemap';
import { metersBetween, type Point } from '@fleet/core/tracking';
import { useApiQuery } from '../api';

const SKETCH_REACH_M = 20_000;

export const useBaseMap = () => useApiQuery(baseMapRoutes.read, {}, { poll: 'slow' });

export const useSketch = (choice?: BaseMap) =>
  useApiQuery(
    baseMapRoutes.sketch,
    {},
    { poll: false, enabled: choice?.kind === 'none' && choice.hasSketch },
  );

/** Whether a point lies near one of the sketch's labels. */
export const isOverSketch = (sketch: Sketch | undefined, point: Point) =>
  sketch?.features.some(({ geometry: { type, coordinates } }) => {
    if (type !== 'Point') return false;
    return metersBetween(point, { lon: coordinates[0], lat: coordinates[1] }) < SKETCH_REACH_M;
  });
