// Requirements: the rules that an admin sets, whom they apply to, and their routes.
import { z } from 'zod';
import { crudRoutes, defineRoute, idParams, idSchema, optionalText, requiredText } from '../common';
import { vehicleTypeSchema, type VehicleType } from '../fleet';
import { intervalSchema, renewals } from './recurrence';
import { DUE_SOON_DAYS } from './states';

export const subjectTypes = ['vehicle', 'driver'] as const;
export const subjectTypeSchema = z.enum(subjectTypes);
export type SubjectType = z.infer<typeof subjectTypeSchema>;

const itemKinds = ['license', 'inspection', 'service', 'coaching'] as const;
export const itemKindSchema = z.enum(itemKinds);
export type ItemKind = z.infer<typeof itemKindSchema>;

export const itemKindLabels = {
  license: 'Document',
  inspection: 'Inspection',
  service: 'Service',
  coaching: 'Coaching',
} as const;

export const presetSetIds = ['general', 'us', 'gb', 'eu'] as const;
export type PresetSetId = (typeof presetSetIds)[number];

export const MAX_REQUIREMENTS = 100;

const positive = (max: number) =>
  z.number('Enter a number').positive('Use more than 0').max(max, 'That is too much').nullable();

/** An empty list of types, groups or drivers means all of them. */
const requirementFields = z.object({
  title: requiredText(100),
  subject: subjectTypeSchema,
  kind: itemKindSchema,
  vehicleTypes: z.array(vehicleTypeSchema).max(5),
  groups: z.array(requiredText(100)).max(200),
  driverIds: z.array(idSchema).max(5000),
  renewal: z.enum(renewals),
  every: intervalSchema.nullable(),
  everyKm: positive(5_000_000),
  everyHours: positive(100_000),
  warnDays: z.int('Enter a whole number').min(0, 'Use 0 to 365').max(365, 'Use 0 to 365'),
  needsDocument: z.boolean(),
  blocksDriving: z.boolean(),
  reference: optionalText(300).transform((text) => text ?? null),
});
export type RequirementRule = z.output<typeof requirementFields>;

export const requirementDefaults = {
  vehicleTypes: [],
  groups: [],
  driverIds: [],
  every: null,
  everyKm: null,
  everyHours: null,
  warnDays: DUE_SOON_DAYS,
  needsDocument: false,
  blocksDriving: false,
  reference: null,
} satisfies Partial<RequirementRule>;

/** What makes a whole rule contradictory, by field. */
export function requirementProblems(rule: RequirementRule): Record<string, string> {
  const problems: Record<string, string> = {};
  const counted = rule.renewal === 'completion' || rule.renewal === 'due_date';
  if (counted && !rule.every) problems.every = 'Say how often it recurs';
  for (const limit of ['everyKm', 'everyHours'] as const) {
    if (rule[limit] !== null && !(counted && rule.subject === 'vehicle')) {
      problems[limit] = 'Only a vehicle requirement with an interval can fall due by use';
    }
  }
  const foreign = { vehicle: ['driverIds'], driver: ['vehicleTypes', 'groups'] } as const;
  for (const list of foreign[rule.subject]) {
    if (rule[list].length > 0) problems[list] = `Not for a ${rule.subject} requirement`;
  }
  return problems;
}

export const requirementSchema = requirementFields.extend({
  id: z.string(),
  reference: z.string().nullable(),
  /** The driving license, which follows each driver's `licenseExpiry`. */
  builtIn: z.boolean(),
});
export type Requirement = z.infer<typeof requirementSchema>;

const requirementChanges = requirementFields.extend({ reference: optionalText(300) }).partial();
export const requirementForm = requirementChanges.extend(
  requirementFields.pick({ title: true, subject: true, kind: true, renewal: true }).shape,
);

export interface SubjectTraits {
  id: string;
  subject: SubjectType;
  type: VehicleType | null;
  group: string | null;
}

const allows = <Value>(list: Value[], value: Value | null) =>
  list.length === 0 || (value !== null && list.includes(value));

export const appliesTo = (rule: RequirementRule, who: SubjectTraits) =>
  rule.subject === who.subject &&
  allows(rule.vehicleTypes, who.type) &&
  allows(rule.groups, who.group) &&
  allows(rule.driverIds, who.id);

const affected = z.object({ count: z.number(), examples: z.array(z.string()) });

const changePreviewSchema = z.object({
  appliesTo: z.number(),
  added: affected,
  dropped: affected,
  missing: affected,
  rescheduled: affected,
  nowOverdue: affected,
  nowUnfit: affected,
  noLongerUnfit: affected,
});
export type ChangePreview = z.infer<typeof changePreviewSchema>;

const changes = ['requirements', 'compliance'] as const;

export const requirementRoutes = {
  ...crudRoutes({
    path: '/requirements',
    one: 'a compliance requirement',
    many: 'compliance requirements',
    write: 'manageRules',
    entity: requirementSchema,
    filter: z.object({ subject: subjectTypeSchema.optional() }),
    create: requirementForm,
    update: requirementChanges,
    reads: ['requirements'],
    changes,
  }),
  previewNew: defineRoute({
    method: 'POST',
    path: '/requirements/preview',
    summary: 'See what adding a requirement would change',
    access: 'manageRules',
    body: requirementForm,
    response: changePreviewSchema,
  }),
  previewChange: defineRoute({
    method: 'POST',
    path: '/requirements/:id/preview',
    summary: 'See what editing a requirement would change',
    access: 'manageRules',
    params: idParams,
    body: requirementChanges,
    response: changePreviewSchema,
  }),
  adopt: defineRoute({
    method: 'POST',
    path: '/requirements/presets',
    summary: 'Adopt a preset set, or some of it by title; those already adopted are skipped',
    access: 'manageRules',
    body: z.object({
      set: z.enum(presetSetIds),
      titles: z.array(z.string().max(100)).min(1, 'Choose at least one').max(50).optional(),
    }),
    response: z.object({ items: z.array(requirementSchema) }),
    changes,
  }),
};
