import { getTint } from '../../theme/colorUtils';
import type { Palette } from '../../theme/palettes';

export type Tone = 'primary' | 'neutral' | 'success' | 'warning' | 'error';

export interface ToneColors {
  foreground: string;
  background: string;
}

export function getToneColors(colors: Palette, tone: Tone): ToneColors {
  switch (tone) {
    case 'primary':
      return { foreground: colors.primaryText, background: getTint(colors.primary, 0.12) };
    case 'warning':
      return { foreground: colors.warning, background: getTint(colors.warningFill, 0.18) };
    case 'neutral':
      return { foreground: colors.textSecondary, background: colors.inset };
    default:
      return { foreground: colors[tone], background: getTint(colors[tone]) };
  }
}
