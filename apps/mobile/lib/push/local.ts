// A push channel without a server: it emits what the test button sends.
import type { PushChannel, PushMessage } from './channel';

const testMessage: PushMessage = {
  tag: 'test',
  severity: 'critical',
  title: 'Test alert',
  body: 'A critical alert arrives like this.',
  link: '/alerts',
};

export function createLocalChannel(permission: 'granted' | 'denied') {
  const handlers = new Set<(message: PushMessage) => void>();
  const channel: PushChannel = {
    permission: async () => permission,
    register: async () => (permission === 'granted' ? 'local' : null),
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
  return { ...channel, sendTest: () => handlers.forEach((handler) => handler(testMessage)) };
}
