// Tabs on Android and the web. At a desk the header holds them instead.
import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size } from '@/constants';
import { useIsDesk } from '@/lib/layout';
import { TabLinks } from './TabLinks';
import { tabs } from './tabs';

function BottomBar() {
  const { bottom } = useSafeAreaInsets();
  if (useIsDesk()) return null;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <TabLinks />
    </View>
  );
}

export function TabNavigator() {
  return (
    <Tabs
      backBehavior="history"
      tabBar={() => <BottomBar />}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.bar,
    borderTopWidth: size.hairline,
    borderColor: colors.separator,
  },
});
