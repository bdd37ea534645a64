// Acknowledgements and notes, kept on the device until the server has them.
import { toIso } from '@fleet/core/common';
import { eventNoteRoutes, eventRoutes } from '@fleet/core/safety';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { ApiError, callApi, invalidate, messageOf, statusOf } from '../api';
import { serverNow } from '../clock';
import { isOnline } from '../online';
import { useSession } from '../session';
import { toastError } from '../toast';

type Intent = { eventId: string } & ({ kind: 'ack' } | { kind: 'note'; text: string });

export type QueuedAction = Intent & {
  /** Sent as the Idempotency-Key, so that a repeat changes nothing. */
  id: string;
  userId: string;
  at: string;
};

const useQueue = create<{ actions: QueuedAction[] }>(() => ({ actions: [] }));

// One key for each action, so that two browser tabs never overwrite each other's. These are not
// cache keys: they outlast a sign-out, and wait for the same user to return.
const prefixOf = (userId: string) => `queued.${userId}.`;
const keyOf = (action: QueuedAction) => prefixOf(action.userId) + action.id;

const signedInId = () => useSession.getState().account?.id;

/** The signed-in user's waiting actions, oldest first. */
export function useQueuedActions(eventId?: string): QueuedAction[] {
  const userId = useSession((session) => session.account?.id);
  return useQueue((queue) => queue.actions).filter(
    (action) => action.userId === userId && (!eventId || action.eventId === eventId),
  );
}

async function load(): Promise<QueuedAction[]> {
  const userId = signedInId();
  if (!userId) return [];
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
  const actions = (await AsyncStorage.multiGet(keys))
    .flatMap(([, json]): QueuedAction[] => (json ? [JSON.parse(json)] : []))
    .sort((a, b) => a.at.localeCompare(b.at));
  useQueue.setState({ actions });
  return actions;
}

function send(action: QueuedAction) {
  const params = { id: action.eventId };
  const options = { idempotencyKey: action.id };
  return action.kind === 'ack'
    ? callApi(eventRoutes.ack, { params }, options)
    : callApi(
        eventNoteRoutes.create,
        { params, body: { id: action.id, text: action.text } },
        options,
      );
}

/** False when the action should wait for another try. */
async function settle(action: QueuedAction): Promise<boolean> {
  try {
    await send(action);
  } catch (error) {
    // Someone else has already moved the event on, which is all that an acknowledgement wants.
    if (error instanceof ApiError && error.code === 'conflict') return true;
    if (![403, 404, 422].includes(statusOf(error) ?? 0)) return false;
    const what = action.kind === 'ack' ? 'An acknowledgement' : 'A note';
    toastError(new Error(`${what} was not saved. ${messageOf(error)}`));
  }
  return true;
}

async function drain() {
  const sent: QueuedAction[] = [];
  for (const action of await load()) {
    if (!isOnline() || action.userId !== signedInId() || !(await settle(action))) break;
    await AsyncStorage.removeItem(keyOf(action));
    sent.push(action);
  }
  if (sent.length === 0) return;
  // They show as pending until the lists hold their result, so that no row flickers back to open.
  await invalidate(['events', 'notes']);
  await load();
}

let draining = Promise.resolve();

/** Sends what is waiting, in order and one run at a time. */
export const syncQueue = () => (draining = draining.then(drain).catch(toastError));

/** Resolves once the action is safe on the device. */
export async function enqueue(intent: Intent) {
  const userId = signedInId();
  if (!userId) return;
  const action = { ...intent, id: randomUUID(), userId, at: toIso(serverNow()) };
  await AsyncStorage.setItem(keyOf(action), JSON.stringify(action));
  useQueue.setState(({ actions }) => ({
    actions: [...actions.filter(({ id }) => id !== action.id), action],
  }));
  void syncQueue();
}

export const acknowledge = (eventId: string) =>
  void enqueue({ kind: 'ack', eventId }).catch(toastError);

export const useIsAckPending = (eventId: string) =>
  useQueuedActions(eventId).some(({ kind }) => kind === 'ack');
