// Notices: the feed behind push, fed by safety events, compliance and devices.
import { z } from 'zod';
import { defineRoute, listOf, pageQuery, severitySchema } from '../common';

const noticeKinds = ['event', 'compliance', 'device'] as const;

const noticeSchema = z.object({
  /** Grows in commit order within an organization, so it serves as the feed's cursor. */
  seq: z.number(),
  kind: z.enum(noticeKinds),
  severity: severitySchema,
  title: z.string(),
  body: z.string(),
  /** The app route that the notice opens. */
  link: z.string(),
  createdAt: z.string(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticeRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/notices',
    summary: 'List compliance and device notices, newest first',
    access: 'view',
    query: pageQuery,
    response: listOf(noticeSchema).extend({ readSeq: z.number(), unread: z.number() }),
    reads: ['notices'],
  }),
  markRead: defineRoute({
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark notices as read, up to and including one',
    access: 'view',
    body: z.object({ seq: z.int().min(0).max(2_000_000_000) }),
    changes: ['notices'],
  }),
  feed: defineRoute({
    method: 'GET',
    path: '/notices/feed',
    summary: "Notices after a cursor that reach the user's notifyMin, oldest first",
    access: 'view',
    /** Without `after`, only the current cursor comes back. */
    query: z.object({ after: z.coerce.number().int().min(0).max(2_000_000_000).optional() }),
    response: z.object({ items: z.array(noticeSchema), cursor: z.number() }),
    reads: ['notices'],
  }),
};
