// Queries for compliance and its requirements.
import type { RouteInput } from '@fleet/core/common';
import {
  complianceRecordRoutes,
  complianceRoutes,
  complianceViewRoutes as views,
  consentRoutes,
  requirementRoutes,
  type CheckFilter,
  type GridFilter,
  type Unfit,
} from '@fleet/core/compliance';
import { useMemo } from 'react';
import { useApiQuery, usePagedQuery } from '../api';

export const useComplianceSummary = () => useApiQuery(views.summary);

export const useWorklist = (query: CheckFilter, enabled = true) =>
  usePagedQuery(views.worklist, { query: { ...query, limit: 50 } }, { enabled });

export const useComplianceGrid = (query: GridFilter) =>
  usePagedQuery(views.grid, { query: { ...query, limit: 50 } });

export const useComplianceMonth = (month: string) =>
  useApiQuery(views.calendar, { query: { month } });

export const useSubjectFile = (id?: string | null) =>
  useApiQuery(views.subject, { params: { id: id ?? '' } }, { enabled: Boolean(id) });

export const useSubjectSearch = (search: string) =>
  usePagedQuery(views.findSubjects, { query: { search } });

export const useComplianceItems = (query: RouteInput<typeof complianceRoutes.list>['query']) =>
  usePagedQuery(complianceRoutes.list, { query }, { keepPrevious: false });

export const useComplianceHistory = (subjectId: string, key?: string) =>
  usePagedQuery(
    complianceRecordRoutes.history,
    { query: { subjectId, key, limit: 25 } },
    { keepPrevious: false },
  );

export const useConsent = (id: string) => useApiQuery(consentRoutes.read, { params: { id } });

export const useRequirements = () => useApiQuery(requirementRoutes.list, {}, { poll: 'slow' });

export interface Fitness {
  /** The vehicle or driver itself, if unfit. */
  ofSubject: ReadonlyMap<string, Unfit>;
  /** Whatever grounds a vehicle: itself, its present driver, or both. */
  ofVehicle: ReadonlyMap<string, Unfit[]>;
}

/** One query for the whole fleet. The result keeps its identity until somebody's fitness changes. */
export function useFitness(): Fitness {
  const items = useApiQuery(views.fitness).data?.items;
  return useMemo(() => {
    const ofVehicle = new Map<string, Unfit[]>();
    for (const unfit of items ?? []) {
      const { vehicleId } = unfit;
      if (vehicleId) ofVehicle.set(vehicleId, [...(ofVehicle.get(vehicleId) ?? []), unfit]);
    }
    return { ofSubject: new Map(items?.map((unfit) => [unfit.subjectId, unfit])), ofVehicle };
  }, [items]);
}
