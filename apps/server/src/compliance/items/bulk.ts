// One action on many checks. Those that it does not suit are skipped, each with its reason.
import { can } from '@fleet/core/common';
import {
  CONSENT_KEY,
  type BulkForm,
  type BulkResult,
  type Requirement,
} from '@fleet/core/compliance';
import { ApiError, conflict, forbidden, found, isAnyOf } from '@fleet/server/platform';
import { exempt } from '../rules/exemptions';
import { loadRequirements } from '../rules/requirements';
import type { Scope } from '../scope';
import { reconcile } from '../standing/reconcile';
import { loadSubjects, lockSubjects, type Subject } from '../standing/subjects';
import { completeItem, recordFor } from './complete';
import { createItem, editItem } from './edit';
import { openItem } from './lookup';

async function act(scope: Scope, form: BulkForm, who: Subject, key: string, rule?: Requirement) {
  if (key === CONSENT_KEY) throw conflict("Record consent on the driver's consent screen");
  if (form.action === 'exempt') {
    if (!rule) throw conflict('A one-off item has no requirement to be exempt from');
    return exempt(scope, rule, who, form.reason);
  }
  const item = await openItem(scope.db, who.id, key);
  if (form.action === 'assign') {
    if (!item) throw conflict('Set a due date first');
    return editItem(scope, item, { ownerId: form.ownerId });
  }
  if (form.action === 'schedule') {
    const { dueDate } = form;
    if (item) return editItem(scope, item, { dueDate });
    const { id: requirementId, kind } = found(rule, 'Requirement');
    return createItem(scope, who, {
      subject: who.subject,
      subjectId: who.id,
      requirementId,
      kind,
      dueDate,
    });
  }
  return item
    ? completeItem(scope, item, rule, form)
    : recordFor(scope, who, found(rule, 'Requirement'), form);
}

export async function applyBulk(scope: Scope, form: BulkForm): Promise<BulkResult> {
  if (form.action === 'exempt' && !can(scope.user?.role, 'manageRules')) {
    throw forbidden('Only an admin can grant exemptions');
  }
  const { db } = scope;
  const ids = form.checks.map(({ subjectId }) => subjectId);
  await lockSubjects(scope, ids);
  const subjects = await loadSubjects(db, ids);
  const rules = await loadRequirements(db);
  const current = await db
    .selectFrom('complianceChecks')
    .select(['subjectId', 'key', 'title', 'verdict'])
    .where(isAnyOf('subjectId', ids))
    .execute();

  const result: BulkResult = { changed: 0, skipped: [] };
  for (const { subjectId, key } of new Map(
    form.checks.map((ref) => [ref.subjectId + ref.key, ref]),
  ).values()) {
    const who = found(
      subjects.find(({ id }) => id === subjectId),
      'Vehicle or driver',
    );
    const check = current.find((each) => each.subjectId === subjectId && each.key === key);
    try {
      if (!check || check.verdict === 'met' || check.verdict === 'exempt')
        throw conflict('Nothing is due for it');
      await act(
        scope,
        form,
        who,
        key,
        rules.find(({ id }) => id === key),
      );
      result.changed++;
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === 404) throw error;
      result.skipped.push({
        label: check ? `${who.label}, ${check.title}` : who.label,
        reason: error.message,
      });
    }
  }
  await reconcile(scope, ids);
  return result;
}
