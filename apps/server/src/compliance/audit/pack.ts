// The audit pack: a PDF report, alone or in a ZIP with the documents and their checksums.
import type { Readable } from 'node:stream';
import { setImmediate as breathe } from 'node:timers/promises';
import { countOf, dayBounds, slicesOf, toIso } from '@fleet/core/common';
import { complianceRecordRoutes, type AuditPackQuery } from '@fleet/core/compliance';
import { invalid, notFound, zipWithSums, type SummedEntry } from '@fleet/server/platform';
import { documentKey, safeName } from '../records/documents';
import { loadAllRequirements } from '../rules/requirements';
import { scopeOf, type Parts, type Scope } from '../scope';
import { SLICE } from '../standing/reconcile';
import { loadSubjects, selectSubjects } from '../standing/subjects';
import { filesAsOf, type AuditFile } from './as-of';
import { isCompliant, writeFile } from './report';
import { createSheet } from './sheet';

async function coverageOf({ db, org }: Scope, { subjectId, group }: AuditPackQuery, asOf: string) {
  if (subjectId && group) throw invalid({ group: 'Give a subject or a group, not both' });
  if (subjectId) {
    const ids = [...new Set(subjectId.toLowerCase().split(','))];
    const chosen = await loadSubjects(db, ids);
    if (chosen.length < ids.length) throw notFound('Vehicle or driver');
    return { name: chosen.map(({ label }) => label).join(', '), ids: chosen.map(({ id }) => id) };
  }
  let subjects = selectSubjects(db).select('id').orderBy('subject', 'desc').orderBy('sortKey');
  if (group) {
    const drivers = db
      .selectFrom('assignments')
      .innerJoin('vehicles', 'vehicles.id', 'assignments.vehicleId')
      .select('driverId')
      .where('vehicles.group', '=', group)
      .where('assignments.from', '<', toIso(dayBounds(asOf, org.timeZone).to));
    subjects = subjects.where((is) => is.or([is('group', '=', group), is('id', 'in', drivers)]));
  }
  const ids = (await subjects.execute()).map(({ id }) => id);
  if (group && ids.length === 0) throw notFound('Group');
  return { name: group ? `Group ${group}` : 'Whole fleet', ids };
}

/** Documents of a record that was undone are left out: they may be someone else's. */
function documentsOf({ who, history }: AuditFile) {
  const folder = `${who.subject}s/${safeName(who.label)} ${who.id.slice(0, 8)}`;
  return history
    .filter(({ undone }) => !undone)
    .flatMap(({ day, documents }) =>
      documents.map(({ id, name, sha256 }) => ({
        id,
        sha256,
        path: `${folder}/${day} ${id.slice(0, 4)} ${name}`,
      })),
    );
}

/** Reads the files twice, a slice at a time: once for the summary, once to print them. */
async function createReport(
  scope: Scope,
  query: AuditPackQuery,
  asOf: string,
  isWanted: () => boolean,
) {
  const { name, ids } = await coverageOf(scope, query, asOf);
  const rules = await loadAllRequirements(scope.db);
  async function* files() {
    for (const slice of slicesOf(ids, SLICE)) {
      if (!isWanted()) return;
      const loaded = new Map(
        (await filesAsOf(scope, slice, rules, asOf)).map((file) => [file.who.id, file]),
      );
      yield* slice
        .flatMap((id) => loaded.get(id) ?? [])
        .filter((file) => file.wasKnown || query.subjectId);
    }
  }
  const tally = { present: 0, compliant: 0, unfit: 0, former: 0 };
  const documents = new Map<string, ReturnType<typeof documentsOf>[number]>();
  for await (const file of files()) {
    for (const document of documentsOf(file)) documents.set(document.path, document);
    tally[file.leftOn ? 'former' : 'present']++;
    if (!file.leftOn && isCompliant(file)) tally.compliant++;
    if (!file.leftOn && file.checks.some(({ unfit }) => unfit)) tally.unfit++;
  }

  const sheet = await createSheet(`Compliance audit as of ${asOf}`);
  sheet.heading('Compliance audit', 22);
  sheet.line(`${scope.org.name} · ${name}`, 'text');
  sheet.line(
    `As of the end of ${asOf} (${scope.org.timeZone}). Made on ${scope.today} by ${scope.user?.name}.`,
  );
  sheet.line(`${countOf(documents.size, 'document')} on file.`);
  if (!query.subjectId) {
    sheet.heading('Vehicles and drivers', 10);
    const figures = [tally.present, tally.compliant, tally.unfit, tally.former];
    const columns = {
      'In the fleet': 0.25,
      Compliant: 0.25,
      'Unfit to drive': 0.25,
      'Left the fleet': 0.25,
    };
    sheet.table(columns, [figures.map((figure) => ({ text: figure.toLocaleString('en') }))]);
  }
  async function print() {
    for await (const file of files()) {
      writeFile(sheet, file, scope.org.unit);
      await breathe();
    }
    sheet.pdf.end();
  }
  return { pdf: sheet.pdf as unknown as Readable, documents: [...documents.values()], print };
}

export function serveAuditPack(parts: Parts): void {
  const { http, files, log } = parts.platform;

  http.route(complianceRecordRoutes.auditPack, async ({ query, reply, ...call }) => {
    const scope = scopeOf(parts, call);
    const { asOf = scope.today, format } = query;
    if (asOf > scope.today) throw invalid({ asOf: 'Use today or an earlier day' });
    let isWanted = true;
    reply.raw.once('close', () => (isWanted = false));
    const { pdf, documents, print } = await createReport(scope, query, asOf, () => isWanted);

    function openReport() {
      print().catch((error: Error) => {
        log.error({ err: error }, 'Could not finish an audit pack');
        pdf.destroy(error);
      });
      return pdf;
    }
    const content =
      format === 'pdf'
        ? openReport()
        : zipWithSums([
            ['report.pdf', openReport],
            ...documents.map(({ id, path, sha256 }): SummedEntry => [
              path,
              () => files.get(documentKey(scope.org.id, id)),
              sha256,
            ]),
          ]);
    return { content, filename: `audit-${asOf}.${format}`, contentType: `application/${format}` };
  });
}
