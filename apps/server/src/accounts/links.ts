// One-use links that let a user set a password: invites and resets. A new one replaces the last.
import { DAY } from '@fleet/core/common';
import { ApiError, hashToken, randomToken, type Platform } from '@fleet/server/platform';
import { selectUsers } from './user-queries';

const kinds = {
  invite: {
    lifeDays: 7,
    subject: 'You are invited to Fleet',
    opening: 'You have been invited to join your organization on Fleet. Choose a password here:',
  },
  reset: {
    lifeDays: 1,
    subject: 'Reset your Fleet password',
    opening: 'Choose a new password here. If you did not ask for one, ignore this message.',
  },
};

const deadLink = () =>
  new ApiError(
    404,
    'link_expired',
    'This link has expired or has been used. Ask an admin for a new one.',
  );

export function createLinks({ database, clock, mail, publicUrl }: Platform) {
  const db = database.unscoped;
  return {
    async issue(user: { id: string; email: string; invited: boolean }) {
      const kind = user.invited ? 'invite' : 'reset';
      const { lifeDays, subject, opening } = kinds[kind];
      const token = randomToken();
      const link = { tokenHash: hashToken(token), expiresAt: clock.iso(lifeDays * DAY) };
      await db
        .insertInto('accountLinks')
        .values({ userId: user.id, ...link })
        .onConflict((earlier) => earlier.column('userId').doUpdateSet(link))
        .execute();
      const url = `${publicUrl()}/${kind}?token=${token}`;
      await mail.send({
        dedupeKey: `link:${link.tokenHash.toString('hex')}`,
        to: user.email,
        subject,
        text: `${opening}\n\n${url}\n\nThe link works once, within ${lifeDays * 24} hours.\n`,
      });
      return { token, url, expiresAt: link.expiresAt };
    },

    async holder(token: string) {
      const user = await selectUsers(db)
        .innerJoin('accountLinks', 'accountLinks.userId', 'users.id')
        .where('tokenHash', '=', hashToken(token))
        .where('expiresAt', '>', clock.iso())
        .executeTakeFirst();
      if (!user) throw deadLink();
      return user;
    },

    /** Of two requests that race with one link, only one gets past this. */
    async spend(token: string) {
      await db
        .deleteFrom('accountLinks')
        .where('tokenHash', '=', hashToken(token))
        .returning('userId')
        .executeTakeFirstOrThrow(deadLink);
    },
  };
}
export type Links = ReturnType<typeof createLinks>;
