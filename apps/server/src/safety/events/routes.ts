// Listing events, and moving them through their states.
import {
  eventRoutes,
  eventStateLabels,
  transitions,
  type EventAction,
  type EventState,
} from '@fleet/core/safety';
import { conflict, found, type Member } from '@fleet/server/platform';
import type { SafetyDeps } from '../deps';
import type { Scores } from '../scores/scores';
import { historyOf } from './log';
import type { EventQueries } from './queries';

function refusal(action: EventAction, state: EventState) {
  const word = (each: EventState) => eventStateLabels[each].toLowerCase();
  const needed = transitions[action].from.map(word).join(' or ');
  return conflict(`This step needs an event that is ${needed}, and this one is ${word(state)}`);
}

export function serveEvents(deps: SafetyDeps, events: EventQueries, scores: Scores): void {
  const { http, clock } = deps.platform;

  async function act(
    { db, org, user, params }: Member & { params: { id: string } },
    action: EventAction,
    assignee?: { id: string; name: string },
  ) {
    const { from, to } = transitions[action];
    const current = db
      .selectFrom('safetyEvents')
      .select(['state', 'driverId'])
      .where('id', '=', params.id);
    // Only marking a false positive, or taking that back, changes a score.
    const movesScore = [...from, to].includes('false_positive');

    const { driverId } = found(await current.executeTakeFirst(), 'Event');
    if (movesScore && driverId) await scores.lock(org.id, [driverId]);

    // The state is tested by the write itself, so of two people acting at once only one succeeds.
    const moved = await db
      .updateTable('safetyEvents')
      .set({ state: to, assigneeId: to === 'open' ? null : assignee?.id })
      .where('id', '=', params.id)
      .where('state', 'in', from)
      .returning('driverId')
      .executeTakeFirst();
    if (!moved) throw refusal(action, found(await current.executeTakeFirst(), 'Event').state);

    await db
      .insertInto('safetyLog')
      .values({
        eventId: params.id,
        userId: user.id,
        action,
        text: assignee?.name,
        at: clock.iso(),
      })
      .execute();
    if (movesScore && moved.driverId) await scores.refresh(org, [moved.driverId]);
    return events.read(org.id, params.id);
  }

  http.route(eventRoutes.list, ({ org, query }) => events.list(org.id, query));
  http.route(eventRoutes.openCount, ({ org }) => events.openCount(org.id));
  http.route(eventRoutes.read, ({ org, params }) => events.read(org.id, params.id));
  http.route(eventRoutes.history, async ({ db, org, params }) => {
    await events.read(org.id, params.id);
    return { items: await historyOf(db, params.id) };
  });

  for (const action of ['ack', 'close', 'falsePositive', 'reopen'] as const) {
    http.route(eventRoutes[action], (context) => act(context, action));
  }
  http.route(eventRoutes.assign, async (context) => {
    const { id, name, email } = await deps.accounts.user(context.org.id, context.body.assigneeId);
    return act(context, 'assign', { id, name: name || email });
  });
}
