// The base of everything tappable: it shows a press or a hover, and gives a light haptic.
import type { Href } from 'expo-router';
import {
  Platform,
  Pressable,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, opacity, type ColorName } from '@/constants';
import { haptics } from '@/lib/haptics';
import { openScreen } from '@/lib/navigation';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  /** A screen to open. */
  href?: Href;
  style?: StyleProp<ViewStyle>;
  pressedColor?: ColorName;
}

export function Touchable({
  onPress,
  href,
  style,
  pressedColor = 'pressed',
  ...props
}: TouchableProps) {
  const press = () => {
    haptics.tap();
    onPress?.();
    if (href) openScreen(href);
  };
  // react-native-web lets the space bar press only buttons.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    press();
  };
  const isButton = (props.role ?? 'button') === 'button';
  return (
    <Pressable
      {...(Platform.OS === 'web' && !isButton && ({ onKeyDown } as object))}
      role="button"
      onPress={press}
      style={({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) => [
        style,
        (pressed || hovered) && { backgroundColor: colors[pressedColor] },
        pressed && { opacity: opacity.pressed },
        props.disabled && { opacity: opacity.disabled },
      ]}
      {...props}
    />
  );
}
