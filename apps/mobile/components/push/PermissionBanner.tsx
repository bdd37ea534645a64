// Says that alerts cannot reach the user outside the app, and how to change that.
import { Linking, Platform } from 'react-native';
import { Banner, Button } from '@/components/ui';
import { turnOnPush, usePush } from '@/lib/push';
import { toastError } from '@/lib/toast';

const DENIED = 'Notifications are off, so critical events appear only in the app.';

export function PermissionBanner() {
  const permission = usePush((push) => push.permission);
  if (permission === 'undetermined') {
    const turnOn = () => void turnOnPush().catch(toastError);
    return (
      <Banner
        icon="notifications-outline"
        text="Get a notification the moment an alert comes in."
        action={<Button kind="plain" label="Turn on" onPress={turnOn} />}
      />
    );
  }
  if (permission !== 'denied') return null;
  const inBrowser = Platform.OS === 'web';
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      text={inBrowser ? `${DENIED} Allow them in the browser's site settings.` : DENIED}
      action={
        !inBrowser && <Button kind="plain" label="Open settings" onPress={Linking.openSettings} />
      }
    />
  );
}
