// The evidence: documents, history, exemptions, monitoring consent and the audit pack.
import { z } from 'zod';
import {
  daySchema,
  defineRoute,
  idParams,
  idSchema,
  listOf,
  optionalText,
  pageQuery,
  requiredText,
} from '../common';

export const MAX_DOCUMENT_MB = 20;
export const MAX_DOCUMENTS = 10;
export const documentTypes = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/heic',
];

export const documentSchema = z.object({
  id: z.string(),
  name: z.string(),
  mediaType: z.string(),
  bytes: z.number(),
  sha256: z.string(),
});
export type ComplianceDocument = z.infer<typeof documentSchema>;

export const documentIdsSchema = z
  .array(idSchema)
  .max(MAX_DOCUMENTS, `Attach at most ${MAX_DOCUMENTS} files`);

export const historyActionLabels = {
  opened: 'Opened',
  rescheduled: 'Due date changed',
  edited: 'Edited',
  completed: 'Completed',
  failed: 'Failed',
  undone: 'Undone',
  removed: 'Removed',
  attached: 'Document added',
  exempted: 'Exempted',
  unexempted: 'Exemption ended',
  consented: 'Consent given',
  withdrawn: 'Consent withdrawn',
} as const;
export type HistoryAction = keyof typeof historyActionLabels;

const historyEntrySchema = z.object({
  id: z.string(),
  subjectId: z.string(),
  itemId: z.string().nullable(),
  title: z.string(),
  action: z.enum(Object.keys(historyActionLabels) as HistoryAction[]),
  /** The day that it took effect, which for a completion can be before it was entered. */
  day: z.string(),
  at: z.string(),
  /** Null for a change that followed from another, such as a driver's new license expiry. */
  userName: z.string().nullable(),
  dueDate: z.string().nullable(),
  previousDueDate: z.string().nullable(),
  odometerKm: z.number().nullable(),
  cost: z.number().nullable(),
  note: z.string().nullable(),
  /** True once a later entry has taken this one back. */
  undone: z.boolean(),
  documents: z.array(documentSchema),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const exemptionReason = requiredText(500);
const exemptionForm = z.object({
  subjectId: idSchema,
  requirementId: idSchema,
  reason: exemptionReason,
});

export const exemptionSchema = z.object({
  id: z.string(),
  subjectId: z.string(),
  requirementId: z.string(),
  reason: z.string(),
  since: z.string(),
});
export type Exemption = z.infer<typeof exemptionSchema>;

export const MAX_CHOSEN_FILES = 50;

const auditPackQuery = z.object({
  /** One id, or several with commas between them. */
  subjectId: z
    .string()
    .min(1)
    .refine(
      (ids) => ids.split(',').length <= MAX_CHOSEN_FILES,
      `Choose at most ${MAX_CHOSEN_FILES}`,
    )
    .optional(),
  group: z.string().max(100).optional(),
  asOf: daySchema.optional(),
  format: z.enum(['pdf', 'zip']).default('zip'),
});
export type AuditPackQuery = z.output<typeof auditPackQuery>;

export const complianceRecordRoutes = {
  upload: defineRoute({
    method: 'POST',
    path: '/compliance/documents',
    summary: 'Upload a PDF or photo as the raw body, to attach within a day',
    access: 'handleCompliance',
    query: z.object({ name: requiredText(255) }),
    upload: { maxBytes: MAX_DOCUMENT_MB * 2 ** 20 },
    response: documentSchema,
    status: 201,
  }),
  download: defineRoute({
    method: 'GET',
    path: '/compliance/documents/:id',
    summary: 'Download a compliance document',
    access: 'view',
    params: idParams,
    download: 'application/octet-stream',
  }),
  history: defineRoute({
    method: 'GET',
    path: '/compliance/history',
    summary: "List a vehicle's or driver's compliance history, newest first",
    access: 'view',
    /** `key` narrows it to one requirement, one series of one-off items, or `consent`. */
    query: pageQuery.extend({ subjectId: idSchema, key: idSchema.optional() }),
    response: listOf(historyEntrySchema),
    reads: ['compliance'],
  }),
  exempt: defineRoute({
    method: 'POST',
    path: '/compliance/exemptions',
    summary: 'Exempt a vehicle or driver from a requirement',
    access: 'manageRules',
    body: exemptionForm,
    response: exemptionSchema,
    status: 201,
    changes: ['compliance'],
  }),
  endExemption: defineRoute({
    method: 'DELETE',
    path: '/compliance/exemptions/:id',
    summary: 'End an exemption',
    access: 'manageRules',
    params: idParams,
    changes: ['compliance'],
  }),
  auditPack: defineRoute({
    method: 'GET',
    path: '/compliance/audit-pack',
    summary: 'Download the files of chosen subjects, a group or the fleet, as of a day',
    access: 'view',
    query: auditPackQuery,
    download: 'application/zip',
  }),
};

const consentSchema = z.object({
  driverName: z.string(),
  inForce: z.boolean(),
  periods: z.array(z.object({ givenOn: z.string(), withdrawnOn: z.string().nullable() })),
});
export type Consent = z.infer<typeof consentSchema>;

export const consentForm = z.object({
  day: daySchema,
  note: optionalText(2000),
  documentIds: documentIdsSchema.optional(),
});
export type ConsentForm = z.output<typeof consentForm>;

const consentChange = {
  method: 'POST',
  access: 'manageDrivers',
  params: idParams,
  body: consentForm,
  response: consentSchema,
  changes: ['compliance', 'drivers', 'cameras', 'clips', 'events'],
} as const;

export const consentRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/drivers/:id/consent',
    summary: "Read a driver's monitoring consent",
    access: 'view',
    params: idParams,
    response: consentSchema,
    reads: ['compliance', 'drivers'],
  }),
  notice: defineRoute({
    method: 'GET',
    path: '/drivers/:id/consent/notice',
    summary: 'Download the monitoring notice for a driver to sign',
    access: 'view',
    params: idParams,
    download: 'application/pdf',
  }),
  give: defineRoute({
    ...consentChange,
    path: '/drivers/:id/consent',
    summary: "Record a driver's consent and its signed copy",
  }),
  withdraw: defineRoute({
    ...consentChange,
    path: '/drivers/:id/consent/withdraw',
    summary: 'Record that a driver withdrew consent',
  }),
};
