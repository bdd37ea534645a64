// Excusing one vehicle or driver from a requirement, with a reason.
import { appliesTo, type Requirement } from '@fleet/core/compliance';
import { conflict, found, invalid, type Db } from '@fleet/server/platform';
import { takeTurn, type Scope } from '../scope';
import { reconcile } from '../standing/reconcile';
import { appendHistory } from '../standing/store';
import type { Subject } from '../standing/subjects';
import { requirementById } from './requirements';

export const exemptionsOf = (db: Db, subjectId: string) =>
  db
    .selectFrom('exemptions')
    .selectAll()
    .where('subjectId', '=', subjectId)
    .where('endedOn', 'is', null)
    .execute();

/** Refuses a requirement that does not bind the subject now. */
export async function requireBinding(db: Db, rule: Requirement, who: Subject) {
  if (!appliesTo(rule, who)) {
    throw invalid({ requirementId: `${rule.title} does not apply to ${who.label}` });
  }
  const exemptions = await exemptionsOf(db, who.id);
  if (exemptions.some(({ requirementId }) => requirementId === rule.id)) {
    throw conflict(`${who.label} is exempt from ${rule.title}`);
  }
}

export async function exempt(scope: Scope, rule: Requirement, who: Subject, reason: string) {
  if (rule.builtIn) throw conflict('Nobody can be exempt from holding a driving license');
  await requireBinding(scope.db, rule, who);
  const subjectId = who.id;
  await appendHistory(scope, [
    { subjectId, key: rule.id, title: rule.title, action: 'exempted', note: reason },
  ]);
  return scope.db
    .insertInto('exemptions')
    .values({ subjectId, requirementId: rule.id, reason, since: scope.today })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function endExemption(scope: Scope, id: string) {
  await takeTurn(scope);
  const ended = await scope.db
    .updateTable('exemptions')
    .set({ endedOn: scope.today })
    .where('id', '=', id)
    .where('endedOn', 'is', null)
    .returningAll()
    .executeTakeFirst();
  const { subjectId, requirementId: key } = found(ended, 'Exemption');
  const { title } = await requirementById(scope.db, key);
  await appendHistory(scope, [{ subjectId, key, title, action: 'unexempted' }]);
  await reconcile(scope, [subjectId]);
}
