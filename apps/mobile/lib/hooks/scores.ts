// Queries for drivers' scores and coaching notes.
import type { RouteInput } from '@fleet/core/common';
import { driverNoteRoutes, scoreRoutes } from '@fleet/core/safety';
import { useApiQuery, usePagedQuery } from '../api';

export const useDriverScores = (query: RouteInput<typeof scoreRoutes.list>['query']) =>
  usePagedQuery(scoreRoutes.list, { query });

export const useScorecard = (id: string) => useApiQuery(scoreRoutes.read, { params: { id } });

export const useCoachingNotes = (id: string) =>
  usePagedQuery(driverNoteRoutes.list, { params: { id }, query: { limit: 20 } });
