// The fleet report and its export. It reads daily totals, never positions.
import { reportRoutes } from '@fleet/core/reports';
import { spreadsheetDownload } from '@fleet/server/platform';
import { buildReport, type ReportDeps } from './report';
import { reportTables } from './tables';

export function createReports(deps: ReportDeps) {
  const { http } = deps.platform;
  http.route(reportRoutes.read, ({ org, query }) => buildReport(deps, org, query), {
    checkAnswer: false,
  });
  http.route(reportRoutes.csv, async ({ org, query }) => {
    const report = await buildReport(deps, org, query);
    const rows = reportTables[query.table](report, org.unit);
    return spreadsheetDownload(`${query.table}-${report.from}-${report.to}`, 'csv', rows);
  });
  return {};
}
