// Records every administrative change, in the transaction that makes it.
import { orgRoutes, roleSchema } from '@fleet/core/accounts';
import { vehicleLabelSql } from '@fleet/server/fleet';
import { paginate, type Platform } from '@fleet/server/platform';
import { sql } from 'kysely';
import { z } from 'zod';

const withId = z.object({ id: z.string() });
const withRole = z.object({ role: roleSchema });

const namesByTable = {
  users: sql`email`,
  vehicles: vehicleLabelSql(),
  devices: sql`serial`,
  drivers: sql`name`,
  places: sql`name`,
  requirements: sql`rule ->> 'title'`,
};

/** Looked up on reading, so that erasing a driver leaves no name in the log. */
const targetName = sql<string | null>`case collection ${sql.join(
  Object.entries(namesByTable).map(
    ([table, name]) => sql`when ${table} then (select ${name} from ${sql.table(table)}
      where org_id = audit_log.org_id and id = target_id::uuid)`,
  ),
  sql` `,
)} end`;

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
        role: withRole.safeParse(request.body).data?.role ?? null,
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
        targetName.as('targetName'),
        'fields',
        'auditLog.role',
      ]);
    const { items, next } = await paginate(entries, query, { 'auditLog.id': 'id' }, 'desc');
    return { items: items.map((entry) => ({ ...entry, id: String(entry.id) })), next };
  });
}
