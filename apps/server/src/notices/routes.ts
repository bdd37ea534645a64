// Reading notices: the list in the app, and the feed behind push.
import { isAtLeast, severities } from '@fleet/core/common';
import { noticeRoutes } from '@fleet/core/notices';
import { paginate, type Db, type Platform } from '@fleet/server/platform';
import { sql } from 'kysely';

const FEED_PAGE = 200;

/** Safety events have the inbox, so only the feed carries them. */
const listed = (db: Db) => db.selectFrom('notices').where('kind', '<>', sql.lit('event' as const));

export function serveNotices({ http, live }: Platform): void {
  http.route(noticeRoutes.list, async ({ db, user, query }) => {
    const read = await db
      .selectFrom('noticeReads')
      .select('seq')
      .where('userId', '=', user.id)
      .executeTakeFirst();
    const readSeq = read?.seq ?? 0;
    const { unread } = await listed(db)
      .select(({ fn }) => fn.countAll<number>().as('unread'))
      .where('seq', '>', readSeq)
      .executeTakeFirstOrThrow();
    return {
      ...(await paginate(listed(db).selectAll(), query, { seq: 'seq' }, 'desc')),
      readSeq,
      unread,
    };
  });

  http.route(noticeRoutes.markRead, ({ db, user, body: { seq } }) =>
    db
      .insertInto('noticeReads')
      .values({ userId: user.id, seq })
      .onConflict((earlier) =>
        earlier
          .columns(['orgId', 'userId'])
          .doUpdateSet({ seq: sql`greatest(notice_reads.seq, ${seq})` }),
      )
      .execute(),
  );

  http.route(noticeRoutes.feed, async ({ db, org, user, query }) => {
    const newest =
      (await db.selectFrom('noticeCounters').select('seq').executeTakeFirst())?.seq ?? 0;
    const items = await db
      .selectFrom('notices')
      .selectAll()
      .where('seq', '>', query.after ?? newest)
      .where('seq', '<=', newest)
      .where(
        'severity',
        'in',
        severities.filter((severity) => isAtLeast(severity, user.notifyMin)),
      )
      .orderBy('seq')
      .limit(FEED_PAGE)
      .execute();
    const lastOfFullPage = items[FEED_PAGE - 1];
    // There is more to come, so have the app ask again.
    if (lastOfFullPage) live.changed(org.id, ['notices']);
    return { items, cursor: lastOfFullPage?.seq ?? newest };
  });
}
