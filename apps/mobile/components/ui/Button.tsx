// Buttons: with a word, with a glyph alone, and floating over a map.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, shadows, size, space, type ColorName, type IconName } from '@/constants';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const kinds = {
  primary: { fill: 'accent', ink: 'onFill', pressed: 'accentPressed' },
  secondary: { fill: 'raised', ink: 'accent', pressed: 'pressed' },
  plain: { fill: 'clear', ink: 'accent', pressed: 'pressed' },
  danger: { fill: 'raised', ink: 'critical', pressed: 'pressed' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof kinds;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { fill, ink, pressed } = kinds[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      pressedColor={pressed}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={size.icon} color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant="strong" color={ink} center>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
  /** Fills the button, for a mode that is switched on. */
  active?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'accent',
  active,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      pressedColor={active ? 'accentPressed' : 'pressed'}
      style={[styles.round, style, active && styles.active]}
      {...props}
    >
      <Icon name={icon} color={active ? 'onFill' : color} size={size.iconLarge} />
    </Touchable>
  );
}

export function FloatingButton({ style, ...props }: IconButtonProps) {
  return <IconButton style={[styles.floating, style]} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.touch,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderCurve: 'continuous',
  },
  round: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  active: { backgroundColor: colors.accent },
  floating: {
    backgroundColor: colors.card,
    borderWidth: size.hairline,
    borderColor: colors.separator,
    boxShadow: shadows.floating,
  },
});
