import type { TextStyle, ViewStyle } from 'react-native';

export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  /** The side margin of every screen. */
  gutter: 20,
  /** Below the last item of a scrolling screen. */
  scrollEnd: 52,
} as const;

export const RADII = { tag: 6, thumbnail: 10, input: 14, card: 18, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;

function defineText(
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
  letterSpacing = 0,
): TextStyle {
  return { fontSize, lineHeight, fontWeight, letterSpacing };
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TEXT_VARIANTS = {
  hero: { ...defineText(52, 58, '900', -1.5), ...TABULAR },
  figureLarge: { ...defineText(34, 40, '900', -1), ...TABULAR },
  figure: { ...defineText(20, 26, '800', -0.3), ...TABULAR },
  figureSmall: { ...defineText(15, 20, '800'), ...TABULAR },
  largeTitle: defineText(28, 34, '900', -0.5),
  title: defineText(24, 30, '800', -0.5),
  heading: defineText(17, 22, '800', -0.3),
  rowTitle: defineText(15, 20, '700'),
  body: defineText(15, 22, '400'),
  label: defineText(13, 18, '600'),
  detail: defineText(13, 18, '400'),
  caption: defineText(11, 15, '500'),
  overline: { ...defineText(13, 18, '700', 0.8), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SHADOWS = {
  small: { boxShadow: '0 1px 4px #1C191714' },
  medium: { boxShadow: '0 4px 12px #1C19171F' },
  large: { boxShadow: '0 8px 24px #1C191729' },
  glow: { boxShadow: '0 4px 20px #FF7A3340' },
} satisfies Record<string, ViewStyle>;
