import { createContext, useContext, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ForegroundRole } from '../../theme/palettes';
import type { TextVariant } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const MAX_FONT_SCALE = 2;
/** Large type is already legible, and would push figures out of their columns. */
const MAX_DISPLAY_FONT_SCALE = 1.3;
const DISPLAY_VARIANTS: TextVariant[] = ['hero', 'figureLarge', 'figure', 'largeTitle', 'title'];

const IsNestedTextContext = createContext(false);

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
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, typography } = useTheme();
  const isNested = useContext(IsNestedTextContext);
  // Android applies a nested line height to the whole line, which clips a figure beside its small
  // unit. And text cannot shrink to fit while its line height is fixed.
  const { lineHeight, ...font } = typography[variant];
  const hasLineHeight = !isNested && !textProps.adjustsFontSizeToFit;
  return (
    <Text
      maxFontSizeMultiplier={
        DISPLAY_VARIANTS.includes(variant) ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        font,
        hasLineHeight && { lineHeight },
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    >
      <IsNestedTextContext value>{children}</IsNestedTextContext>
    </Text>
  );
}
