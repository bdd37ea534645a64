// Opening, editing and removing items.
import { fromKm } from '@fleet/core/common';
import {
  itemKindLabels,
  type ItemChanges,
  type ItemForm,
  type Requirement,
} from '@fleet/core/compliance';
import { conflict, invalid, notFound } from '@fleet/server/platform';
import { requireBinding } from '../rules/exemptions';
import { LICENSE_ID, requirementById } from '../rules/requirements';
import type { Item } from '../schema';
import type { Scope } from '../scope';
import { ruledBy } from '../standing/plan';
import {
  appendHistory,
  datingEntries,
  entryFor,
  movedTo,
  newItem,
  putItems,
} from '../standing/store';
import type { Subject } from '../standing/subjects';
import { openItem } from './lookup';

const fieldNames = {
  title: 'title',
  kind: 'kind',
  dueKm: 'distance limit',
  dueHours: 'hours limit',
  blocksDriving: 'effect on fitness',
  ownerId: 'owner',
} as const;

type Field = keyof typeof fieldNames;

const isLimit = (field: Field) => field === 'dueKm' || field === 'dueHours';

function describeChange({ org }: Scope, field: Field, before: Item, after: Item): string {
  if (!isLimit(field)) return fieldNames[field];
  const [from, to] = [before[field], after[field]].map((limit) => {
    if (limit === null) return 'none';
    const [figure, unit] = field === 'dueKm' ? [fromKm(limit, org.unit), org.unit] : [limit, 'h'];
    return `${Math.round(figure).toLocaleString('en')} ${unit}`;
  });
  return `${fieldNames[field]} from ${from} to ${to}`;
}

export function requireOpen(item: Item): void {
  if (item.completedOn) throw conflict('This item is already done');
}

/** The driver's record follows their license item. */
export async function syncLicenses({ fleet, org }: Scope, items: readonly Item[]) {
  const licenses = items.filter(({ requirementId }) => requirementId === LICENSE_ID);
  await fleet.drivers.save(
    org.id,
    licenses.map(({ subjectId, dueDate }) => ({ id: subjectId, licenseExpiry: dueDate })),
  );
}

async function checkChanges(
  { accounts, org }: Scope,
  subject: Item['subject'],
  changes: ItemChanges,
) {
  if (changes.ownerId) await accounts.user(org.id, changes.ownerId);
  for (const limit of ['dueKm', 'dueHours'] as const) {
    if (subject === 'driver' && typeof changes[limit] === 'number') {
      throw invalid({ [limit]: 'Only a vehicle can fall due by use' });
    }
  }
}

export const itemForRule = ({ today }: Scope, rule: Requirement, who: Subject, dueDate: string) =>
  newItem({ subject: who.subject, subjectId: who.id, dueDate, openedOn: today, ...ruledBy(rule) });

export async function createItem(scope: Scope, who: Subject, form: ItemForm): Promise<Item> {
  const { requirementId, title, ...fields } = form;
  if (who.subject !== form.subject)
    throw notFound(form.subject === 'vehicle' ? 'Vehicle' : 'Driver');
  await checkChanges(scope, who.subject, fields);
  const rule = requirementId ? await requirementById(scope.db, requirementId) : undefined;
  if (rule) {
    await requireBinding(scope.db, rule, who);
    if (await openItem(scope.db, who.id, rule.id))
      throw conflict(`${who.label} already has an open ${rule.title}`);
  }
  const item = newItem({
    blocksDriving: form.kind === 'inspection',
    ...fields,
    title: title ?? itemKindLabels[form.kind],
    openedOn: scope.today,
    ...(rule && ruledBy(rule)),
  });
  await putItems(scope, [item]);
  await appendHistory(scope, datingEntries(undefined, item));
  return item;
}

export async function editItem(scope: Scope, before: Item, changes: ItemChanges) {
  requireOpen(before);
  await checkChanges(scope, before.subject, changes);
  const { dueDate = before.dueDate, ...rest } = changes;
  const item = { ...movedTo(before, dueDate), ...rest };
  const differing = (Object.keys(fieldNames) as Field[]).filter(
    (field) => item[field] !== before[field],
  );
  const ruled = differing.find((field) => ['title', 'kind', 'blocksDriving'].includes(field));
  if (ruled && before.requirementId) throw invalid({ [ruled]: 'Its requirement sets this' });
  item.dateIsPinned ||= dueDate !== before.dueDate;
  item.limitsArePinned ||= differing.some(isLimit);

  const described = differing.map((field) => describeChange(scope, field, before, item));
  const edit = entryFor(item, 'edited', {
    note: `Changed the ${described.join(', ')}`,
    // An audit of the days before must still find the old limit passed.
    previousDueDate: differing.some(isLimit) ? before.limitPassedOn : null,
  });
  await putItems(scope, [item]);
  await appendHistory(scope, [
    ...datingEntries(before, item),
    ...(differing.length > 0 ? [edit] : []),
  ]);
  if (dueDate !== before.dueDate) await syncLicenses(scope, [item]);
}

export async function removeItem(scope: Scope, item: Item) {
  if (item.completedOn) throw conflict('A completed item is part of the record. Undo it instead.');
  if (item.requirementId === LICENSE_ID) {
    throw conflict("A license item follows the driver's expiry date and cannot be removed");
  }
  await putItems(scope, [{ ...item, removedOn: scope.today }]);
  await appendHistory(scope, [entryFor(item, 'removed')]);
}
