// Imports vehicles, drivers and due dates from a spreadsheet, in slices that keep the server free.
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import {
  decodeColumns,
  importKinds,
  importRoutes,
  type ImportKind,
  type ImportQuery,
  type ImportResult,
} from '@fleet/core/imports';
import type { Compliance } from '@fleet/server/compliance';
import type { Fleet } from '@fleet/server/fleet';
import {
  ApiError,
  invalid,
  spreadsheetDownload,
  type Member,
  type Platform,
} from '@fleet/server/platform';
import { createImporters, type Outcome, type Plan } from './importers';
import { FileProblem } from './reading/problems';
import { readTable } from './reading/table';
import { createRuns } from './runs';
import { templateHeaders } from './templates';

export { importsMigrations } from './runs';

const ROWS_PER_SLICE = 200;
const EXAMPLE_CHARS = 60;

function refuseFile(error: unknown): never {
  throw error instanceof FileProblem ? invalid({ file: error.message }) : error;
}

export function createImports(deps: { platform: Platform; fleet: Fleet; compliance: Compliance }) {
  const { http, database, jobs } = deps.platform;
  const importers = createImporters(deps);
  const runs = createRuns(deps.platform);

  /** If someone changed a record since the plan was made, only that record's row fails. */
  async function apply(
    plan: Plan,
    start: number,
    end: number,
    dryRun: boolean,
  ): Promise<Outcome[]> {
    try {
      return await database.transaction(() => plan.apply(start, end, dryRun));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (end - start === 1) return [{ error: `${error.message}.` }];
      const middle = Math.floor((start + end) / 2);
      return [
        ...(await apply(plan, start, middle, dryRun)),
        ...(await apply(plan, middle, end, dryRun)),
      ];
    }
  }

  async function carryOut({ db }: Member, plan: Plan, { dryRun = false, runId }: ImportQuery) {
    const { rows, errors, ambiguousDate } = plan;
    const result: ImportResult = { created: 0, updated: 0, unchanged: 0, errors, ambiguousDate };
    for (let start = 0; start < rows.length; start += ROWS_PER_SLICE) {
      const end = Math.min(start + ROWS_PER_SLICE, rows.length);
      const outcomes = await apply(plan, start, end, dryRun);
      outcomes.forEach((outcome, index) => {
        if (typeof outcome === 'string') result[outcome] += 1;
        else errors.push({ row: rows[start + index] ?? 0, message: outcome.error });
      });
      if (runId) await runs.report(db, runId, end, rows.length);
      await setImmediate();
    }
    errors.sort((a, b) => a.row - b.row);
    return result;
  }

  async function importFile(
    kind: ImportKind,
    context: Member & { query: ImportQuery; body: Readable },
  ) {
    const { query, org } = context;
    const table = await readTable(await buffer(context.body), kind);
    const columns = query.columns ? decodeColumns(query.columns) : table.columns;
    const run = async () => {
      const plan = await importers[kind](context, { table, columns, dateOrder: query.dateOrder });
      return carryOut(context, plan, query);
    };
    // One at a time in an organization, or a file sent twice at once would add its drivers twice.
    return query.dryRun ? run() : jobs.instead(`import:${org.id}`, run);
  }

  for (const kind of importKinds) {
    http.route(importRoutes[kind], (context) => importFile(kind, context).catch(refuseFile));
  }

  http.route(importRoutes.layout, async ({ query, body }) => {
    const { headers, columns, rows } = await readTable(await buffer(body), query.kind).catch(
      refuseFile,
    );
    const exampleOf = (index: number) => rows.find(({ cells }) => cells[index])?.cells[index] ?? '';
    return {
      rows: rows.length,
      columns,
      headers: headers.map((name, index) => ({
        name: name.slice(0, EXAMPLE_CHARS),
        example: exampleOf(index).slice(0, EXAMPLE_CHARS),
      })),
    };
  });

  // A run that is still reading its file has no row yet.
  http.route(
    importRoutes.progress,
    async ({ db, query }) => (await runs.read(db, query.runId)) ?? { done: 0, total: 0 },
  );

  http.route(importRoutes.template, ({ org, query: { kind, format } }) =>
    spreadsheetDownload(kind, format, [templateHeaders(org.unit)[kind]]),
  );
}
