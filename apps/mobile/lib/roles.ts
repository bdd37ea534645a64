// The roles, as people read them.
import { roles } from '@fleet/core/common';

export const roleWords = {
  admin: { label: 'Admin', detail: 'Everything, including users, drivers and rules' },
  manager: { label: 'Manager', detail: 'Vehicles, devices, alerts, video and compliance' },
  safety: {
    label: 'Safety officer',
    detail: 'Alerts, video and compliance; cannot change the fleet',
  },
};

export const roleOptions = roles.map((value) => ({ value, ...roleWords[value] }));
