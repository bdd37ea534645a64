// Adding, editing and removing requirements, and passing the change on to every subject.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  drivingLicenseRule,
  MAX_REQUIREMENTS,
  requirementDefaults,
  requirementProblems,
  requirementSchema,
  titleKey,
  type Requirement,
  type RequirementRule,
} from '@fleet/core/compliance';
import { conflict, excluded, invalid, isAnyOf, notFound } from '@fleet/server/platform';
import { takeTurn, type Scope } from '../scope';
import { activeSubjectIds, markRound, reconcileInSlices } from '../standing/reconcile';
import { loadRequirements } from './requirements';

type Essentials = Pick<RequirementRule, 'title' | 'subject' | 'kind' | 'renewal'>;
const ruleSchema = requirementSchema.omit({ id: true, builtIn: true });
const editableWhenBuiltIn = ['title', 'warnDays', 'needsDocument', 'blocksDriving', 'reference'];

export const isSameTitle = (one: Essentials, other: Essentials) =>
  one.subject === other.subject && titleKey(one.title) === titleKey(other.title);

export const drafted = (form: Essentials & Partial<RequirementRule>): Requirement => ({
  ...requirementDefaults,
  ...form,
  id: randomUUID(),
  builtIn: false,
});

export function edited(before: Requirement, changes: Partial<RequirementRule>): Requirement {
  const after = { ...before, ...changes };
  if (after.subject !== before.subject) {
    throw invalid({ subject: 'This cannot change. Add another requirement instead.' });
  }
  const fixed = Object.entries(drivingLicenseRule).find(
    ([field, value]) =>
      before.builtIn &&
      !editableWhenBuiltIn.includes(field) &&
      !isDeepStrictEqual(Reflect.get(after, field), value),
  );
  if (fixed)
    throw invalid({ [fixed[0]]: "The driving license always follows each driver's expiry date" });
  return after;
}

export async function checkRule({ db }: Scope, rule: Requirement) {
  const { driverIds } = rule;
  const known = await db
    .selectFrom('drivers')
    .select('id')
    .where(isAnyOf('id', driverIds))
    .execute();
  if (known.length < new Set(driverIds).size) throw notFound('Driver');
  const problems = requirementProblems(rule);
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

/** `change` gives the requirements that it touched. A crash midway is mended by the next round. */
async function changeRules(
  scope: Scope,
  change: (existing: Requirement[]) => Promise<Requirement[]>,
) {
  const touched = await scope.platform.database.transaction(async () => {
    await takeTurn(scope);
    await markRound(scope.db, 'reconciledOn', null);
    return change(await loadRequirements(scope.db));
  });
  const subjectIds = await activeSubjectIds(
    scope,
    touched.map(({ subject }) => subject),
  );
  await reconcileInSlices(
    scope,
    subjectIds,
    touched.map(({ id }) => id),
  );
  return touched;
}

/** Stores the new or edited requirements that `choose` gives. */
export const saveRules = (scope: Scope, choose: (existing: Requirement[]) => Requirement[]) =>
  changeRules(scope, async (existing) => {
    const rules = choose(existing);
    if (new Set([...existing, ...rules].map(({ id }) => id)).size > MAX_REQUIREMENTS) {
      throw conflict(`An organization can have ${MAX_REQUIREMENTS} requirements`);
    }
    for (const rule of rules) {
      if (existing.some((other) => other.id !== rule.id && isSameTitle(other, rule))) {
        throw invalid({ title: 'Another requirement already has this title' });
      }
      await checkRule(scope, rule);
      await scope.db
        .insertInto('requirements')
        .values({
          id: rule.id,
          rule: JSON.stringify(ruleSchema.parse(rule)),
          createdOn: scope.today,
        })
        .onConflict((same) => same.columns(['orgId', 'id']).doUpdateSet(excluded('rule')))
        .execute();
    }
    return rules;
  });

export async function removeRule(scope: Scope, rule: Requirement) {
  if (rule.builtIn) throw conflict('The driving license cannot be removed');
  await changeRules(scope, async () => {
    await scope.db
      .updateTable('requirements')
      .set({ removedOn: scope.today })
      .where('id', '=', rule.id)
      .execute();
    return [rule];
  });
}
