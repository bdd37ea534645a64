// Runs for as long as someone is signed in: shows pushed alerts, and sends queued actions.
import { usePathname, type Href } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { pollMs } from '@/lib/api';
import { useInboxKeptOffline } from '@/lib/hooks/events';
import { openScreen } from '@/lib/navigation';
import { onReconnect, useOnline } from '@/lib/online';
import {
  checkPermission,
  notifier,
  showMessage,
  testChannel,
  turnOnPush,
  usePush,
} from '@/lib/push';
import { syncQueue } from '@/lib/queue';
import { useMe } from '@/lib/session';
import { InAppAlert } from './InAppAlert';

const openLink = (link: string) => openScreen(link as Href);

function usePushedAlerts(userId: string) {
  const { channel, permission, inApp } = usePush();
  const online = useOnline();
  useEffect(() => {
    void checkPermission();
    const focus = AppState.addEventListener('change', () => void checkPermission());
    const stops = [channel, testChannel].map((source) => source.onMessage(showMessage));
    return () => {
      focus.remove();
      stops.forEach((stop) => stop());
      usePush.setState({ inApp: undefined });
    };
  }, [channel, userId]);
  // The start's own move to the map would replace the screen of a notification that began it.
  const isStarting = usePathname() === '/';
  useEffect(() => (isStarting ? undefined : notifier.onOpen(openLink)), [isStarting]);
  useEffect(() => {
    // Alerts arrive without the token, so a failure can wait for the next connection.
    if (permission === 'granted' && online) turnOnPush().catch(() => {});
  }, [permission, online, userId]);
  return inApp;
}

function useQueueSync(userId: string) {
  useEffect(() => {
    void syncQueue();
    const timer = setInterval(syncQueue, pollMs.alerts);
    const stop = onReconnect(syncQueue);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [userId]);
}

export function PushBridge() {
  const { id } = useMe();
  const message = usePushedAlerts(id);
  useQueueSync(id);
  useInboxKeptOffline();
  return message ? <InAppAlert message={message} onOpen={() => openLink(message.link)} /> : null;
}
