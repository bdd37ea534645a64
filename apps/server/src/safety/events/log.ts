// The history of an event, and notes on events and drivers.
import { driverNoteRoutes, eventNoteRoutes, type EventStep } from '@fleet/core/safety';
import { invalid, paginate, type Db } from '@fleet/server/platform';
import { sql } from 'kysely';
import type { SafetyDeps } from '../deps';
import type { EventQueries } from './queries';

const withAuthors = (db: Db) =>
  db.selectFrom('safetyLog').innerJoin('users', 'users.id', 'safetyLog.userId');

export const historyOf = (db: Db, eventId: string): Promise<EventStep[]> =>
  withAuthors(db)
    .select(['safetyLog.id', 'at', 'action', 'text', 'users.name as userName'])
    .where('eventId', '=', eventId)
    .orderBy('seq')
    .execute();

export const selectNotes = (db: Db) =>
  withAuthors(db)
    .select(['safetyLog.id', 'seq', 'eventId', 'driverId', sql<string>`text`.as('text')])
    .select(['userId as authorId', 'users.name as authorName', 'at as createdAt'])
    .where('action', '=', 'note');

export function serveNotes({ platform, fleet }: SafetyDeps, events: EventQueries): void {
  const { http, clock } = platform;
  const subjects = [
    { routes: eventNoteRoutes, column: 'eventId', find: events.read },
    { routes: driverNoteRoutes, column: 'driverId', find: fleet.drivers.get },
  ] as const;

  for (const { routes, column, find } of subjects) {
    http.route(routes.list, async ({ db, org, params, query }) => {
      await find(org.id, params.id);
      return paginate(selectNotes(db).where(column, '=', params.id), query, { seq: 'seq' }, 'desc');
    });

    http.route(routes.create, async ({ db, org, user, params, body }) => {
      await find(org.id, params.id);
      const { id = crypto.randomUUID(), text } = body;
      await db
        .insertInto('safetyLog')
        .values({ id, [column]: params.id, userId: user.id, action: 'note', text, at: clock.iso() })
        .onConflict((repeat) => repeat.doNothing())
        .execute();
      const note = await selectNotes(db).where('safetyLog.id', '=', id).executeTakeFirst();
      if (note?.authorId !== user.id || note.text !== text) {
        throw invalid({ id: 'Another note already has this id' });
      }
      return note;
    });
  }
}
