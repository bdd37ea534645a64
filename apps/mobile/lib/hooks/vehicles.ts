// Queries for vehicles.
import type { RouteInput } from '@fleet/core/common';
import { vehicleRoutes } from '@fleet/core/fleet';
import { useApiQuery, usePagedQuery } from '../api';

export const useVehicles = (query?: RouteInput<typeof vehicleRoutes.list>['query']) =>
  usePagedQuery(vehicleRoutes.list, { query });

export const useVehicle = (id?: string | null) =>
  useApiQuery(vehicleRoutes.read, { params: { id: id ?? '' } }, { enabled: Boolean(id) });

export const useVehicleGroups = () => useApiQuery(vehicleRoutes.groups, {}, { poll: 'slow' });
