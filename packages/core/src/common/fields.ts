// Field shapes that many routes share.
import { z } from 'zod';

/** Any text passes, so that a malformed id is "not found" like any other unknown one. */
export const idSchema = z.string().min(1, 'Choose one').max(64);
export const idParams = z.object({ id: idSchema });
export const orgIdSchema = z.coerce.string<string | number>();

/** An instant with any offset, normalized to UTC. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Use a time such as 2027-03-08T16:15:00Z', abort: true })
  .refine((text) => text >= '1970' && text < '3000', 'Use a year from 1970 to 2999')
  .overwrite((text) => new Date(text).toISOString());

export const daySchema = z.iso
  .date({ error: 'Use a date such as 2027-03-08', abort: true })
  .refine((text) => text >= '1900' && text < '3000', 'Use a year from 1900 to 2999');

export const requiredText = (max: number) =>
  z.string('Required').trim().min(1, 'Required').max(max, `Use at most ${max} characters`);

/** Blank text means "none". */
export const optionalText = (max: number) =>
  z
    .string()
    .trim()
    .max(max, `Use at most ${max} characters`)
    .transform((text) => text || null)
    .nullish();

/** `true` or `false` in a query string. */
export const flagSchema = z.stringbool();

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(1000).default(100),
  cursor: z.string().max(1000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

export const severities = ['critical', 'warning', 'info'] as const;
export const severitySchema = z.enum(severities);
export type Severity = z.infer<typeof severitySchema>;

export const isAtLeast = (severity: Severity, floor: Severity) =>
  severities.indexOf(severity) <= severities.indexOf(floor);
