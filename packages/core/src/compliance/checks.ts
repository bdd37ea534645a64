// Checks: where one vehicle or driver stands on one requirement, one-off item or consent.
import { appliesTo, type ItemKind, type Requirement, type SubjectTraits } from './requirements';
import { deadlineOf, earliest, stateOn, type ItemDates } from './states';

/** Most urgent first. Beside the item states, a check can be a gap or need nothing further. */
export const checkStatuses = [
  'failed',
  'overdue',
  'missing',
  'due_soon',
  'open',
  'met',
  'exempt',
] as const;
export type CheckStatus = (typeof checkStatuses)[number];

export const checkStatusLabels = {
  failed: 'Failed',
  overdue: 'Overdue',
  missing: 'Missing',
  due_soon: 'Due soon',
  open: 'Open',
  met: 'On file',
  exempt: 'Exempt',
  done: 'Done',
} as const;

/** A subject is compliant while none of its checks has one of these. */
export const breaches: readonly CheckStatus[] = ['failed', 'overdue', 'missing'];

export const CONSENT_KEY = 'consent';
export const CONSENT_TITLE = 'Monitoring consent';

export interface AssessedItem extends ItemDates {
  id: string;
  key: string;
  requirementId: string | null;
  title: string;
  kind: ItemKind;
  blocksDriving: boolean;
  ownerId: string | null;
  failedOn: string | null;
  completedOn: string | null;
}

export interface SubjectFile {
  who: SubjectTraits & { hasConsent: boolean };
  items: AssessedItem[];
  exemptFrom: string[];
}

export interface Check {
  /** Unique within the subject: the requirement's id, a one-off item's key, or `consent`. */
  key: string;
  requirementId: string | null;
  itemId: string | null;
  title: string;
  kind: ItemKind;
  /** Null where the dates decide, so that a stored check stays true as days pass. */
  verdict: 'failed' | 'missing' | 'met' | 'exempt' | null;
  dueOn: string | null;
  /** The first day on which it is overdue or failed. */
  lapsesOn: string | null;
  blocksDriving: boolean;
  ownerId: string | null;
}

const undated = { itemId: null, dueOn: null, lapsesOn: null, ownerId: null };

function pending(item: AssessedItem) {
  const { dueOn, lapsesOn } = deadlineOf(item);
  return {
    itemId: item.id,
    ownerId: item.ownerId,
    verdict: item.failedOn ? ('failed' as const) : null,
    dueOn,
    lapsesOn: earliest(lapsesOn, item.failedOn),
  };
}

function checkRequirement(requirement: Requirement, file: SubjectFile): Check {
  const { id, title, kind, blocksDriving } = requirement;
  const check = { key: id, requirementId: id, title, kind, blocksDriving, ...undated };
  if (file.exemptFrom.includes(id)) return { ...check, verdict: 'exempt' };
  const items = file.items.filter((item) => item.requirementId === id);
  const open = items.find((item) => !item.completedOn);
  if (open) return { ...check, ...pending(open) };
  const met = requirement.renewal === 'once' ? items.at(-1) : undefined;
  return met ? { ...check, itemId: met.id, verdict: 'met' } : { ...check, verdict: 'missing' };
}

const checkOneOff = (item: AssessedItem): Check => ({
  key: item.key,
  requirementId: null,
  title: item.title,
  kind: item.kind,
  blocksDriving: item.blocksDriving,
  ...pending(item),
});

const checkConsent = (hasConsent: boolean): Check => ({
  key: CONSENT_KEY,
  requirementId: null,
  title: CONSENT_TITLE,
  kind: 'license',
  blocksDriving: false,
  verdict: hasConsent ? 'met' : 'missing',
  ...undated,
});

export const checkSubject = (requirements: Requirement[], file: SubjectFile): Check[] => [
  ...requirements
    .filter((requirement) => appliesTo(requirement, file.who))
    .map((requirement) => checkRequirement(requirement, file)),
  ...file.items.filter((item) => !item.requirementId && !item.completedOn).map(checkOneOff),
  ...(file.who.subject === 'driver' ? [checkConsent(file.who.hasConsent)] : []),
];

export function statusOn(
  today: string,
  { verdict, dueOn, lapsesOn }: Pick<Check, 'verdict' | 'dueOn' | 'lapsesOn'>,
): CheckStatus {
  if (verdict) return verdict;
  return dueOn && lapsesOn ? stateOn(today, { dueOn, lapsesOn }) : 'missing';
}

/** A gap is not a lapse: it counts against compliance, but grounds nobody. */
export const makesUnfit = (status: CheckStatus, blocksDriving: boolean) =>
  blocksDriving && (status === 'overdue' || status === 'failed');

export const describeLapse = (title: string, status: CheckStatus) =>
  `${title} ${checkStatusLabels[status].toLowerCase()}`;

/** The app's screen for one check, as notices and mail link to it. */
export const checkLink = ({ subjectId, key }: { subjectId: string; key: string }) =>
  key === CONSENT_KEY
    ? (`/drivers/${subjectId}/consent` as const)
    : (`/compliance/${subjectId}/${key}` as const);
