// The tabs as links: along a phone's foot, or in the desk's header.
import { useSegments } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { CountBubble, Icon, Row, Text, Touchable } from '@/components/ui';
import { colors, radius, size, space } from '@/constants';
import { tabs, useTabCounts } from './tabs';

export function TabLinks({ desk }: { desk?: boolean }) {
  const segments: string[] = useSegments();
  const counts = useTabCounts();
  return (
    <Row role="tablist" aria-label="Sections" gap={desk ? 'xxs' : 'none'}>
      {tabs.map((tab) => {
        const selected = segments[0] === '(tabs)' && segments[1] === tab.name;
        const color = selected ? 'accent' : 'muted';
        const count = counts[tab.name];
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-selected={selected}
            aria-label={count ? `${tab.label}, ${count} open` : tab.label}
            href={`/${tab.name}`}
            style={desk ? [styles.desk, selected && styles.selected] : styles.phone}
          >
            <Icon
              name={selected ? tab.activeIcon : tab.icon}
              color={color}
              size={desk ? size.icon : size.iconLarge}
            />
            <Text variant={desk ? 'strong' : 'pill'} color={color} numberOfLines={1} tight>
              {tab.label}
            </Text>
            {count ? (
              <View style={!desk && styles.corner}>
                <CountBubble count={count} fill="critical" />
              </View>
            ) : null}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  phone: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 'auto',
    minHeight: size.bar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
  },
  desk: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    paddingHorizontal: space.gap,
    borderRadius: radius.button,
  },
  selected: { backgroundColor: colors.raised },
  corner: { position: 'absolute', top: size.edge, left: '54%' },
});
