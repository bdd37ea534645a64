// Queries for drivers and their assignments.
import type { RouteInput } from '@fleet/core/common';
import { assignmentRoutes, driverRoutes } from '@fleet/core/fleet';
import { useApiQuery, usePagedQuery } from '../api';

export const useDrivers = (query?: RouteInput<typeof driverRoutes.list>['query']) =>
  usePagedQuery(driverRoutes.list, { query });

export const useDriver = (id?: string | null) =>
  useApiQuery(driverRoutes.read, { params: { id: id ?? '' } }, { enabled: Boolean(id) });

export const useAssignments = (query: RouteInput<typeof assignmentRoutes.list>['query']) =>
  usePagedQuery(assignmentRoutes.list, { query });
