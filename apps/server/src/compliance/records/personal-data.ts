// Handing over and erasing what compliance holds about one driver.
import { isAnyOf } from '@fleet/server/platform';
import { sql } from 'kysely';
import { takeTurn, type Scope } from '../scope';
import { DISCARD_JOB, documentKey } from './documents';
import { historyOf } from './history';

export async function exportDriver({ db, org }: Scope, driverId: string) {
  const history = await historyOf(db, [driverId]);
  const documents = new Map(
    history.flatMap((entry) => entry.documents).map((each) => [each.id, each]),
  );
  return {
    records: {
      items: await db
        .selectFrom('complianceItems')
        .select(['title', 'kind', 'openedOn', 'dueDate', 'failedOn', 'completedOn', 'removedOn'])
        .where('subjectId', '=', driverId)
        .orderBy('openedOn')
        .execute(),
      history: history.map(
        ({ title, action, day, at, userName, dueDate, cost, note, documents }) => ({
          ...{ title, action, day, at, userName, dueDate, cost, note },
          documents: documents.map(({ name }) => name),
        }),
      ),
    },
    /** `key` is in the file store; `name` is unique. */
    files: [...documents.values()].map(({ id, name }) => ({
      key: documentKey(org.id, id),
      name: `${id.slice(0, 8)} ${name}`,
    })),
  };
}

/** A document that is also attached to someone else's record stays for them. */
export const eraseDriver = (scope: Scope, driverId: string) =>
  scope.platform.database.transaction(async () => {
    const { db, platform } = scope;
    await takeTurn(scope);
    const attached = (await historyOf(db, [driverId])).flatMap(({ documentIds }) => documentIds);
    for (const table of [
      'complianceHistory',
      'complianceItems',
      'complianceChecks',
      'exemptions',
    ] as const) {
      await db.deleteFrom(table).where('subjectId', '=', driverId).execute();
    }
    await db
      .updateTable('complianceDocuments')
      .set({ discardAt: platform.clock.iso(), name: 'erased' })
      .where(isAnyOf('id', attached))
      .where(
        'id',
        'not in',
        db.selectFrom('complianceHistory').select(sql<string>`unnest(document_ids)`.as('id')),
      )
      .execute();
    platform.jobs.wake(DISCARD_JOB);
  });
