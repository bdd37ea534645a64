// Space, corners, sizes and timings.
export const space = { xxs: 4, xs: 6, sm: 8, md: 10, gap: 12, lg: 16, xl: 24 } as const;

export const radius = {
  badge: 4,
  button: 8,
  card: 12,
  tile: 14,
  chip: 20,
  sheet: 24,
  round: 999,
} as const;

export const size = {
  hairline: 1,
  edge: 2,
  dot: 6,
  iconSmall: 14,
  icon: 18,
  iconLarge: 22,
  iconHero: 32,
  bubble: 20,
  marker: 28,
  tile: 36,
  touch: 44,
  bar: 56,
  header: 64,
  statTile: 104,
  textArea: 96,
  chart: 180,
  field: 220,
  cramped: 280,
  cardColumn: 380,
  sidebar: 360,
  dialog: 480,
  form: 680,
  desk: 768,
  wideDesk: 1024,
  column: 1280,
} as const;

export const opacity = { disabled: 0.45, pressed: 0.7, pulseLow: 0.3, pulseHigh: 0.7 } as const;

export const motionMs = { pulse: 800, camera: 500, toast: 4000, typing: 250 } as const;
