import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { tag: 8, tile: 10, field: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const TRANSITION_DURATION_MS = 200;

export const FONT_WEIGHTS = { regular: '400', medium: '500', bold: '700' } as const;

export const TYPOGRAPHY = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: FONT_WEIGHTS.bold, letterSpacing: -0.4 },
  title: { fontSize: 21, lineHeight: 27, fontWeight: FONT_WEIGHTS.bold, letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: FONT_WEIGHTS.bold },
  body: { fontSize: 15, lineHeight: 22, fontWeight: FONT_WEIGHTS.regular },
  label: { fontSize: 14, lineHeight: 20, fontWeight: FONT_WEIGHTS.medium },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: FONT_WEIGHTS.regular },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: FONT_WEIGHTS.regular },
} as const satisfies Record<string, TextStyle>;
