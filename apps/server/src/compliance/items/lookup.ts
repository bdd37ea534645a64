// Finding the item or subject that a request changes, and updating its checks afterwards.
import { conflict, found, notFound, type Db } from '@fleet/server/platform';
import type { Item } from '../schema';
import type { Scope } from '../scope';
import { reconcile } from '../standing/reconcile';
import { lockSubjects, subjectById, type Subject } from '../standing/subjects';

const selectStored = (db: Db) =>
  db.selectFrom('complianceItems').selectAll().where('removedOn', 'is', null);

const storedItem = async (db: Db, id: string): Promise<Item> =>
  found(await selectStored(db).where('id', '=', id).executeTakeFirst(), 'Compliance item');

export const openItem = (db: Db, subjectId: string, key: string): Promise<Item | undefined> =>
  selectStored(db)
    .where('subjectId', '=', subjectId)
    .where('key', '=', key)
    .where('completedOn', 'is', null)
    .executeTakeFirst();

/** Archived subjects take no new items. */
export async function changeSubject<Result>(
  scope: Scope,
  id: string,
  change: (who: Subject) => Promise<Result>,
) {
  await lockSubjects(scope, [id]);
  const who = await subjectById(scope.db, id);
  if (who.archivedAt) throw notFound('Vehicle or driver');
  const result = await change(who);
  await reconcile(scope, [who.id]);
  return result;
}

/** An archived subject's records are kept as they are. */
export async function changeItem<Result>(
  scope: Scope,
  id: string,
  change: (item: Item) => Promise<Result>,
) {
  const { subjectId } = await storedItem(scope.db, id);
  if ((await subjectById(scope.db, subjectId)).archivedAt) {
    throw conflict('The records of an archived vehicle or driver cannot be changed');
  }
  return changeSubject(scope, subjectId, async () => change(await storedItem(scope.db, id)));
}
