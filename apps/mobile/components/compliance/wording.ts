// How a check's timing reads in lists.
import { CONSENT_KEY, describeDue, type CheckLine } from '@fleet/core/compliance';
import { formatDay } from '@/lib/format';

export function timingOf({ status, dueOn, byUse, key }: CheckLine, today: string): string {
  if (status === 'failed') return 'Needs a retest';
  if (status === 'exempt') return 'Not required';
  if (status === 'met') return 'Nothing further due';
  if (!dueOn) return key === CONSENT_KEY ? 'No consent on record' : 'No record';
  if (byUse) return status === 'overdue' ? 'Past its usage limit' : `Around ${formatDay(dueOn)}`;
  return status === 'open' ? `Due ${formatDay(dueOn)}` : describeDue(today, dueOn);
}

export const optionsOf = <Value extends string>(labels: Record<Value, string>) =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

export const subjectOptions = optionsOf({ vehicle: 'Vehicles', driver: 'Drivers' });
