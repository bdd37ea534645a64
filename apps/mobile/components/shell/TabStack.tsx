// The stack inside each tab.
import { Stack } from 'expo-router';
import { InTabContext } from '@/components/ui';

export function TabStack() {
  return (
    <InTabContext value>
      <Stack screenOptions={{ headerShown: false }} />
    </InTabContext>
  );
}
