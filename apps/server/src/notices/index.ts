// Tells an organization's users that something needs them: in the app, by push and by mail.
import { DAY, isAtLeast } from '@fleet/core/common';
import type { Notice } from '@fleet/core/notices';
import type { Accounts } from '@fleet/server/accounts';
import type { Platform } from '@fleet/server/platform';
import { sql } from 'kysely';
import { serveNotices } from './routes';

export { noticesMigrations } from './schema';

/** An event's notice only has to reach apps that were closed; the event itself stays. */
const EVENT_NOTICES_KEPT_MS = 30 * DAY;

export interface NoticeDraft extends Omit<Notice, 'seq' | 'createdAt'> {
  /** A notice whose key was used before is dropped. */
  dedupeKey: string;
  /** Set it when the text names a driver, so that erasing the driver removes the notice. */
  driverId?: string | null;
  /** Also mails it to each user whose `notifyMin` it reaches. */
  byMail?: boolean;
}

export function createNotices({ platform, accounts }: { platform: Platform; accounts: Accounts }) {
  const { database, clock, mail, live, jobs } = platform;
  serveNotices(platform);
  jobs.every('notice-expiry', DAY, () =>
    database.unscoped
      .deleteFrom('notices')
      .where('kind', '=', 'event')
      .where('createdAt', '<', clock.iso(-EVENT_NOTICES_KEPT_MS))
      .execute(),
  );

  async function sendByMail(orgId: number, drafts: NoticeDraft[]) {
    if (!mail.enabled || drafts.length === 0) return;
    for (const user of await accounts.members(orgId)) {
      for (const { severity, dedupeKey, title, body, link } of drafts) {
        if (!isAtLeast(severity, user.notifyMin)) continue;
        await mail.send({
          dedupeKey: `notice:${user.id}:${dedupeKey}`,
          to: user.email,
          subject: title,
          text: `${body}\n\n${platform.publicUrl()}${link}\n`,
        });
      }
    }
  }

  /** Up to 1,000 at a time. Call it last in a transaction: it holds the organization's counter. */
  async function post(orgId: number, ...drafts: NoticeDraft[]): Promise<void> {
    if (drafts.length === 0) return;
    const db = database.forOrg(orgId);
    await database.transaction(async () => {
      const { seq } = await db
        .insertInto('noticeCounters')
        .values({ seq: drafts.length })
        .onConflict((counter) =>
          counter.column('orgId').doUpdateSet({ seq: sql`notice_counters.seq + excluded.seq` }),
        )
        .returning('seq')
        .executeTakeFirstOrThrow();
      const rows = drafts.map(({ byMail, ...draft }, index) => ({
        ...draft,
        seq: seq - drafts.length + index + 1,
        createdAt: clock.iso(),
      }));
      const stored = await db
        .insertInto('notices')
        .values(rows)
        .onConflict((repeat) => repeat.doNothing())
        .returning('dedupeKey')
        .execute();
      const fresh = new Set(stored.map((row) => row.dedupeKey));
      await sendByMail(
        orgId,
        drafts.filter((draft) => draft.byMail && fresh.has(draft.dedupeKey)),
      );
      if (fresh.size > 0) live.changed(orgId, ['notices']);
    });
  }

  return {
    post,
    eraseDriver: (orgId: number, driverId: string) =>
      database.forOrg(orgId).deleteFrom('notices').where('driverId', '=', driverId).execute(),
  };
}
export type Notices = ReturnType<typeof createNotices>;
