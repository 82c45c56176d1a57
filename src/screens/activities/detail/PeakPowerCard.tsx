import { BEST_DURATIONS_SEC } from '@tornante/core/analysis/activityAnalysis';
import type { Activity } from '@tornante/core/history/activity';
import { getMeanMaxPowerW } from '@tornante/core/history/bests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

/** The ride's best average power over each duration that has a personal best. */
export function PeakPowerCard({ activity }: { activity: Activity }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatEffortDuration, formatNumber, formatPower } = useFormatters();
  const peaks = BEST_DURATIONS_SEC.flatMap((durationSec) => {
    const powerW = getMeanMaxPowerW(activity, durationSec);
    return powerW ? [{ duration: formatEffortDuration(durationSec), powerW }] : [];
  });
  if (peaks.length === 0) return null;

  return (
    <Card padding="compact" title={t('activities.peakPower.title')}>
      {peaks.map(({ duration, powerW }) => {
        const power = formatPower(powerW).text;
        const wattsPerKg = t('activities.peakPower.wattsPerKg', {
          value: formatNumber(powerW / activity.thresholds.weightKg, 1),
        });
        return (
          <View
            key={duration}
            accessible
            aria-label={`${duration}: ${power}, ${wattsPerKg}`}
            style={styles.peak}
          >
            <View style={styles.texts}>
              <AppText variant="label" style={styles.duration}>
                {duration}
              </AppText>
              <AppText variant="caption" color="textTertiary">
                {wattsPerKg}
              </AppText>
              <AppText variant="figureSmall">{power}</AppText>
            </View>
            <ProgressBar
              isCompact
              progress={powerW / peaks[0].powerW}
              color={colors.metric.power}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  peak: { gap: SPACING.xxs },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  duration: { flex: 1 },
});
