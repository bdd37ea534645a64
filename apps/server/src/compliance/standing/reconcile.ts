// Brings subjects' items and checks in step with the requirements. Safe to repeat at any time.
import { isDeepStrictEqual } from 'node:util';
import { lookupBy, slicesOf } from '@fleet/core/common';
import { recursByUse, type Requirement } from '@fleet/core/compliance';
import { excluded, isAnyOf, type Db, type Tables } from '@fleet/server/platform';
import { loadRequirements } from '../rules/requirements';
import { takeTurn, type Scope } from '../scope';
import { planSubject, type Dossier } from './plan';
import { appendHistory, datingEntries, isAmong, putItems, replaceChecks } from './store';
import { loadSubjects, selectSubjects } from './subjects';
import { usageOf } from './usage';

/** Subjects per transaction, so that the embedded database stays free for positions. */
export const SLICE = 100;

export async function loadDossiers(
  scope: Scope,
  ids: readonly string[],
  rules: Requirement[],
): Promise<Dossier[]> {
  const { db } = scope;
  const idsOf = (wanted: Requirement[]) => wanted.map(({ id }) => id);
  const onceOnly = idsOf(rules.filter(({ renewal }) => renewal === 'once'));
  const subjects = await loadSubjects(db, ids);
  const items = await db
    .selectFrom('complianceItems')
    .selectAll()
    .where(isAnyOf('subjectId', ids))
    .where('removedOn', 'is', null)
    .where(isAmong(idsOf(rules)))
    .where((is) => is.or([is('completedOn', 'is', null), isAnyOf('requirementId', onceOnly)]))
    .orderBy('completedOn')
    .execute();
  const exemptions = await db
    .selectFrom('exemptions')
    .select(['subjectId', 'requirementId'])
    .where(isAnyOf('subjectId', ids))
    .where('endedOn', 'is', null)
    .execute();
  const meteredRules = idsOf(rules.filter(recursByUse));
  const metered = items.filter(
    (item) =>
      (item.dueKm ?? item.dueHours) !== null || (item.basis && meteredRules.includes(item.key)),
  );
  const usage = await usageOf(
    scope,
    metered.map(({ subjectId }) => subjectId),
  );
  const itemsOf = lookupBy(items, ({ subjectId }) => subjectId);
  const exemptionsOf = lookupBy(exemptions, ({ subjectId }) => subjectId);
  return subjects.map((who) => ({
    who,
    items: itemsOf(who.id),
    exemptFrom: exemptionsOf(who.id).map(({ requirementId }) => requirementId),
    usage: usage.get(who.id),
  }));
}

type Round = Exclude<keyof Tables['complianceRounds'], 'orgId'>;

export const markRound = (db: Db, round: Round, day: string | null) =>
  db
    .insertInto('complianceRounds')
    .values({ [round]: day })
    .onConflict((org) => org.column('orgId').doUpdateSet(excluded(round)))
    .execute();

/** `only` limits the work to some requirements, removed ones included. */
export function reconcile(scope: Scope, subjectIds: readonly string[], only?: readonly string[]) {
  return scope.platform.database.transaction(async () => {
    await takeTurn(scope);
    const rules = (await loadRequirements(scope.db)).filter(({ id }) => only?.includes(id) ?? true);
    const dossiers = await loadDossiers(scope, subjectIds, rules);
    const stored = new Map(dossiers.flatMap(({ items }) => items).map((item) => [item.id, item]));
    const plans = dossiers.map((dossier) => planSubject(rules, dossier, scope.today));
    const changed = plans
      .flatMap(({ items }) => items)
      .filter((item) => !isDeepStrictEqual(item, stored.get(item.id)));
    await putItems(scope, changed);
    await appendHistory(
      scope,
      changed.flatMap((item) => datingEntries(stored.get(item.id), item)),
    );
    await replaceChecks(
      scope,
      subjectIds,
      plans.flatMap(({ checks }) => checks),
      only,
    );
    await markRound(scope.db, 'remindedOn', null);
  });
}

export async function activeSubjectIds({ db }: Scope, types: readonly string[]) {
  const rows = await selectSubjects(db)
    .select('id')
    .where('active', '=', true)
    .where(isAnyOf('subject', types))
    .execute();
  return rows.map(({ id }) => id);
}

/** Call it outside a transaction: it commits slice by slice. */
export async function reconcileInSlices(
  scope: Scope,
  subjectIds: readonly string[],
  only?: readonly string[],
) {
  for (const slice of slicesOf(subjectIds, SLICE)) {
    scope.platform.lifecycle.stopping.throwIfAborted();
    await reconcile(scope, slice, only);
  }
  scope.platform.live.changed(scope.org.id, ['compliance']);
}
