// What a camera's place on the stage says while it has no picture to show.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Text } from '@/components/ui';
import { colors, size, space, type ColorName, type IconName } from '@/constants';

interface Props {
  icon: IconName;
  color?: ColorName;
  title: string;
  text?: string | null;
  /** Leaves out all but the title and the children. */
  small: boolean;
  children?: ReactNode;
}

export function PaneNotice({ icon, color, title, text, small, children }: Props) {
  return (
    <Column role="status" gap="xs" align="center" justify="center" style={styles.notice}>
      {!small && <Icon name={icon} color={color} size={size.iconHero} />}
      <Text tight variant={small ? 'label' : 'cardTitle'} center>
        {title}
      </Text>
      {!small && text ? (
        <Text tight variant="row" color="muted" center numberOfLines={3}>
          {text}
        </Text>
      ) : null}
      {children ? <View style={styles.extra}>{children}</View> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { ...StyleSheet.absoluteFill, padding: space.gap, backgroundColor: colors.bar },
  extra: { width: '70%', maxWidth: size.field },
});
