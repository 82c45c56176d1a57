import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. Omit it inside a labelled row, where TalkBack would stop on the bar. */
  label?: string;
  /** Defaults to orange, and to green when complete. */
  color?: string;
  isCompact?: boolean;
}

export function ProgressBar({ progress, label, color, isCompact }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const backgroundColor = color ?? (progress >= 1 ? colors.success : colors.primary);
  return (
    <View
      accessible
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isCompact && styles.compact]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { height: 10, borderRadius: radii.pill, backgroundColor: colors.track },
  compact: { height: 6 },
  fill: { height: '100%', borderRadius: radii.pill },
}));
