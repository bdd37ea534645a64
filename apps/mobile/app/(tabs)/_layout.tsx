// The five tabs.
import { useFocusEffect } from 'expo-router';
import { TabNavigator } from '@/components/shell/TabNavigator';
import { noteTabsInFront } from '@/lib/navigation';

export default function TabsLayout() {
  useFocusEffect(noteTabsInFront);
  return <TabNavigator />;
}
