// Text in the type scale.
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, textScale, typeScale, type ColorName, type TextVariant } from '@/constants';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
  /** Marks the text as a heading of this level, for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  center,
  heading,
  style,
  ...props
}: Props) {
  const { fontSize, lineHeight } = typeScale[variant];
  // A phone applies the limit itself.
  const limit = Math.min(1, (props.maxFontSizeMultiplier ?? Infinity) / textScale);
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        typeScale[variant],
        { color: colors[color], flexShrink: 1 },
        limit < 1 && { fontSize: fontSize * limit, lineHeight: lineHeight * limit },
        center && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
