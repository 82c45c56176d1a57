import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { getToneColors, type Tone } from './tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** Stretches like any view: in a column, give it `alignSelf` or wrap it in a row. */
export function Tag({ label, tone = 'primary', icon, style }: TagProps): ReactElement {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <View style={[styles.tag, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText variant="caption" numberOfLines={1} style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.thumbnail,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
