// A strip of figures that shares the width, and wraps when they do not fit.
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, type ColorName, type IconName } from '@/constants';
import { cardSurface } from './Card';
import { Icon } from './Icon';
import { Row } from './Stacks';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string | number;
  icon?: IconName;
  color?: ColorName;
}

export function StatStrip({ stats }: { stats: readonly Stat[] }) {
  return (
    <Row wrap gap="md" align="stretch">
      {stats.map(({ label, value, icon, color = 'accent' }) => (
        <View
          key={label}
          accessible
          style={[cardSurface, styles.tile, { borderTopColor: colors[color] }]}
        >
          {icon && <Icon name={icon} color={color} />}
          <Text variant="figure" center>
            {value}
          </Text>
          <Text variant="overline" color="muted" center>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: size.statTile,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.gap,
    paddingHorizontal: space.xxs,
    borderRadius: radius.tile,
    borderTopWidth: size.edge,
  },
});
