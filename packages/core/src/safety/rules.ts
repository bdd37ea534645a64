// Alert rules, and the severity that an event gets on arrival.
import { z } from 'zod';
import { crudRoutes, orgIdSchema, pageQuery, severitySchema, type Severity } from '../common';
import { eventTypeSchema, type EventType } from '../devices';

const criticalTypes: readonly EventType[] = ['forward_collision', 'pedestrian', 'fatigue'];

export const defaultSeverity = (type: EventType): Severity =>
  criticalTypes.includes(type) ? 'critical' : 'warning';

/** A critical type never goes below warning. */
export const allowedSeverities = (type: EventType): Severity[] =>
  criticalTypes.includes(type) ? ['critical', 'warning'] : ['critical', 'warning', 'info'];

export function severityOf(type: EventType, rule?: { minSeverity: Severity }): Severity {
  if (!rule) return defaultSeverity(type);
  return allowedSeverities(type).includes(rule.minSeverity) ? rule.minSeverity : 'warning';
}

const alertRuleSchema = z.object({
  id: z.string(),
  orgId: orgIdSchema,
  type: eventTypeSchema,
  minSeverity: severitySchema,
  /** A disabled rule still stores its events, and notifies nobody. */
  enabled: z.boolean(),
  speedOverKmh: z.number().nullable(),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;

export const alertRuleForm = z.object({
  type: eventTypeSchema,
  minSeverity: severitySchema.optional(),
  enabled: z.boolean().optional(),
  speedOverKmh: z
    .number('Enter a number')
    .min(5, 'Enter a higher speed')
    .max(300, 'Enter a lower speed')
    .nullish(),
});

/** An organization has at most one rule for each type. A type without one has its defaults. */
export const alertRuleRoutes = crudRoutes({
  path: '/alert-rules',
  one: 'an alert rule',
  many: 'alert rules',
  write: 'manageRules',
  entity: alertRuleSchema,
  filter: pageQuery,
  create: alertRuleForm,
  update: alertRuleForm.partial(),
  reads: ['alertRules'],
  changes: ['alertRules'],
});
