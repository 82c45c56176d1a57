import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';
import { RADII, SHADOWS, SPACING, TEXT_VARIANTS } from './tokens';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  spacing: typeof SPACING;
  radii: typeof RADII;
  typography: typeof TEXT_VARIANTS;
  shadows: typeof SHADOWS;
}

const TOKENS = { spacing: SPACING, radii: RADII, typography: TEXT_VARIANTS, shadows: SHADOWS };

export const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: LIGHT_PALETTE, ...TOKENS },
  dark: { colorScheme: 'dark', colors: DARK_PALETTE, ...TOKENS },
};
