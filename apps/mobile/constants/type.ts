// The type scale.
import { Platform, type TextStyle } from 'react-native';
import { textScale } from './textScale';

export const fontFamily = Platform.select({
  web: 'Inter, system-ui, sans-serif',
  default: 'Inter',
});

const monoFamily = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, monospace',
});

const face = (fontSize: number, lineHeight: number, fontWeight: TextStyle['fontWeight']) => ({
  fontFamily,
  fontSize: fontSize * textScale,
  lineHeight: lineHeight * textScale,
  fontWeight,
});

export const typeScale = {
  hero: { ...face(28, 34, '700'), letterSpacing: -0.5 },
  title: { ...face(22, 28, '700'), letterSpacing: -0.3 },
  figure: { ...face(20, 26, '700'), fontVariant: ['tabular-nums'] },
  header: face(17, 22, '600'),
  cardTitle: face(15, 20, '600'),
  body: face(14, 20, '400'),
  strong: face(14, 20, '600'),
  row: face(13, 18, '400'),
  label: face(13, 18, '600'),
  caption: face(12, 16, '400'),
  pill: face(11, 14, '600'),
  overline: { ...face(11, 14, '600'), letterSpacing: 0.6, textTransform: 'uppercase' },
  code: { ...face(12, 18, '400'), fontFamily: monoFamily },
  /** Safari zooms the page when a smaller field takes the focus. */
  input: face(16, 20, '400'),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
