// Compliance items: shape, forms and routes.
import { z } from 'zod';
import {
  crudRoutes,
  daySchema,
  defineRoute,
  idParams,
  idSchema,
  optionalText,
  orgIdSchema,
  pageQuery,
  requiredText,
} from '../common';
import { documentIdsSchema, exemptionReason } from './records';
import { itemKindSchema, subjectTypeSchema } from './requirements';
import { itemStates } from './states';

const complianceItemSchema = z.object({
  id: z.string(),
  orgId: orgIdSchema,
  subject: subjectTypeSchema,
  subjectId: z.string(),
  subjectLabel: z.string(),
  kind: itemKindSchema,
  title: z.string(),
  requirementId: z.string().nullable(),
  /** Shared by an item and its renewals; filters their history. */
  key: z.string(),
  state: z.enum(itemStates),
  dueDate: z.string(),
  dueKm: z.number().nullable(),
  dueHours: z.number().nullable(),
  forecastOn: z.string().nullable(),
  limitPassedOn: z.string().nullable(),
  /** A failed item stays open until it is passed. */
  failedOn: z.string().nullable(),
  completedOn: z.string().nullable(),
  nextItemId: z.string().nullable(),
  blocksDriving: z.boolean(),
  /** False while its subject is archived, retired, exempt or outside its requirement. */
  tracked: z.boolean(),
  ownerId: z.string().nullable(),
  ownerName: z.string().nullable(),
});
export type ComplianceItem = z.infer<typeof complianceItemSchema>;

const amount = (max: number) =>
  z.number('Enter a number').min(0, 'Use 0 or more').max(max, 'That is too much').nullish();

export const itemChanges = z
  .object({
    kind: itemKindSchema,
    title: requiredText(100),
    dueDate: daySchema,
    dueKm: amount(20_000_000),
    dueHours: amount(1_000_000),
    blocksDriving: z.boolean(),
    ownerId: idSchema.nullable(),
  })
  .partial();
export type ItemChanges = z.output<typeof itemChanges>;

export const itemForm = itemChanges.extend({
  subject: subjectTypeSchema,
  subjectId: idSchema,
  kind: itemKindSchema,
  dueDate: daySchema,
  title: optionalText(100),
  /** Without it, a title that names one of the subject's requirements does the same. */
  requirementId: idSchema.nullish(),
});
export type ItemForm = z.output<typeof itemForm>;

export const completionForm = z.object({
  completedOn: daySchema.nullish(),
  nextDueDate: daySchema.nullish(),
  passed: z.boolean().optional(),
  odometerKm: amount(10_000_000),
  cost: amount(1_000_000_000),
  note: optionalText(2000),
  documentIds: documentIdsSchema.optional(),
});
export type Completion = z.output<typeof completionForm>;

export const MAX_BULK = 200;

const checkRefs = z
  .array(z.object({ subjectId: idSchema, key: idSchema }))
  .min(1, 'Select at least one')
  .max(MAX_BULK, `Select at most ${MAX_BULK}`);

export const bulkForm = z.discriminatedUnion('action', [
  z.object({ action: z.literal('assign'), checks: checkRefs, ownerId: idSchema.nullable() }),
  z.object({ action: z.literal('schedule'), checks: checkRefs, dueDate: daySchema }),
  z.object({ action: z.literal('exempt'), checks: checkRefs, reason: exemptionReason }),
  completionForm
    .pick({ completedOn: true, nextDueDate: true, note: true, documentIds: true })
    .extend({ action: z.literal('complete'), checks: checkRefs }),
]);
export type BulkForm = z.output<typeof bulkForm>;

const bulkResultSchema = z.object({
  changed: z.number(),
  skipped: z.array(z.object({ label: z.string(), reason: z.string() })),
});
export type BulkResult = z.infer<typeof bulkResultSchema>;

// Renewing a license changes the driver, and an odometer reading the vehicle.
const changes = ['compliance', 'drivers', 'vehicles'] as const;
const action = { method: 'POST', access: 'handleCompliance', changes } as const;
const itemAction = { ...action, params: idParams, response: complianceItemSchema };

export const complianceRoutes = {
  ...crudRoutes({
    path: '/compliance',
    one: 'a compliance item',
    many: 'compliance items by due date, or the done ones newest first',
    write: 'handleCompliance',
    entity: complianceItemSchema,
    filter: pageQuery.extend({
      subject: subjectTypeSchema.optional(),
      subjectId: idSchema.optional(),
      key: idSchema.optional(),
      kind: itemKindSchema.optional(),
      state: z.enum(itemStates).optional(),
    }),
    create: itemForm,
    update: itemChanges.extend({
      /** Worked out from the due date; taken only so that an item can be sent back as it was read. */
      state: z.enum(itemStates).exclude(['done'], 'Use POST /compliance/:id/complete').optional(),
    }),
    reads: ['compliance'],
    changes,
  }),
  complete: defineRoute({
    ...itemAction,
    path: '/compliance/:id/complete',
    summary: 'Complete or fail a compliance item',
    body: completionForm.prefault({}),
  }),
  undo: defineRoute({
    ...action,
    path: '/compliance/:id/undo',
    summary: "Take back an item's last completion or failure",
    params: idParams,
    /** Null where the item came from that very record, and the gap is back. */
    response: z.object({ item: complianceItemSchema.nullable() }),
  }),
  attach: defineRoute({
    ...itemAction,
    path: '/compliance/:id/documents',
    summary: 'Attach uploaded documents to a compliance item',
    body: z.object({ documentIds: documentIdsSchema.min(1, 'Choose a file') }),
  }),
  record: defineRoute({
    ...action,
    path: '/compliance/records',
    summary: 'Record a completion for a requirement, with or without an open item',
    body: completionForm.extend({ subjectId: idSchema, requirementId: idSchema }),
    response: complianceItemSchema,
    status: 201,
  }),
  bulk: defineRoute({
    ...action,
    path: '/compliance/bulk',
    summary: 'Assign, schedule, complete or exempt many checks',
    body: bulkForm,
    response: bulkResultSchema,
  }),
};
