// Queries for devices.
import type { RouteInput } from '@fleet/core/common';
import { deviceRoutes } from '@fleet/core/fleet';
import { useApiQuery, usePagedQuery, type Pace } from '../api';

export const useDevices = (query?: RouteInput<typeof deviceRoutes.list>['query']) =>
  usePagedQuery(deviceRoutes.list, { query });

export const useDevice = (id?: string | null, poll?: Pace) =>
  useApiQuery(deviceRoutes.read, { params: { id: id ?? '' } }, { enabled: Boolean(id), poll });

export const useDeviceEndpoints = () => useApiQuery(deviceRoutes.endpoints, {}, { poll: false });
