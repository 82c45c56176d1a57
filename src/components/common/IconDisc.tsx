import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { getToneColors, type Tone } from './tones';

interface IconDiscProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
  /** A solid fill in place of the tone, such as a medal color. */
  fillColor?: string;
}

export function IconDisc({
  icon,
  size = 40,
  tone = 'primary',
  fillColor,
}: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = fillColor
    ? { foreground: colors.onPrimary, background: fillColor }
    : getToneColors(colors, tone);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
