// Push over the server's own live connection. A saved cursor brings in what was missed meanwhile.
import { noticeRoutes, type Notice } from '@fleet/core/notices';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { callApi, onLiveMessage, pollMs } from '../api';
import { cacheKey } from '../session';
import type { PushChannel, PushMessage } from './channel';
import { notifier } from './notifier';

const CURSOR_KEY = cacheKey('notice-cursor');
const TOKEN_KEY = 'push.token';

/** More than this at once, as after a night offline, make a single message. */
const MAX_SEPARATE = 3;

function messagesOf(notices: Notice[]): PushMessage[] {
  const critical = notices.filter(({ severity }) => severity === 'critical');
  const newest = critical.at(-1) ?? notices.at(-1);
  if (!newest || notices.length <= MAX_SEPARATE) {
    return notices.map((notice) => ({ ...notice, tag: `notice-${notice.seq}` }));
  }
  const counted = `${notices.length} new alerts`;
  return [
    {
      tag: `notice-${newest.seq}`,
      severity: newest.severity,
      title: critical.length ? `${counted}, ${critical.length} critical` : counted,
      body: `${newest.title}: ${newest.body}`,
      link: notices.some(({ kind }) => kind === 'event') ? '/alerts' : '/notices',
    },
  ];
}

async function readFeed(signal: AbortSignal): Promise<Notice[]> {
  const saved = await AsyncStorage.getItem(CURSOR_KEY);
  const query = { after: saved === null ? undefined : Number(saved) };
  const { items, cursor } = await callApi(noticeRoutes.feed, { query }, { signal });
  await AsyncStorage.setItem(CURSOR_KEY, String(cursor));
  return items;
}

export const liveChannel: PushChannel = {
  permission: () => notifier.permission(),

  async register() {
    if ((await notifier.ask()) !== 'granted') return null;
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `live:${randomUUID()}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },

  onMessage(handler) {
    const stopped = new AbortController();
    let reading = Promise.resolve();
    let isDue = false;
    const catchUp = () => {
      if (isDue) return;
      isDue = true;
      reading = reading.then(async () => {
        isDue = false;
        // A failed read leaves the cursor where it was, so the next one loses nothing.
        messagesOf(await readFeed(stopped.signal).catch(() => [])).forEach(handler);
      });
    };
    const stopListening = onLiveMessage((message) => {
      if (message.type === 'ready' || message.resources.includes('notices')) catchUp();
    });
    const timer = setInterval(catchUp, pollMs.lists);
    catchUp();
    return () => {
      stopped.abort();
      stopListening();
      clearInterval(timer);
    };
  },
};
