// A row of a list, and a titled group of rows.
import type { Href } from 'expo-router';
import { Children, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors, size, space, type ColorName, type IconName } from '@/constants';
import { useIsCramped } from '@/lib/layout';
import { cardSurface } from './Card';
import { Icon, IconTile } from './Icon';
import { Column, Row, Separator } from './Stacks';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  color?: ColorName;
  /** In place of the icon tile. */
  leading?: ReactNode;
  value?: string | null;
  /** Badges and the like, inside the tappable part. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the tappable part. */
  action?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
  selected?: boolean;
  onPress?: () => void;
  href?: Href;
  testID?: string;
}

export function ListRow(props: Props) {
  const { title, subtitle, icon, color, value, action, onPress, href } = props;
  const isCramped = useIsCramped();
  const ending = (
    <>
      {value ? (
        <Text variant="row" color="muted" style={!isCramped && styles.value}>
          {value}
        </Text>
      ) : null}
      {props.trailing}
    </>
  );
  const content = (
    <>
      {props.leading ?? (icon && !isCramped && <IconTile name={icon} color={color} />)}
      <Column grow gap="none">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="row" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {props.children}
        {isCramped && <Row wrap>{ending}</Row>}
      </Column>
      {!isCramped && ending}
      {href && !action && <Icon name="chevron-forward" size={size.iconSmall} />}
    </>
  );
  return (
    <Row gap="none" testID={props.testID} style={props.selected && styles.selected}>
      {onPress || href ? (
        <Touchable onPress={onPress} href={href} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action && (
        <Row gap="none" style={styles.action}>
          {action}
        </Row>
      )}
    </Row>
  );
}

interface SwitchRowProps extends Pick<Props, 'title' | 'subtitle' | 'icon' | 'color'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ title, value, onChange, disabled }: SwitchRowProps) {
  return (
    <Switch
      aria-label={title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={space.gap}
      trackColor={{ false: colors.outline, true: colors.accent }}
      thumbColor={colors.text}
      {...{ activeThumbColor: colors.text }}
    />
  );
}

export function SwitchRow(props: SwitchRowProps) {
  const { title, subtitle, icon, color } = props;
  return <ListRow {...{ title, subtitle, icon, color }} trailing={<Toggle {...props} />} />;
}

/** Its children with a line between each two. */
export function Rows({ children }: { children: ReactNode }) {
  return Children.map(Children.toArray(children), (row, index) => (
    <>
      {index > 0 && <Separator />}
      {row}
    </>
  ));
}

export function RowGroup({
  title,
  footer,
  children,
}: {
  title?: string;
  footer?: string;
  children: ReactNode;
}) {
  return (
    <Column gap="sm">
      {title && (
        <Text variant="overline" color="muted" heading={2} style={styles.heading}>
          {title}
        </Text>
      )}
      <View style={cardSurface}>
        <Rows>{children}</Rows>
      </View>
      {footer && (
        <Text variant="caption" color="muted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </Column>
  );
}

/** A label and its value on one line, for the body of a card. */
export function Fact({ label, children }: { label: string; children: ReactNode }) {
  const isCramped = useIsCramped();
  return (
    <Row justify="space-between" gap={isCramped ? 'xxs' : 'lg'} wrap={isCramped}>
      <Text variant="row" color="muted" style={!isCramped && styles.factLabel}>
        {label}
      </Text>
      {typeof children === 'object' ? (
        children
      ) : (
        <Text selectable style={styles.factValue}>
          {children}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: size.bar,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  selected: { backgroundColor: colors.raised },
  value: { maxWidth: '45%', textAlign: 'right' },
  action: { paddingRight: space.sm },
  heading: { paddingHorizontal: space.xxs, paddingTop: space.sm },
  footer: { paddingHorizontal: space.xxs },
  factLabel: { flexShrink: 0, maxWidth: '50%' },
  factValue: { textAlign: 'right' },
});
