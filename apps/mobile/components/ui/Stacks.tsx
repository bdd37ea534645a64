// Rows, columns and grids with the theme's gaps.
import { Children, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, size, space } from '@/constants';
import { useTextScale } from '@/lib/layout';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({ gap = 'gap', align, justify, grow, wrap, style, ...props }: Props) {
  return (
    <View
      style={[
        { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify },
        grow && styles.grow,
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: Props) {
  return <Column gap={gap} align={align} style={[styles.row, style]} {...props} />;
}

/** As many equal columns as fit, each at least `minWidth` wide. */
export function Grid({
  minWidth = size.cardColumn,
  children,
}: {
  minWidth?: number;
  children: ReactNode;
}) {
  const [width, setWidth] = useState(0);
  const cells = Children.toArray(children);
  const fitting = Math.floor((width + space.gap) / (minWidth * useTextScale() + space.gap));
  const columns = Math.max(1, Math.min(fitting, cells.length));
  const cellWidth = columns > 1 ? Math.floor((width + space.gap) / columns - space.gap) : '100%';
  return (
    <Row
      wrap
      gap="gap"
      align="flex-start"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {Children.map(cells, (cell) => (
        <View style={{ width: cellWidth }}>{cell}</View>
      ))}
    </Row>
  );
}

export const Separator = () => <View style={styles.separator} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  separator: { height: size.hairline, backgroundColor: colors.separator },
});
