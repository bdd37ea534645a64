// Outgoing mail: queued in the caller's transaction, then sent and retried by a job.
import { DAY, MINUTE, SECOND } from '@fleet/core/common';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import { isLoopback, type Config } from './config';
import type { Db } from './database/database';
import type { Jobs } from './jobs';
import { hashToken } from './signer';

const MAX_ATTEMPTS = 14;
const BATCH = 50;

export interface Letter {
  /** A letter with a key used in the last 30 days is dropped. */
  dedupeKey: string;
  to: string;
  subject: string;
  text: string;
}

export function createMail(parts: {
  config: Config;
  db: Db;
  clock: Clock;
  jobs: Jobs;
  log: Logger;
}) {
  const { config, db, clock, jobs, log } = parts;
  const { smtp } = config;
  if (smtp) {
    const requireTLS = !isLoopback(new URL(smtp.url).hostname) && !config.privateBackend;
    const transport = createTransport(
      { url: smtp.url, requireTLS, connectionTimeout: 10 * SECOND, socketTimeout: 30 * SECOND },
      { from: smtp.from },
    );
    jobs.every('mail', 15 * SECOND, async () => {
      const due = await db
        .selectFrom('mailOutbox')
        .selectAll()
        .where('dueAt', '<=', clock.iso())
        .orderBy('dueAt')
        .limit(BATCH)
        .execute();
      for (const { dedupeKey, recipient, subject, text, attempts } of due) {
        // A stable id lets a mailbox drop the repeat after a crash between sending and recording.
        const messageId = `<${hashToken(dedupeKey).toString('hex')}@fleet.invalid>`;
        const sent = await transport.sendMail({ to: recipient, subject, text, messageId }).then(
          () => true,
          (error: unknown) => log.warn({ err: error }, 'Could not send mail'),
        );
        // Finished letters lose their content, which may hold a sign-in link or a name.
        const outcome =
          sent || attempts >= MAX_ATTEMPTS
            ? { dueAt: null, recipient: '', subject: '', text: '' }
            : { dueAt: clock.iso(2 ** attempts * (MINUTE / 4)), attempts: attempts + 1 };
        await db
          .updateTable('mailOutbox')
          .set(outcome)
          .where('dedupeKey', '=', dedupeKey)
          .execute();
      }
      if (due.length === BATCH) jobs.wake('mail');
    });
    jobs.every('mail-expiry', DAY, () =>
      db
        .deleteFrom('mailOutbox')
        .where('createdAt', '<', clock.iso(-30 * DAY))
        .execute(),
    );
  }

  return {
    enabled: Boolean(smtp),
    /** Does nothing where no SMTP server is set. */
    async send({ to, ...letter }: Letter) {
      if (!smtp) return;
      await db
        .insertInto('mailOutbox')
        .values({ ...letter, recipient: to, dueAt: clock.iso(), createdAt: clock.iso() })
        .onConflict((taken) => taken.doNothing())
        .execute();
      jobs.wake('mail');
    },
  };
}
