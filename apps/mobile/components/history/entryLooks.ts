// How each kind of timeline entry shows, and what it is called.
import type { TimelineEntry } from '@fleet/core/tracking';
import { type StatusLook, vehicleStateLooks } from '@/constants';

export const entryLooks = {
  trip: { ...vehicleStateLooks.moving, label: 'Trip' },
  stop: { ...vehicleStateLooks.stopped, label: 'Stop' },
  idle: { ...vehicleStateLooks.idle, label: 'Idling' },
  gap: { ...vehicleStateLooks.offline, label: 'No signal' },
} satisfies Record<TimelineEntry['kind'], StatusLook>;

export const entryTitle = ({ kind, placeName, stopNumber }: TimelineEntry) =>
  kind === 'stop' ? (placeName ?? `Stop ${stopNumber}`) : entryLooks[kind].label;
