// A card with an optional header: glyph, title, live pill and one action.
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, size, space, type IconName } from '@/constants';
import type { Pace } from '@/lib/api';
import { LivePill, type Freshness } from './Badge';
import { Icon } from './Icon';
import { Row, Separator } from './Stacks';
import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
  icon?: IconName;
  /** The query whose freshness the pill shows. */
  live?: Freshness;
  poll?: Pace;
  action?: ReactNode;
  /** No padding, for rows, a map or a picture. */
  flush?: boolean;
}

export function Card({ title, icon, live, poll, action, flush, style, children, ...props }: Props) {
  return (
    <View style={[cardSurface, style]} {...props}>
      {title && (
        <>
          <Row style={styles.header}>
            {icon && <Icon name={icon} color="accent" />}
            <Row grow wrap>
              <Text variant="cardTitle" heading={2}>
                {title}
              </Text>
              {live && <LivePill query={live} poll={poll} />}
            </Row>
            {action}
          </Row>
          <Separator />
        </>
      )}
      {flush ? children : <View style={styles.body}>{children}</View>}
    </View>
  );
}

export const cardSurface = {
  backgroundColor: colors.card,
  borderRadius: radius.card,
  borderCurve: 'continuous',
  borderWidth: size.hairline,
  borderColor: colors.separator,
  overflow: 'hidden',
} as const;

const styles = StyleSheet.create({
  header: {
    minHeight: size.touch + space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xxs,
  },
  body: { padding: space.lg, gap: space.gap },
});
