// A requirement in words.
import type { DistanceUnit } from '@fleet/core/common';
import { describeRecurrence, type RequirementRule } from '@fleet/core/compliance';
import { vehicleTypeLooks } from '@/constants';
import { countOf } from '@/lib/format';

function scopeOf({ subject, vehicleTypes, groups, driverIds }: RequirementRule): string {
  if (subject === 'driver') {
    return driverIds.length > 0 ? countOf(driverIds.length, 'driver') : 'All drivers';
  }
  const types = vehicleTypes.map((type) => vehicleTypeLooks[type].label).join(', ');
  return `${types || 'All vehicles'}${groups.length > 0 ? ` in ${groups.join(', ')}` : ''}`;
}

export const describeRule = (rule: RequirementRule, unit: DistanceUnit) =>
  `${scopeOf(rule)} · ${describeRecurrence(rule, unit)}`;

export const NOT_LEGAL_ADVICE =
  'Presets are starting points, not legal advice. Check each against the rules that apply to you.';
