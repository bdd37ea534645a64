// Reading users in the shape that the API gives them.
import type { Db } from '@fleet/server/platform';
import { sql } from 'kysely';

export const emailTaken = { email: 'Someone already uses this email address' };

export const selectUsers = (db: Db) =>
  db
    .selectFrom('users')
    .select(['users.id', 'orgId', 'email', 'users.name', 'role', 'notifyMin', 'pushToken'])
    .select(sql<boolean>`password_hash is null`.as('invited'))
    .where('removedAt', 'is', null);

export const userById = (db: Db, id: string) =>
  selectUsers(db).where('users.id', '=', id).executeTakeFirst();
