// An organization's users, and each user's own settings.
import { meRoutes, userRoutes } from '@fleet/core/accounts';
import {
  conflict,
  found,
  paginate,
  whenTaken,
  type Member,
  type Platform,
} from '@fleet/server/platform';
import type { Links } from './links';
import type { Sessions } from './sessions';
import { emailTaken, selectUsers, userById } from './user-queries';

export function serveUsers(
  { http, database, clock, effects }: Platform,
  sessions: Sessions,
  links: Links,
): void {
  const member = async ({ db }: Member, id: string) => found(await userById(db, id), 'User');
  // A push token is an address for its owner's phone, and nobody else's business.
  const seenBy = <Row extends { id: string }>({ user }: Member, row: Row) =>
    row.id === user.id ? row : { ...row, pushToken: null };

  async function requireAnotherAdmin({ db, org }: Member, leavingId: string) {
    await database.lock(`users:${org.id}`);
    const other = await selectUsers(db)
      .where('role', '=', 'admin')
      .where('passwordHash', 'is not', null)
      .where('users.id', '!=', leavingId)
      .executeTakeFirst();
    if (!other) throw conflict('An organization needs at least one admin', 'last_admin');
  }

  http.route(meRoutes.read, async ({ user, org }) => ({ ...user, org }));

  http.route(meRoutes.update, async ({ user, body }) => {
    await database.unscoped
      .updateTable('users')
      .set({ id: user.id, ...body })
      .where('id', '=', user.id)
      .execute();
    return { ...user, ...body };
  });

  http.route(userRoutes.list, async (caller) => {
    const { items, next } = await paginate(selectUsers(caller.db), caller.query, {
      email: 'email',
    });
    return { items: items.map((row) => seenBy(caller, row)), next };
  });

  http.route(userRoutes.read, async (caller) =>
    seenBy(caller, await member(caller, caller.params.id)),
  );

  http.route(userRoutes.invite, async (caller) => {
    const { id } = await caller.db
      .insertInto('users')
      .values({ ...caller.body, name: caller.body.email })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(whenTaken('users_email', emailTaken));
    const user = await member(caller, id);
    const { token, url } = await links.issue(user);
    return { ...user, inviteToken: token, inviteUrl: url };
  });

  http.route(userRoutes.update, async (caller) => {
    const user = await member(caller, caller.params.id);
    const { role } = caller.body;
    if (role !== 'admin') await requireAnotherAdmin(caller, user.id);
    await caller.db.updateTable('users').set({ role }).where('id', '=', user.id).execute();
    return seenBy(caller, { ...user, role });
  });

  http.route(userRoutes.remove, async (caller) => {
    const { id } = await member(caller, caller.params.id);
    await requireAnotherAdmin(caller, id);
    await caller.db
      .updateTable('users')
      .set({ removedAt: clock.iso(), passwordHash: null, pushToken: null })
      .where('id', '=', id)
      .execute();
    await sessions.revoke(id);
    await effects.emit('userRemoved', { orgId: caller.org.id, userId: id });
  });

  http.route(userRoutes.newLink, async (caller) =>
    links.issue(await member(caller, caller.params.id)),
  );
}
