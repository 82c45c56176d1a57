import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ForegroundRole } from '../../theme/palettes';
import type { TextVariant } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const MAX_FONT_SCALE = 2;
/** Large type is already legible, and would push figures out of their columns. */
const MAX_DISPLAY_FONT_SCALE = 1.3;
const DISPLAY_VARIANTS: TextVariant[] = ['hero', 'figureLarge', 'figure', 'largeTitle', 'title'];

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundRole;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, typography } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={
        DISPLAY_VARIANTS.includes(variant) ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
