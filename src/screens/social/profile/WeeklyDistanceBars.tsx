import type { SportSummary } from '@tornante/core/social/memberProfile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { useFormatters } from '../../../hooks/useFormatters';
import { getTint } from '../../../theme/colorUtils';
import { createThemedStyles } from '../../../theme/createThemedStyles';

const BAR_HEIGHT = 72;

export function WeeklyDistanceBars({
  weeks,
}: {
  weeks: SportSummary['weeklyDistances'];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatDistance } = useFormatters();
  const maxDistanceM = Math.max(...weeks.map(({ distanceM }) => distanceM));
  const longestWeek = t('social.profile.longestWeek', {
    distance: formatDistance(maxDistanceM, 0).text,
  });
  const title = t('social.profile.trend', { weekCount: weeks.length });
  return (
    <View accessible role="img" aria-label={`${title}. ${longestWeek}`} style={styles.chart}>
      <View style={styles.labels}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {longestWeek}
        </AppText>
      </View>
      <View style={styles.bars}>
        {weeks.map(({ startDate, distanceM }, index) => (
          <View key={startDate} style={styles.track}>
            <View
              style={[
                styles.bar,
                index === weeks.length - 1 && styles.currentBar,
                { height: distanceM === 0 ? 0 : (BAR_HEIGHT * distanceM) / maxDistanceM },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.labels}>
        <AppText variant="caption" color="textSecondary">
          {formatDate(weeks[0].startDate)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('social.currentPeriod.week')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  chart: { gap: spacing.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  bars: { flexDirection: 'row', gap: 6 },
  track: {
    flex: 1,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.tag,
    backgroundColor: colors.inset,
  },
  bar: { borderRadius: radii.tag, backgroundColor: getTint(colors.primary, 0.5) },
  currentBar: { backgroundColor: colors.primary },
}));
