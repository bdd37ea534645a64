// The app's push channel, its permission, and where its messages show.
import { meRoutes } from '@fleet/core/accounts';
import { create } from 'zustand';
import { callApi } from '../api';
import { useSession } from '../session';
import type { PushChannel, PushMessage, PushPermission } from './channel';
import { liveChannel } from './live';
import { createLocalChannel } from './local';
import { notifier } from './notifier';

export type * from './channel';
export { createLocalChannel, notifier };

interface PushState {
  channel: PushChannel;
  /** Unknown for a moment after the start. */
  permission?: PushPermission;
  /** A critical message that the system would not show, so the app does. */
  inApp?: PushMessage;
}

export const usePush = create<PushState>(() => ({ channel: liveChannel }));

export const testChannel = createLocalChannel('granted');

export async function checkPermission() {
  usePush.setState({ permission: await usePush.getState().channel.permission() });
}

/** Asks for permission if need be, and gives the server this device's token. */
export async function turnOnPush() {
  const pushToken = await usePush.getState().channel.register();
  await checkPermission();
  if (pushToken && pushToken !== useSession.getState().account?.pushToken) {
    await callApi(meRoutes.update, { body: { pushToken } });
  }
}

export async function showMessage(message: PushMessage) {
  const showInApp = () => {
    if (message.severity === 'critical') usePush.setState({ inApp: message });
  };
  await checkPermission();
  // Chrome on Android grants the permission, then refuses a notification from a page.
  if (usePush.getState().permission === 'granted') await notifier.show(message).catch(showInApp);
  else showInApp();
}
