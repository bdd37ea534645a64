// The states of a safety event, and who may move it between them.
import { can, type Permission, type Role } from '../common';

export const eventStates = [
  'open',
  'acknowledged',
  'assigned',
  'closed',
  'false_positive',
] as const;
export type EventState = (typeof eventStates)[number];

export const eventActions = ['ack', 'assign', 'close', 'falsePositive', 'reopen'] as const;
export type EventAction = (typeof eventActions)[number];

interface Transition {
  from: readonly EventState[];
  to: EventState;
  access: Permission;
}

export const transitions: Record<EventAction, Transition> = {
  ack: { from: ['open'], to: 'acknowledged', access: 'handleEvents' },
  assign: { from: ['acknowledged'], to: 'assigned', access: 'handleEvents' },
  close: { from: ['assigned'], to: 'closed', access: 'handleEvents' },
  falsePositive: { from: ['open', 'acknowledged'], to: 'false_positive', access: 'handleEvents' },
  reopen: { from: ['closed', 'false_positive'], to: 'open', access: 'reopenEvents' },
};

export const allowedActions = (state: EventState, role: Role | undefined) =>
  eventActions.filter(
    (action) => transitions[action].from.includes(state) && can(role, transitions[action].access),
  );
