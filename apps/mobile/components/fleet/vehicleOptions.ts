// A vehicle's types and statuses, as choices.
import { vehicleStatuses, vehicleStatusLabels, vehicleTypes } from '@fleet/core/fleet';
import { vehicleTypeLooks } from '@/constants';

export const vehicleTypeOptions = vehicleTypes.map((value) => ({
  value,
  label: vehicleTypeLooks[value].label,
}));

export const vehicleStatusOptions = vehicleStatuses.map((value) => ({
  value,
  label: vehicleStatusLabels[value],
}));
