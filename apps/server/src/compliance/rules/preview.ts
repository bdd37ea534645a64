// What a new or edited requirement would change: the same plan as saving it, with nothing stored.
import { slicesOf } from '@fleet/core/common';
import { makesUnfit, statusOn, type ChangePreview, type Requirement } from '@fleet/core/compliance';
import type { Scope } from '../scope';
import { planSubject, type Dossier } from '../standing/plan';
import { activeSubjectIds, loadDossiers } from '../standing/reconcile';
import { checkRule } from './changes';

const EXAMPLES = 3;
const READ_SLICE = 500;

function standingUnder(rule: Requirement | undefined, dossier: Dossier, today: string) {
  if (!rule) return undefined;
  const { items, checks } = planSubject([rule], dossier, today);
  const check = checks.find(({ key }) => key === rule.id);
  if (!check) return undefined;
  const item = items.find(({ id }) => id === check.itemId);
  const status = statusOn(today, check);
  return {
    status,
    isUnfit: makesUnfit(status, check.blocksDriving),
    due: item && [item.dueDate, item.dueKm, item.dueHours].join(),
  };
}

type Standing = ReturnType<typeof standingUnder>;

export async function previewRule(
  scope: Scope,
  rule: Requirement,
  before?: Requirement,
): Promise<ChangePreview> {
  await checkRule(scope, rule);
  const pairs: { label: string; was: Standing; will: Standing }[] = [];
  for (const ids of slicesOf(await activeSubjectIds(scope, [rule.subject]), READ_SLICE)) {
    for (const dossier of await loadDossiers(scope, ids, before ? [before, rule] : [rule])) {
      const [was, will] = [before, rule].map((each) => standingUnder(each, dossier, scope.today));
      pairs.push({ label: dossier.who.label, was, will });
    }
  }
  function those(matches: (was: Standing, will: Standing) => unknown) {
    const labels = pairs.filter(({ was, will }) => matches(was, will)).map(({ label }) => label);
    return { count: labels.length, examples: labels.slice(0, EXAMPLES) };
  }
  const becoming = (status: string) =>
    those((was, will) => will?.status === status && was?.status !== status);
  return {
    appliesTo: those((_, will) => will).count,
    added: those((was, will) => will && !was),
    dropped: those((was, will) => was && !will),
    missing: becoming('missing'),
    rescheduled: those((was, will) => was?.due && will?.due && was.due !== will.due),
    nowOverdue: becoming('overdue'),
    nowUnfit: those((was, will) => will?.isUnfit && !was?.isUnfit),
    noLongerUnfit: those((was, will) => was?.isUnfit && !will?.isUnfit),
  };
}
