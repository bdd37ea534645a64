// Downtime entered by hand, and the rule that counts overlaps once.
import { z } from 'zod';
import { crudRoutes, idSchema, instantSchema, pageQuery, requiredText } from '../common';

const downtimeSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  from: z.string(),
  to: z.string().nullable(),
  reason: z.string(),
});
export type Downtime = z.infer<typeof downtimeSchema>;

export const downtimeForm = z.object({
  vehicleId: idSchema,
  from: instantSchema,
  to: instantSchema.nullish(),
  reason: requiredText(500),
});

export const downtimeRoutes = crudRoutes({
  path: '/downtime',
  one: 'a downtime interval',
  many: 'downtime intervals, newest first',
  write: 'manageFleet',
  entity: downtimeSchema,
  filter: pageQuery.extend({ vehicleId: idSchema.optional() }),
  create: downtimeForm,
  update: downtimeForm.omit({ vehicleId: true }).partial(),
  reads: ['downtime'],
  changes: ['downtime'],
});

/** Epoch milliseconds, from inclusive and to exclusive. */
export interface Span {
  from: number;
  to: number;
}

/** How much of `period` lies in at least one of `spans`. */
export function coveredMs(spans: readonly Span[], period: Span): number {
  let covered = 0;
  let reached = period.from;
  for (const span of [...spans].sort((a, b) => a.from - b.from)) {
    const end = Math.min(span.to, period.to);
    covered += Math.max(0, end - Math.max(span.from, reached));
    reached = Math.max(reached, end);
  }
  return covered;
}
