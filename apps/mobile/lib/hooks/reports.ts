// The query for the fleet report.
import { reportRoutes, type ReportQuery } from '@fleet/core/reports';
import { useApiQuery } from '../api';

export const useReport = (query: ReportQuery, enabled: boolean) =>
  useApiQuery(reportRoutes.read, { query }, { enabled, poll: 'slow', keepPrevious: true });
