// A strip of figures that shares the width, and wraps into even rows when they do not fit.
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, type ColorName, type IconName } from '@/constants';
import { useIsCramped, useRoom } from '@/lib/layout';
import { cardSurface } from './Card';
import { Icon } from './Icon';
import { Row } from './Stacks';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Stat {
  label: string;
  value: string | number;
  icon?: IconName;
  color?: ColorName;
  onPress?: () => void;
}

export function StatStrip({ stats }: { stats: readonly Stat[] }) {
  const fitting = Math.floor((useRoom() - 2 * space.lg + space.md) / (size.statTile + space.md));
  const rows = Math.ceil(stats.length / (useIsCramped() ? 1 : Math.max(3, fitting)));
  const columns = Math.ceil(stats.length / rows);
  // Too wide for one more tile in the row, and growing fills the rest.
  const flexBasis = `${100 / (columns + 1) + 1}%` as const;
  return (
    <Row wrap gap="md" align="stretch">
      {stats.map(({ label, value, icon, color = 'accent', onPress }) => {
        const Tile = onPress ? Touchable : View;
        return (
          <Tile
            key={label}
            accessible
            {...(onPress && { onPress })}
            style={[cardSurface, styles.tile, { flexBasis, borderTopColor: colors[color] }]}
          >
            {icon && <Icon name={icon} color={color} />}
            <Text variant="figure" center>
              {value}
            </Text>
            <Text variant="overline" color="muted" center>
              {label}
            </Text>
          </Tile>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.gap,
    paddingHorizontal: space.xxs,
    borderRadius: radius.tile,
    borderTopWidth: size.edge,
  },
});
