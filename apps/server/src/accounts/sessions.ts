// Session tokens. Each request looks its token up, so a revocation holds at once on every server.
import { DAY, HOUR } from '@fleet/core/common';
import { found, hashToken, randomToken, type Platform, type Session } from '@fleet/server/platform';
import { sql } from 'kysely';
import { selectUsers, userById } from './user-queries';

/** A session ends after this long without use. */
const IDLE_LIMIT_MS = 90 * DAY;

export function createSessions({ database, clock, bus, jobs }: Platform) {
  const db = database.unscoped;
  jobs.every('session-expiry', HOUR, async () => {
    for (const table of ['sessions', 'accountLinks', 'signInAttempts'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<', clock.iso()).execute();
    }
  });

  const lookUp = database.prepare(
    selectUsers(db)
      .innerJoin('sessions', 'sessions.userId', 'users.id')
      .leftJoin('orgs', 'orgs.id', 'users.orgId')
      .select(['sessions.id as sessionId', 'expiresAt', 'orgs.name as orgName'])
      .select(['timeZone', 'unit', 'createdAt'])
      .where(sql<boolean>`token_hash = $1 and expires_at > $2`),
  );

  return {
    async open(userId: string) {
      const token = randomToken();
      await db
        .insertInto('sessions')
        .values({ userId, tokenHash: hashToken(token), expiresAt: clock.iso(IDLE_LIMIT_MS) })
        .execute();
      return { token, user: found(await userById(db, userId), 'User') };
    },

    async find(token: string): Promise<Session | undefined> {
      const row = await lookUp(hashToken(token), clock.iso());
      if (!row) return undefined;
      const { sessionId, expiresAt, orgName, timeZone, unit, createdAt, ...user } = row;
      if (expiresAt < clock.iso(IDLE_LIMIT_MS - DAY)) {
        await db
          .updateTable('sessions')
          .set({ expiresAt: clock.iso(IDLE_LIMIT_MS) })
          .where('id', '=', sessionId)
          .execute()
          // Reading must go on when the disk is full; the next request tries again.
          .catch(() => {});
      }
      const org =
        user.orgId && orgName && timeZone && unit && createdAt
          ? { id: user.orgId, name: orgName, timeZone, unit, createdAt }
          : null;
      return { sessionId, user, org };
    },

    async revoke(userId: string, { only, except }: { only?: string; except?: string } = {}) {
      let ended = db.deleteFrom('sessions').where('userId', '=', userId);
      if (only) ended = ended.where('id', '=', only);
      if (except) ended = ended.where('id', '!=', except);
      await ended.execute();
      bus.publish('sessionsChanged', { userId });
    },
  };
}
export type Sessions = ReturnType<typeof createSessions>;
