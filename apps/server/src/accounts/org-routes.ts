// Creating and changing an organization.
import { orgRoutes } from '@fleet/core/accounts';
import { conflict, type Platform } from '@fleet/server/platform';
import type { Sessions } from './sessions';

export function serveOrgs({ http, database, clock, effects }: Platform, sessions: Sessions): void {
  const db = database.unscoped;

  http.route(orgRoutes.create, async ({ body, user }) => {
    const org = await db
      .insertInto('orgs')
      .values({ ...body, createdAt: clock.iso() })
      .returningAll()
      .executeTakeFirstOrThrow();
    await db
      .updateTable('users')
      .set({ orgId: org.id, role: 'admin' })
      .where('id', '=', user.id)
      .where('orgId', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => conflict('You already belong to an organization'));
    return { org, token: (await sessions.open(user.id)).token };
  });

  http.route(orgRoutes.update, async ({ body, org }) => {
    const changed = await db
      .updateTable('orgs')
      .set({ createdAt: org.createdAt, ...body })
      .where('id', '=', org.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (changed.timeZone !== org.timeZone) await effects.emit('timeZoneChanged', { orgId: org.id });
    return changed;
  });
}
