// Reading the history, with each entry's documents.
import { complianceRecordRoutes } from '@fleet/core/compliance';
import { isAnyOf, paginate, type Db, type Platform } from '@fleet/server/platform';
import { subjectById } from '../standing/subjects';
import { loadDocuments } from './documents';

export const selectHistory = (db: Db) =>
  db
    .selectFrom('complianceHistory as entry')
    .selectAll()
    .select((row) =>
      row
        .exists(
          row
            .selectFrom('complianceHistory as later')
            .whereRef('later.subjectId', '=', 'entry.subjectId')
            .whereRef('later.undoes', '=', 'entry.id')
            .select('later.id'),
        )
        .$castTo<boolean>()
        .as('undone'),
    );

async function withDocuments<Row extends { documentIds: string[] }>(db: Db, rows: Row[]) {
  const documents = await loadDocuments(
    db,
    rows.flatMap(({ documentIds }) => documentIds),
  );
  const byId = new Map(documents.map((document) => [document.id, document]));
  return rows.map((row) => ({
    ...row,
    documents: row.documentIds.flatMap((id) => byId.get(id) ?? []),
  }));
}

/** Oldest first. */
export const historyOf = async (db: Db, subjectIds: readonly string[]) =>
  withDocuments(
    db,
    await selectHistory(db)
      .where(isAnyOf('subjectId', subjectIds))
      .orderBy('day')
      .orderBy('id')
      .execute(),
  );

export type FullEntry = Awaited<ReturnType<typeof historyOf>>[number];

export function serveHistory({ http }: Platform): void {
  http.route(complianceRecordRoutes.history, async ({ db, query }) => {
    const { id: subjectId } = await subjectById(db, query.subjectId);
    const { key } = query;
    let entries = selectHistory(db).where('subjectId', '=', subjectId);
    if (key) {
      // A one-off item that joined a requirement brings its earlier entries along.
      const itemIds = db
        .selectFrom('complianceItems')
        .select('id')
        .where('subjectId', '=', subjectId)
        .where((is) => is(is.cast<string>('key', 'text'), '=', key));
      entries = entries.where((is) => is.or([is('key', '=', key), is('itemId', 'in', itemIds)]));
    }
    const page = await paginate(entries, query, { id: 'id' }, 'desc');
    const items = await withDocuments(db, page.items);
    return { ...page, items: items.map((entry) => ({ ...entry, id: String(entry.id) })) };
  });
}
