// Queries for the web map's base map.
import { baseMapRoutes } from '@fleet/core/basemap';
import { useApiQuery } from '../api';

export const useBaseMap = () => useApiQuery(baseMapRoutes.read, {}, { poll: 'slow' });

export const useSketch = (enabled: boolean) =>
  useApiQuery(baseMapRoutes.sketch, {}, { poll: false, enabled });
