// The query for the fleet report.
import { reportRoutes, type ReportQuery } from '@fleet/core/reports';
import { useApiQuery } from '../api';

export const useReport = (query: ReportQuery) =>
  useApiQuery(reportRoutes.read, { query }, { poll: 'slow', keepPrevious: true });
