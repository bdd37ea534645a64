// Importing vehicles, drivers and due dates from a spreadsheet.
import { z } from 'zod';
import { defineRoute, flagSchema, type Permission, type Resource } from '../common';

export const importKinds = ['vehicles', 'drivers', 'compliance'] as const;
export type ImportKind = (typeof importKinds)[number];

export const MAX_IMPORT_MB = 10;
export const MAX_IMPORT_ROWS = 50_000;

export const importAccess = {
  vehicles: 'manageFleet',
  drivers: 'manageDrivers',
  compliance: 'handleCompliance',
} as const satisfies Record<ImportKind, Permission>;

/** What each kind of file can hold, with the words that the app shows for it. */
export const importFields = {
  vehicles: {
    plate: 'Plate',
    name: 'Name',
    type: 'Type',
    group: 'Group',
    status: 'Status',
    odometer: 'Odometer',
  },
  drivers: {
    name: 'Name',
    firstName: 'First name',
    lastName: 'Last name',
    licenseNo: 'License number',
    licenseExpiry: 'License expiry',
    consentAt: 'Consent date',
    vehicle: 'Vehicle',
  },
  compliance: {
    vehicle: 'Vehicle',
    driver: 'Driver',
    licenseNo: 'License number',
    subject: 'Subject',
    subjectId: 'Vehicle or driver',
    title: 'Title',
    kind: 'Kind',
    dueDate: 'Due date',
    state: 'Status',
  },
} as const;
export type ImportField<Kind extends ImportKind> = keyof (typeof importFields)[Kind] & string;

/** Which column, counted from 0, holds each field. */
export type ColumnMap = Partial<Record<string, number>>;

export const encodeColumns = (columns: ColumnMap) =>
  Object.entries(columns)
    .filter(([, index]) => index !== undefined)
    .map(([field, index]) => `${field}:${index}`)
    .join(',');

export const decodeColumns = (text: string): ColumnMap =>
  Object.fromEntries(
    [...text.matchAll(/(\w+):(\d+)/g)].map(([, field = '', index]) => [field, Number(index)]),
  );

const dateOrders = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof dateOrders)[number];

const importQuery = z.object({
  dryRun: flagSchema.optional(),
  /** Replaces the recognized columns. */
  columns: z
    .string()
    .max(500)
    .regex(/^\w+:\d{1,4}(,\w+:\d{1,4})*$/, 'Use pairs such as plate:0,name:2')
    .optional(),
  /** How to read a date such as 03/04/2027. */
  dateOrder: z.enum(dateOrders).optional(),
  /** An id of the caller's choosing, under which progress can be read meanwhile. */
  runId: z.uuid().optional(),
});
export type ImportQuery = z.output<typeof importQuery>;

export const importResultSchema = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  errors: z.array(z.object({ row: z.number(), message: z.string() })),
  /** A date from the file that needs `dateOrder` before it can be read. */
  ambiguousDate: z.string().nullable(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

const fileLayoutSchema = z.object({
  rows: z.number(),
  headers: z.array(z.object({ name: z.string(), example: z.string() })),
  columns: z.record(z.string(), z.number().optional()),
});
export type FileLayout = z.infer<typeof fileLayoutSchema>;

const upload = { maxBytes: MAX_IMPORT_MB * 2 ** 20 };
const kindParams = z.object({ kind: z.enum(importKinds) });

const importOf = (kind: ImportKind, what: string, changes: readonly Resource[]) =>
  defineRoute({
    method: 'POST',
    path: `/imports/${kind}`,
    summary: `Import ${what} from a CSV or XLSX file`,
    access: importAccess[kind],
    query: importQuery,
    upload,
    response: importResultSchema,
    changes,
  });

export const importRoutes = {
  vehicles: importOf('vehicles', 'vehicles', ['vehicles', 'positions', 'compliance']),
  drivers: importOf('drivers', 'drivers', ['drivers', 'assignments', 'compliance', 'cameras']),
  compliance: importOf('compliance', 'due dates', ['compliance', 'drivers']),
  layout: defineRoute({
    method: 'POST',
    path: '/imports/layout',
    summary: "Read a file's columns, and say which of them are recognized",
    access: 'view',
    query: kindParams,
    upload,
    response: fileLayoutSchema,
  }),
  progress: defineRoute({
    method: 'GET',
    path: '/imports/progress',
    summary: 'How far a running import has come',
    access: 'view',
    query: z.object({ runId: z.uuid() }),
    response: z.object({ done: z.number(), total: z.number() }),
  }),
  template: defineRoute({
    method: 'GET',
    path: '/imports/template',
    summary: 'Download an empty file with the right columns',
    access: 'view',
    query: kindParams.extend({ format: z.enum(['csv', 'xlsx']).default('csv') }),
    download: 'application/octet-stream',
  }),
};
