// How safety events show: a glyph for each type, and a look for each state.
import type { EventType } from '@fleet/core/devices';
import { eventStateLabels, type EventState } from '@fleet/core/safety';
import type { IconName, StatusLook } from './status';

export const eventTypeIcons: Record<EventType, IconName> = {
  forward_collision: 'car-outline',
  lane_departure: 'swap-horizontal-outline',
  pedestrian: 'walk-outline',
  fatigue: 'moon-outline',
  distraction: 'eye-off-outline',
  no_seatbelt: 'body-outline',
  harsh_brake: 'hand-left-outline',
  overspeed: 'speedometer-outline',
};

export const eventStateLooks: Record<EventState, StatusLook> = {
  open: { label: eventStateLabels.open, color: 'info', icon: 'ellipse-outline' },
  acknowledged: { label: eventStateLabels.acknowledged, color: 'neutral', icon: 'checkmark' },
  assigned: { label: eventStateLabels.assigned, color: 'neutral', icon: 'person' },
  closed: { label: eventStateLabels.closed, color: 'good', icon: 'checkmark-done' },
  false_positive: { label: eventStateLabels.false_positive, color: 'neutral', icon: 'ban' },
};

export const pendingLook: StatusLook = {
  label: 'Pending',
  color: 'neutral',
  icon: 'cloud-upload-outline',
};

/** Widths of the inbox's columns at a desk, and how far a row travels to acknowledge. */
export const inboxSize = { severity: 80, time: 140, state: 116, action: 152, swipe: 128 } as const;
