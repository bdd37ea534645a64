// The words that screens, notices and exports use for events.
import type { Severity } from '../common';
import type { EventType } from '../devices';
import type { EventStep } from './events';
import type { EventState } from './workflow';

export const eventTypeLabels: Record<EventType, string> = {
  forward_collision: 'Forward collision',
  lane_departure: 'Lane departure',
  pedestrian: 'Pedestrian',
  fatigue: 'Fatigue',
  distraction: 'Distraction',
  no_seatbelt: 'No seat belt',
  harsh_brake: 'Harsh braking',
  overspeed: 'Overspeed',
};

export const eventStateLabels: Record<EventState, string> = {
  open: 'Open',
  acknowledged: 'Acknowledged',
  assigned: 'Assigned',
  closed: 'Closed',
  false_positive: 'False positive',
};

export const severityLabels: Record<Severity, string> = {
  critical: 'Critical',
  warning: 'Warning',
  info: 'Info',
};

/** One line of an event's history, without the text of a note. */
export function describeStep({ action, userName, text }: EventStep): string {
  const deeds = {
    ack: 'acknowledged it',
    assign: `assigned it to ${text}`,
    close: 'closed it',
    falsePositive: 'marked it a false positive',
    reopen: 'reopened it',
    note: 'added a note',
  };
  return `${userName} ${deeds[action]}`;
}
