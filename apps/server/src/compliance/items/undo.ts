// Taking back an item's last completion or failure. The history gains an entry and loses none.
import { conflict } from '@fleet/server/platform';
import { selectHistory } from '../records/history';
import type { Item } from '../schema';
import type { Scope } from '../scope';
import { appendHistory, entryFor, putItems } from '../standing/store';
import { syncLicenses } from './edit';

const voided = (item: Item): Item => ({ ...item, removedOn: item.openedOn });

/** Voids the item that a completion opened, unless the series has moved on since. */
async function voidSuccessor({ db }: Scope, item: Item): Promise<Item[]> {
  const series = await db
    .selectFrom('complianceItems')
    .selectAll()
    .where('subjectId', '=', item.subjectId)
    .where('key', '=', item.key)
    .execute();
  const next = series.find(({ id }) => id === item.nextItemId);
  const hasMovedOn =
    next?.completedOn ||
    (next?.failedOn && !next.removedOn) ||
    series.some((other) => other !== next && !other.completedOn && !other.removedOn);
  if (hasMovedOn) throw conflict('There is a later item or record. Undo or remove that first.');
  return next ? [voided(next)] : [];
}

/** False when the item is gone, because it only carried that record. */
export async function undoRecord(scope: Scope, item: Item): Promise<boolean> {
  const { db, fleet, org } = scope;
  const entries = await selectHistory(db)
    .where('subjectId', '=', item.subjectId)
    .where('itemId', '=', item.id)
    .where('action', 'in', ['completed', 'failed', 'rescheduled'])
    .orderBy('id', 'desc')
    .execute();
  const [last, earlier] = entries.filter(
    ({ action, undone }) => action !== 'rescheduled' && !undone,
  );
  if (!last) throw conflict('This item has no record to undo');

  const successors = item.completedOn ? await voidSuccessor(scope, item) : [];
  let restored: Item = {
    ...item,
    completedOn: null,
    nextItemId: null,
    failedOn: earlier?.day ?? null,
  };
  if (item.fillsGap && !earlier) {
    // The gap returns, until the day on which someone gave the item a due date.
    const datedOn = entries.findLast(({ action }) => action === 'rescheduled')?.day;
    restored = datedOn ? { ...restored, openedOn: datedOn, fillsGap: false } : voided(restored);
  }
  await putItems(scope, [restored, ...successors]);
  await appendHistory(scope, [
    entryFor(item, 'undone', { undoes: last.id, note: `Took back the record of ${last.day}` }),
  ]);
  await syncLicenses(scope, [restored]);

  if (last.odometerRaisedKm) {
    const vehicle = await fleet.vehicles.get(org.id, item.subjectId);
    const { readingAt } = await db
      .selectFrom('vehicles')
      .select('readingAt')
      .where('id', '=', vehicle.id)
      .executeTakeFirstOrThrow();
    // A reading entered since then has already replaced this one.
    if (readingAt && readingAt <= last.at) {
      const odometerKm = Math.max(0, vehicle.odometerKm - last.odometerRaisedKm);
      await fleet.vehicles.save(org.id, [{ id: vehicle.id, odometerKm }]);
    }
  }
  return !restored.removedOn;
}
