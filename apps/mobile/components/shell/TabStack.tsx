// The stack inside each tab.
import { Stack, useIsFocused } from 'expo-router';
import { Platform } from 'react-native';
import { Column, InTabContext } from '@/components/ui';

export function TabStack() {
  // A browser would leave a tab that is out of sight within the keyboard's reach.
  const isPutAway = !useIsFocused() && Platform.OS === 'web';
  return (
    <InTabContext value>
      <Column grow style={isPutAway && { display: 'none' }}>
        <Stack screenOptions={{ headerShown: false }} />
      </Column>
    </InTabContext>
  );
}
