import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRADE_BOUNDS_PCT } from '../../theme/colorUtils';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

const LABELS = [`<${GRADE_BOUNDS_PCT[0]}%`, ...GRADE_BOUNDS_PCT.map((boundPct) => `${boundPct}%+`)];

export function GradeLegend(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {LABELS.map((label, index) => (
        <View key={label} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: colors.grades[index] }]} />
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 10 },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 8, height: 8, borderRadius: RADII.pill },
});
