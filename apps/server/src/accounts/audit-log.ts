// Records every administrative change, in the transaction that makes it.
import { orgRoutes } from '@fleet/core/accounts';
import { paginate, type Platform } from '@fleet/server/platform';
import { z } from 'zod';

const withId = z.object({ id: z.string() });

export function keepAuditLog({ http, clock }: Platform): void {
  http.onChange(async ({ route, member, request, answer }) => {
    // Routes that declare no change are previews.
    if (!route.access.startsWith('manage') || (!route.changes && !route.params)) return;
    const target = withId.safeParse(request.params).data ?? withId.safeParse(answer).data;
    await member.db
      .insertInto('auditLog')
      .values({
        at: clock.iso(),
        userId: member.user.id,
        action: route.summary,
        collection: route.path.split('/')[1] ?? '',
        targetId: target?.id ?? null,
        fields: Object.keys(request.body ?? {}),
      })
      .execute();
  });

  http.route(orgRoutes.auditLog, async ({ db, query }) => {
    const entries = db
      .selectFrom('auditLog')
      .innerJoin('users', 'users.id', 'auditLog.userId')
      .select([
        'auditLog.id',
        'at',
        'users.name as userName',
        'action',
        'collection',
        'targetId',
        'fields',
      ]);
    const { items, next } = await paginate(entries, query, { 'auditLog.id': 'id' }, 'desc');
    return { items: items.map((entry) => ({ ...entry, id: String(entry.id) })), next };
  });
}
