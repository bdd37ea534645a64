// A requirement as its form holds it: distances in the organization's unit, and blanks allowed.
import { fromKm, roundTo, toKm, type DistanceUnit } from '@fleet/core/common';
import { intervalSchema, requirementSchema, type RequirementRule } from '@fleet/core/compliance';
import { z } from 'zod';

export const ruleDraft = requirementSchema
  .omit({ id: true, builtIn: true })
  .extend({
    every: z.object({
      count: intervalSchema.shape.count.nullable(),
      unit: intervalSchema.shape.unit,
    }),
  })
  .refine(({ renewal, every }) => every.count || renewal === 'once' || renewal === 'printed', {
    path: ['every', 'count'],
    error: 'Say how often it recurs',
  });
export type RuleEntries = z.input<typeof ruleDraft>;
export type RuleDraft = z.output<typeof ruleDraft>;

const shownDistance = (km: number | null, unit: DistanceUnit) => km && roundTo(fromKm(km, unit), 0);

export const draftOf = (rule: RequirementRule, unit: DistanceUnit): RuleDraft => ({
  ...rule,
  every: rule.every ?? { count: null, unit: 'month' },
  everyKm: shownDistance(rule.everyKm, unit),
});

/** Drops what the form was hiding, and keeps an untouched distance exact. */
export function ruleOf(
  draft: RuleDraft,
  before: RequirementRule,
  unit: DistanceUnit,
): RequirementRule {
  const { subject, renewal, every } = draft;
  const isMetered = subject === 'vehicle' && (renewal === 'completion' || renewal === 'due_date');
  const everyKm =
    draft.everyKm === shownDistance(before.everyKm, unit)
      ? before.everyKm
      : draft.everyKm && toKm(draft.everyKm, unit);
  return {
    ...draft,
    ...(subject === 'vehicle' ? { driverIds: [] } : { vehicleTypes: [], groups: [] }),
    every: every.count && renewal !== 'once' ? { count: every.count, unit: every.unit } : null,
    everyKm: isMetered ? everyKm : null,
    everyHours: isMetered ? draft.everyHours : null,
  };
}
