// Looks and sizes of the compliance screens.
import { checkStatusLabels as labels } from '@fleet/core/compliance';
import { complianceLooks, type IconName, type StatusLook } from './status';

export const checkLooks = {
  ...complianceLooks,
  failed: { label: labels.failed, color: 'critical', icon: 'close-circle' },
  missing: { label: labels.missing, color: 'text', icon: 'help-circle' },
  met: { ...complianceLooks.done, label: labels.met },
  exempt: { label: labels.exempt, color: 'neutral', icon: 'remove-circle-outline' },
} as const satisfies Record<keyof typeof labels, StatusLook>;

export const unfitLook = {
  label: 'Unfit to drive',
  color: 'critical',
  icon: 'hand-left',
} as const satisfies StatusLook;

export const subjectIcons = {
  vehicle: 'bus-outline',
  driver: 'person-outline',
} as const satisfies Record<string, IconName>;

export const kindIcons = {
  license: 'document-text-outline',
  inspection: 'clipboard-outline',
  service: 'construct-outline',
  coaching: 'school-outline',
} as const satisfies Record<string, IconName>;

export const complianceSize = {
  sparkline: 56,
  button: 128,
  statusColumn: 104,
  actionColumn: 112,
  gridSubject: 220,
  gridCell: 128,
  calendarDay: 56,
  calendarDayDesk: 84,
} as const;
