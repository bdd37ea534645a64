// Text in the type scale.
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, textScale, typeScale, type ColorName, type TextVariant } from '@/constants';
import { inReadingOrder } from '@/lib/readingOrder';

const TIGHT_GROWTH = 1.2;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
  /** In a bar or over a picture, where large text has little room to grow. */
  tight?: boolean;
  /** Marks the text as a heading of this level, for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  center,
  tight,
  heading,
  style,
  children,
  ...props
}: Props) {
  const { fontSize, lineHeight } = typeScale[variant];
  // A phone applies the limit itself.
  const limit = tight ? TIGHT_GROWTH / textScale : 1;
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={tight ? TIGHT_GROWTH : undefined}
      style={[
        typeScale[variant],
        { color: colors[color], flexShrink: 1 },
        limit < 1 && { fontSize: fontSize * limit, lineHeight: lineHeight * limit },
        center && { textAlign: 'center' },
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? inReadingOrder(children) : children}
    </NativeText>
  );
}
