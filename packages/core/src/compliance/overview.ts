// Views across the fleet: summary, worklist, grid, calendar and fitness.
import { z } from 'zod';
import {
  daySchema,
  defineRoute,
  flagSchema,
  idParams,
  idSchema,
  listOf,
  pageQuery,
} from '../common';
import { checkStatuses } from './checks';
import { exemptionSchema } from './records';
import { itemKindSchema, subjectTypeSchema } from './requirements';

const statusSchema = z.enum(checkStatuses);
const statusCounts = z.record(statusSchema, z.number());
export type StatusCounts = z.infer<typeof statusCounts>;

const checkLineSchema = z.object({
  subject: subjectTypeSchema,
  subjectId: z.string(),
  subjectLabel: z.string(),
  key: z.string(),
  requirementId: z.string().nullable(),
  itemId: z.string().nullable(),
  title: z.string(),
  kind: itemKindSchema,
  status: statusSchema,
  dueOn: z.string().nullable(),
  /** True where `dueOn` comes from distance or engine hours rather than the calendar. */
  byUse: z.boolean(),
  unfit: z.boolean(),
  ownerId: z.string().nullable(),
  ownerName: z.string().nullable(),
});
export type CheckLine = z.infer<typeof checkLineSchema>;

const checkFilter = z.object({
  /** Without it: everything that has a due date or is missing. */
  status: statusSchema.optional(),
  search: z.string().max(100).optional(),
  subject: subjectTypeSchema.optional(),
  kind: itemKindSchema.optional(),
  /** A requirement's id, or `consent`. */
  key: idSchema.optional(),
  group: z.string().max(100).optional(),
  /** A user's id, or `none`. */
  ownerId: idSchema.optional(),
  dueOn: daySchema.optional(),
  unfit: flagSchema.optional(),
});
export type CheckFilter = z.output<typeof checkFilter>;

const complianceSummarySchema = z.object({
  today: z.string(),
  subjects: z.number(),
  compliant: z.number(),
  /** Percent of vehicles and drivers with nothing failed, overdue or missing. */
  share: z.number().nullable(),
  unfit: z.number(),
  counts: statusCounts,
  trend: z.array(z.object({ day: z.string(), share: z.number() })),
});
export type ComplianceSummary = z.infer<typeof complianceSummarySchema>;

const gridFilter = checkFilter
  .pick({ search: true, group: true, status: true })
  .extend({ subject: subjectTypeSchema.default('vehicle') });
export type GridFilter = z.output<typeof gridFilter>;

const gridRowSchema = z.object({
  subjectId: z.string(),
  label: z.string(),
  detail: z.string(),
  checks: z.array(checkLineSchema),
});
export type GridRow = z.infer<typeof gridRowSchema>;

const subjectFileSchema = gridRowSchema.extend({
  subject: subjectTypeSchema,
  /** Archived and retired subjects keep their history but have no checks. */
  active: z.boolean(),
  exemptions: z.array(exemptionSchema),
});

const unfitSchema = z.object({
  subject: subjectTypeSchema,
  subjectId: z.string(),
  label: z.string(),
  /** The vehicle itself, or the one that the driver is assigned to now. */
  vehicleId: z.string().nullable(),
  reasons: z.array(z.string()),
});
export type Unfit = z.infer<typeof unfitSchema>;

const view = { method: 'GET', access: 'view', reads: ['compliance'] } as const;
const tableFormat = z.enum(['csv', 'xlsx']).default('csv');

export const complianceViewRoutes = {
  summary: defineRoute({
    ...view,
    path: '/compliance/summary',
    summary: 'Share compliant, its trend and counts by status',
    response: complianceSummarySchema,
  }),
  worklist: defineRoute({
    ...view,
    path: '/compliance/worklist',
    summary: 'List items and gaps, most urgent first',
    query: pageQuery.extend(checkFilter.shape),
    /** `counts` follow every filter but `status`, and come with the first page only. */
    response: listOf(checkLineSchema).extend({ counts: statusCounts.nullable() }),
  }),
  grid: defineRoute({
    ...view,
    path: '/compliance/grid',
    summary: 'List vehicles or drivers with their standing on each requirement',
    query: pageQuery.extend(gridFilter.shape),
    response: listOf(gridRowSchema).extend({
      columns: z.array(z.object({ key: z.string(), title: z.string() })),
    }),
  }),
  calendar: defineRoute({
    ...view,
    path: '/compliance/calendar',
    summary: 'Count what falls due on each day of a month',
    query: z.object({ month: z.string().regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, 'Use YYYY-MM') }),
    /** `status` is the day's most urgent. */
    response: z.object({
      days: z.array(z.object({ day: z.string(), count: z.number(), status: statusSchema })),
    }),
  }),
  subject: defineRoute({
    ...view,
    path: '/compliance/subjects/:id',
    summary: "Read a vehicle's or driver's checks and exemptions",
    params: idParams,
    response: subjectFileSchema,
  }),
  findSubjects: defineRoute({
    ...view,
    path: '/compliance/subjects',
    summary: 'Find vehicles and drivers by name, archived ones included',
    query: pageQuery.extend({ search: checkFilter.shape.search }),
    response: listOf(subjectFileSchema.omit({ checks: true, exemptions: true })),
  }),
  fitness: defineRoute({
    ...view,
    path: '/compliance/fitness',
    summary: 'List the vehicles and drivers that are unfit to drive',
    response: z.object({ items: z.array(unfitSchema) }),
    reads: ['compliance', 'assignments'],
  }),
  exportWorklist: defineRoute({
    ...view,
    path: '/compliance/worklist/export',
    summary: 'Download the worklist as CSV or XLSX',
    query: checkFilter.extend({ format: tableFormat }),
    download: 'text/csv',
  }),
  exportGrid: defineRoute({
    ...view,
    path: '/compliance/grid/export',
    summary: 'Download the grid as CSV or XLSX',
    query: gridFilter.extend({ format: tableFormat }),
    download: 'text/csv',
  }),
  exportCompleted: defineRoute({
    ...view,
    path: '/compliance/completed/export',
    summary: 'Download every completion and failure as CSV or XLSX',
    query: z.object({ format: tableFormat }),
    download: 'text/csv',
  }),
};
