// Queries for cameras and their status.
import type { RouteInput } from '@fleet/core/common';
import { cameraRoutes } from '@fleet/core/streaming';
import { useApiQuery, usePagedQuery } from '../api';

export const useCameraList = (query: RouteInput<typeof cameraRoutes.list>['query']) =>
  usePagedQuery(cameraRoutes.list, { query });

/** Going offline changes nothing on the server, so only polling notices it. */
export const useVehicleCameras = (vehicleId: string) =>
  useApiQuery(cameraRoutes.ofVehicle, { params: { id: vehicleId } }, { poll: 'positions' });
