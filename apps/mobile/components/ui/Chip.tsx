// Filter chips with counts, and the scrolling row that holds them.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, size, space, type ColorName, type IconName } from '@/constants';
import { CountBubble } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  color?: ColorName;
  count?: number;
  selected?: boolean;
  /** Shows that the chip opens a list of choices. */
  opens?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  color = 'muted',
  count,
  selected = false,
  opens,
  onPress,
}: Props) {
  return (
    <Touchable
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      pressedColor={selected ? 'accentPressed' : 'pressed'}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} color={selected ? 'onFill' : color} size={size.iconSmall} />}
      <Text variant="label" color={selected ? 'onFill' : 'text'} numberOfLines={1}>
        {label}
      </Text>
      {count !== undefined && <CountBubble count={count} fill={selected ? 'onFill' : 'pressed'} />}
      {opens && (
        <Icon name="chevron-down" color={selected ? 'onFill' : 'muted'} size={size.iconSmall} />
      )}
    </Touchable>
  );
}

export function ChipRow({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.row, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: size.field,
    paddingHorizontal: space.gap,
    borderRadius: radius.round,
    borderWidth: size.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: space.sm, alignItems: 'center' },
});
