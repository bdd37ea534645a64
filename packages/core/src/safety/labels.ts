// The words that screens, notices and exports use for events.
import type { Severity } from '../common';
import type { EventType } from '../devices';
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
