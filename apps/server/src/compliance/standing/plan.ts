// Works out, without touching the database, what a subject's items and checks should be.
import {
  appliesTo,
  checkSubject,
  DUE_SOON_DAYS,
  forecastDay,
  isPastLimit,
  nextLimits,
  nextSchedule,
  titleKey,
  type DailyUse,
  type Meters,
  type Requirement,
} from '@fleet/core/compliance';
import type { Item, StoredCheck } from '../schema';
import { movedTo, newItem } from './store';
import type { Subject } from './subjects';

export interface Dossier {
  who: Subject;
  /** The open items, and the completed ones of once-only requirements. */
  items: Item[];
  exemptFrom: string[];
  /** Only for a vehicle that has, or may get, a limit by use. */
  usage?: Meters & DailyUse;
}

export const openItemOf = (items: readonly Item[], requirementId: string) =>
  items.find((item) => item.requirementId === requirementId && !item.completedOn);

/** The fields that an item takes from its requirement. */
export const ruledBy = ({ id, title, kind, blocksDriving }: Requirement) => ({
  key: id,
  requirementId: id,
  title,
  kind,
  blocksDriving,
});

/** A gap is filled by a one-off item of the same title, such as one imported beforehand. */
function candidateFor(rule: Requirement, { who, items }: Dossier, today: string) {
  const open = openItemOf(items, rule.id);
  if (rule.builtIn && who.licenseExpiry) {
    const { subject, id: subjectId, licenseExpiry: dueDate } = who;
    return open
      ? movedTo(open, dueDate)
      : newItem({ subject, subjectId, dueDate, openedOn: today, ...ruledBy(rule) });
  }
  return (
    open ??
    items.find((item) => !item.requirementId && titleKey(item.title) === titleKey(rule.title))
  );
}

function followRule(item: Item, rule: Requirement): Item {
  const { basis } = item;
  const schedule = basis && !item.dateIsPinned && nextSchedule(rule, basis);
  return {
    ...(schedule ? { ...movedTo(item, schedule.dueDate), ...schedule } : item),
    ...(basis && !item.limitsArePinned && nextLimits(rule, basis)),
    ...ruledBy(rule),
  };
}

function followUsage(item: Item, usage: Dossier['usage'], today: string): Item {
  if (item.completedOn) return item;
  const isPast = usage && isPastLimit(item, usage);
  return {
    ...item,
    limitPassedOn: isPast ? (item.limitPassedOn ?? today) : null,
    forecastOn: usage && !isPast ? forecastDay(today, item, usage, usage) : null,
    remindedStep: item.limitPassedOn && !isPast ? 0 : item.remindedStep,
  };
}

function describeChecks(rules: Requirement[], dossier: Dossier, today: string): StoredCheck[] {
  const { who, items } = dossier;
  const hasConsent = who.consentAt !== null && who.consentAt <= today;
  return checkSubject(rules, { ...dossier, who: { ...who, hasConsent } }).map((check) => ({
    ...check,
    subject: who.subject,
    subjectId: who.id,
    subjectLabel: who.label,
    subjectSort: who.sortKey,
    group: who.group,
    words: `${who.label} ${who.detail.replace(/^License /, '')} ${check.title}`.toLowerCase(),
    byUse: items.some(
      ({ id, dueDate }) => id === check.itemId && (check.dueOn ?? dueDate) < dueDate,
    ),
    warnDays: rules.find(({ id }) => id === check.key)?.warnDays ?? DUE_SOON_DAYS,
  }));
}

export function planSubject(rules: Requirement[], dossier: Dossier, today: string) {
  if (!dossier.who.active) return { items: dossier.items, checks: [] };
  const planned = new Map(dossier.items.map((item) => [item.id, item]));
  for (const rule of rules.filter((each) => appliesTo(each, dossier.who))) {
    const item = candidateFor(rule, dossier, today);
    if (item) planned.set(item.id, followRule(item, rule));
  }
  const items = [...planned.values()].map((item) => followUsage(item, dossier.usage, today));
  return { items, checks: describeChecks(rules, { ...dossier, items }, today) };
}
