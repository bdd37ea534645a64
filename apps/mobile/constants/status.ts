// How each state shows: always a color, a glyph and a word together.
import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from './colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface StatusLook {
  label: string;
  color: ColorName;
  icon: IconName;
}

export const vehicleStateLooks = {
  moving: { label: 'Moving', color: 'good', icon: 'navigate' },
  idle: { label: 'Idle', color: 'warning', icon: 'pause' },
  stopped: { label: 'Stopped', color: 'info', icon: 'stop' },
  offline: { label: 'Offline', color: 'neutral', icon: 'ban' },
  none: { label: 'No position yet', color: 'neutral', icon: 'help' },
} as const satisfies Record<string, StatusLook>;

export const severityLooks = {
  critical: { label: 'Critical', color: 'critical', icon: 'alert-circle' },
  warning: { label: 'Warning', color: 'warning', icon: 'warning' },
  info: { label: 'Info', color: 'info', icon: 'information-circle' },
} as const satisfies Record<string, StatusLook>;

export const complianceLooks = {
  done: { label: 'Done', color: 'good', icon: 'checkmark-circle' },
  due_soon: { label: 'Due soon', color: 'warning', icon: 'time' },
  open: { label: 'Open', color: 'info', icon: 'ellipse-outline' },
  overdue: { label: 'Overdue', color: 'critical', icon: 'alert-circle' },
} as const satisfies Record<string, StatusLook>;

export const vehicleTypeLooks = {
  car: { label: 'Car', icon: 'car-sport-outline' },
  van: { label: 'Van', icon: 'car-outline' },
  truck: { label: 'Truck', icon: 'cube-outline' },
  bus: { label: 'Bus', icon: 'bus-outline' },
  other: { label: 'Other', icon: 'shapes-outline' },
} as const satisfies Record<string, Omit<StatusLook, 'color'>>;
