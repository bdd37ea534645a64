// An item's state, worked out from its dates on reading.
import { countOf, daysBetween, shiftDay } from '../common';

export const DUE_SOON_DAYS = 30;

export const itemStates = ['open', 'due_soon', 'overdue', 'done'] as const;
export type ItemState = (typeof itemStates)[number];

export interface ItemDates {
  dueDate: string;
  /** When recent use says that the distance or hours limit will be reached. */
  forecastOn: string | null;
  /** When the distance or hours limit was found to be passed. */
  limitPassedOn: string | null;
}

export interface Deadline {
  /** The day to plan for: the due date or the usage limit, whichever comes first. */
  dueOn: string;
  /** The first day on which the item is overdue. A forecast alone never brings it forward. */
  lapsesOn: string;
}

export const earliest = (day: string, other: string | null) => (other && other < day ? other : day);

export const deadlineOf = ({ dueDate, forecastOn, limitPassedOn }: ItemDates): Deadline => ({
  dueOn: earliest(dueDate, limitPassedOn ?? forecastOn),
  lapsesOn: earliest(shiftDay(dueDate, 1), limitPassedOn),
});

export function stateOn(today: string, { dueOn, lapsesOn }: Deadline): Exclude<ItemState, 'done'> {
  if (lapsesOn <= today) return 'overdue';
  return daysBetween(today, dueOn) <= DUE_SOON_DAYS ? 'due_soon' : 'open';
}

/** "Due today", "Due in 12 days" or "3 days overdue". */
export function describeDue(today: string, dueOn: string): string {
  const days = daysBetween(today, dueOn);
  if (days === 0) return 'Due today';
  return days > 0 ? `Due in ${countOf(days, 'day')}` : `${countOf(-days, 'day')} overdue`;
}
