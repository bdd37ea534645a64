// A critical alert drawn over the app, for when the system will not show it.
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cardSurface, IconButton, ListRow } from '@/components/ui';
import { colors, motionMs, severityLooks, shadows, size, space } from '@/constants';
import { useIsDesk } from '@/lib/layout';
import { usePush, type PushMessage } from '@/lib/push';

const dismiss = () => usePush.setState({ inApp: undefined });

export function InAppAlert({ message, onOpen }: { message: PushMessage; onOpen: () => void }) {
  const { top } = useSafeAreaInsets();
  const isDesk = useIsDesk();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
    const timer = setTimeout(dismiss, 2 * motionMs.toast);
    return () => clearTimeout(timer);
  }, [message]);
  const { icon, color } = severityLooks[message.severity];
  return (
    <View style={[styles.dock, { top: top + space.sm + (isDesk ? size.header : 0) }]}>
      <View role="alert" style={[cardSurface, styles.card]}>
        <ListRow
          {...{ icon, color }}
          title={message.title}
          subtitle={message.body}
          onPress={() => {
            dismiss();
            onOpen();
          }}
          action={<IconButton icon="close" color="muted" label="Dismiss" onPress={dismiss} />}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    zIndex: 1,
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: size.dialog,
    backgroundColor: colors.raised,
    borderColor: colors.critical,
    boxShadow: shadows.floating,
  },
});
