// A map with a panel: beside it at a desk, and below it on a phone.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenInsets } from '@/components/ui';
import { colors, radius, size, space } from '@/constants';
import { mapSize } from '@/constants/map';
import { useIsDesk } from '@/lib/layout';

interface Props {
  map: ReactNode;
  /** Stays in view right under the map. */
  underMap?: ReactNode;
  /** Stays in view above the panel at a desk, and above the map on a phone. */
  head?: ReactNode;
  /** The panel, which does its own scrolling. */
  children: ReactNode;
}

export function MapLayout({ map, underMap, head, children }: Props) {
  const { bottom } = useScreenInsets();
  if (!useIsDesk()) {
    return (
      <View style={[styles.fill, { paddingBottom: bottom }]}>
        {head}
        <View style={styles.fill}>{map}</View>
        {underMap}
        <View style={styles.fill}>{children}</View>
      </View>
    );
  }
  return (
    <View style={styles.desk}>
      <View style={[styles.frame, styles.panel]}>
        {head}
        {children}
      </View>
      <View style={[styles.frame, styles.fill]}>
        <View style={styles.fill}>{map}</View>
        {underMap}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desk: { flex: 1, flexDirection: 'row', gap: space.gap, padding: space.lg, paddingTop: space.sm },
  panel: { width: mapSize.panel, maxWidth: '45%' },
  frame: {
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.bar,
    overflow: 'hidden',
  },
});
