// Local notifications on a phone. No push vendor is involved.
import * as Notifications from 'expo-notifications';
import type { Notifier, PushPermission } from './channel';

const CHANNEL = 'alerts';

// Android says "denied" before it has ever asked, and offers no dialog unless the app asks.
function permissionOf({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

// Android shows its permission dialog, and any notification, only once a channel exists.
const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async ask() {
    await createChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async show({ tag, title, body, link, severity }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: tag,
      content: { title, body, data: { link }, sound: severity === 'critical' },
      trigger: { channelId: CHANNEL },
    });
  },

  onOpen(handler) {
    const open = (response: Notifications.NotificationResponse | null) => {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler(link);
    };
    // The tap that started the app came before anyone was listening.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
