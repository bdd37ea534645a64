// Routes for running the product: health, metrics, retention and drivers' personal data.
import { z } from 'zod';
import { defineRoute, idParams } from '../common';

export const serverRoutes = {
  health: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 while this server is ready and reaches its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  openApi: defineRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description of the API',
    access: 'public',
    download: 'application/json',
  }),
  metrics: defineRoute({
    method: 'GET',
    path: '/metrics',
    summary: 'Prometheus metrics, for the bearer of FLEET_METRICS_TOKEN',
    access: 'public',
    download: 'text/plain; version=0.0.4',
  }),
};

export const retainedKinds = ['video', 'events', 'positions'] as const;
export type RetainedKind = (typeof retainedKinds)[number];

/** Scores look back 30 days and their trend 30 more, so events stay at least that long. */
const keptDays = (least: number) =>
  z.int('Enter whole days').min(least, `Keep at least ${least} days`).max(36_500).nullable();

/** Days to keep each kind; null keeps it forever. */
const retentionForm = z.object({
  video: keptDays(7),
  events: keptDays(60),
  positions: keptDays(7),
});
export type Retention = z.infer<typeof retentionForm>;

export const suggestedRetention = { video: 90, events: 730, positions: 365 };

const usage = z.object({ count: z.number(), bytes: z.number().nullable() });

export const retentionRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/retention',
    summary: 'Read the retention periods and the storage used',
    access: 'manageOrg',
    response: z.object({ days: retentionForm, used: z.record(z.enum(retainedKinds), usage) }),
    reads: ['retention'],
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/retention',
    summary: 'Change the retention periods',
    access: 'manageOrg',
    body: retentionForm.partial(),
    response: retentionForm,
    changes: ['retention'],
  }),
};

export const personalDataRoutes = {
  export: defineRoute({
    method: 'GET',
    path: '/drivers/:id/export',
    summary: "Export a driver's personal data",
    access: 'managePrivacy',
    params: idParams,
    download: 'application/zip',
  }),
  erase: defineRoute({
    method: 'POST',
    path: '/drivers/:id/erase',
    summary: "Erase a driver's personal data",
    access: 'managePrivacy',
    params: idParams,
    changes: [
      'drivers',
      'assignments',
      'events',
      'notes',
      'clips',
      'compliance',
      'notices',
      'trips',
      'scores',
    ],
  }),
};
