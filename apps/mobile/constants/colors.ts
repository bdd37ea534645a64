// Every color in the app. Text colors keep a contrast of 4.5 on every surface.
export const colors = {
  screen: '#120905',
  bar: '#170d08',
  card: '#1f130c',
  raised: '#2b1f16',
  pressed: '#3d2919',
  stage: '#000000',
  text: '#ece3d6',
  muted: '#a89a87',
  accent: '#e69c3a',
  accentPressed: '#f2b868',
  /** Text and glyphs on any colored fill. */
  onFill: '#120905',
  separator: 'rgba(255,255,255,0.08)',
  outline: '#7a6a58',
  scrim: 'rgba(0,0,0,0.66)',
  ring: '#ffffff',
  clear: 'transparent',
  good: '#5eead4',
  warning: '#fff59d',
  info: '#4f9dff',
  neutral: '#9a948d',
  critical: '#ff5c7a',
} as const;

export type ColorName = keyof typeof colors;

/** A faint wash of a six-digit color, for the ground of a badge or banner. */
export const tint = (name: ColorName) => `${colors[name]}1f`;

export const shadows = { floating: '0 4px 16px rgba(0,0,0,0.45)' } as const;
