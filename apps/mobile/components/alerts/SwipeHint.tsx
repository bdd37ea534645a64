// What shows behind an alert while it is swiped.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Text } from '@/components/ui';
import { colors } from '@/constants';
import { inboxSize } from '@/constants/events';

export interface SwipeProps {
  enabled: boolean;
  onSwipe: () => void;
  children: ReactNode;
}

export function SwipeHint() {
  return (
    <Column aria-hidden gap="xxs" align="center" justify="center" style={styles.hint}>
      <Icon name="checkmark-circle" color="onFill" />
      <Text variant="label" color="onFill">
        Acknowledge
      </Text>
    </Column>
  );
}

export const swipeFront = { backgroundColor: colors.card };

const styles = StyleSheet.create({
  hint: { width: inboxSize.swipe, height: '100%', backgroundColor: colors.accent },
});
