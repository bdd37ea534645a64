// Checks passwords, and slows down whoever guesses.
import { MINUTE } from '@fleet/core/common';
import { randomToken, tooFast, type Platform } from '@fleet/server/platform';
import { hash, verify } from '@node-rs/argon2';
import { sql } from 'kysely';

const WINDOW_MS = 15 * MINUTE;
const TRIES_PER_ADDRESS = 10;
/** Higher, so that a stranger cannot lock an account with a few wrong guesses. */
const TRIES_PER_ACCOUNT = 100;

/** One spelling for what different keyboards compose differently. */
export const hashPassword = (password: string) => hash(password.normalize('NFKC'));

export function createPasswords({ database, clock, signer }: Platform) {
  const db = database.unscoped;
  // Checked for unknown accounts, so that they take as long to refuse as known ones.
  const decoy = hashPassword(randomToken());
  const sourceOf = (...parts: string[]) => signer.digest('sign-in', parts.join('\n'));

  async function countTry(limit: number, ...source: string[]) {
    const live = sql`sign_in_attempts.expires_at > ${clock.iso()}`;
    const { attempts } = await db
      .insertInto('signInAttempts')
      .values({ source: sourceOf(...source), attempts: 1, expiresAt: clock.iso(WINDOW_MS) })
      .onConflict((earlier) =>
        earlier.column('source').doUpdateSet({
          attempts: sql`case when ${live} then sign_in_attempts.attempts + 1 else 1 end`,
          expiresAt: sql`case when ${live} then sign_in_attempts.expires_at else excluded.expires_at end`,
        }),
      )
      .returning('attempts')
      .executeTakeFirstOrThrow();
    if (attempts > limit) throw tooFast('Too many attempts. Try again in 15 minutes.');
  }

  return {
    countTry,
    /** The user's id, if the password is theirs. Call it outside a transaction. */
    async check(email: string, password: string, address: string): Promise<string | undefined> {
      await countTry(TRIES_PER_ADDRESS, email, address);
      await countTry(TRIES_PER_ACCOUNT, email);
      const user = await db
        .selectFrom('users')
        .select(['id', 'passwordHash'])
        .where('email', '=', email)
        .where('removedAt', 'is', null)
        .executeTakeFirst();
      const stored = user?.passwordHash ?? (await decoy);
      if (!(await verify(stored, password.normalize('NFKC')))) return undefined;
      const sources = [sourceOf(email, address), sourceOf(email)];
      await db.deleteFrom('signInAttempts').where('source', 'in', sources).execute();
      return user?.id;
    },
  };
}
