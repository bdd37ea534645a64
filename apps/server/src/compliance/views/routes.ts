// The routes that show compliance across the fleet, and export it.
import { complianceViewRoutes as routes } from '@fleet/core/compliance';
import { containsText, paginate, spreadsheetDownload } from '@fleet/server/platform';
import { exemptionsOf } from '../rules/exemptions';
import { scopeOf, type Parts } from '../scope';
import { selectSubjects, subjectById } from '../standing/subjects';
import { countByStatus, linesOf } from './checks';
import { completedSheet, gridSheet, worklistSheet } from './exports';
import { gridColumns, gridPage, worklistPage } from './lists';
import { fitness, monthLoad, summarize } from './summary';

export function serveViews(parts: Parts): void {
  const { http } = parts.platform;

  http.route(routes.summary, (call) => summarize(scopeOf(parts, call)));
  http.route(routes.worklist, async ({ query, ...call }) => {
    const scope = scopeOf(parts, call);
    const counts = query.cursor ? null : await countByStatus(scope, query);
    return { ...(await worklistPage(scope, query)), counts };
  });
  http.route(routes.grid, async ({ query, ...call }) => {
    const scope = scopeOf(parts, call);
    return { ...(await gridPage(scope, query)), columns: await gridColumns(scope, query.subject) };
  });
  http.route(routes.calendar, async (call) => ({
    days: await monthLoad(scopeOf(parts, call), call.query.month),
  }));
  http.route(routes.fitness, async (call) => ({ items: await fitness(scopeOf(parts, call)) }));

  http.route(routes.subject, async (call) => {
    const { id, ...who } = await subjectById(call.db, call.params.id);
    const checks = await linesOf(scopeOf(parts, call), [id]);
    return { ...who, subjectId: id, checks, exemptions: await exemptionsOf(call.db, id) };
  });
  http.route(routes.findSubjects, ({ db, query }) =>
    paginate(
      selectSubjects(db)
        .select(['id as subjectId', 'subject', 'label', 'detail', 'active', 'sortKey'])
        .where(containsText(['label', 'detail'], query.search ?? '')),
      query,
      { sortKey: 'sortKey', id: 'subjectId' },
    ),
  );

  http.route(routes.exportWorklist, async ({ query, ...call }) =>
    spreadsheetDownload('worklist', query.format, await worklistSheet(scopeOf(parts, call), query)),
  );
  http.route(routes.exportGrid, async ({ query, ...call }) =>
    spreadsheetDownload(
      `${query.subject}-compliance`,
      query.format,
      await gridSheet(scopeOf(parts, call), query),
    ),
  );
  http.route(routes.exportCompleted, async ({ query, ...call }) =>
    spreadsheetDownload('completed', query.format, await completedSheet(scopeOf(parts, call))),
  );
}
