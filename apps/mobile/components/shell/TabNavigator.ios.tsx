// The system's tab bar on iOS. At desk width the header holds the tabs instead.
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { colors } from '@/constants';
import { useIsDesk } from '@/lib/layout';
import { tabs, useTabCounts } from './tabs';

export function TabNavigator() {
  const counts = useTabCounts();
  return (
    <NativeTabs
      hidden={useIsDesk()}
      backgroundColor={colors.bar}
      tintColor={colors.accent}
      iconColor={{ default: colors.muted, selected: colors.accent }}
      badgeBackgroundColor={colors.critical}
    >
      {tabs.map(({ name, label, sf }) => (
        <NativeTabs.Trigger
          key={name}
          name={name}
          disableAutomaticContentInsets
          disableTransparentOnScrollEdge
        >
          <NativeTabs.Trigger.Icon sf={sf} />
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Badge hidden={!counts[name]}>{counts[name]}</NativeTabs.Trigger.Badge>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
