import type { PeriodRange } from '@tornante/core/social/leaderboardPeriod';
import { countDaysBetween } from '@tornante/core/time/localDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { useToday } from '../../../hooks/useNow';
import { useIsOffline } from '../../../stores/networkStore';
import { createThemedStyles } from '../../../theme/createThemedStyles';

/** Whether the board is live, and when its period ends. */
export function PeriodStatus({ range }: { range: PeriodRange }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const remainingDayCount = countDaysBetween(useToday(), range.endDate);
  return (
    <View style={styles.row}>
      <View style={[styles.dot, isOffline && styles.offlineDot]} />
      <AppText variant="label" color={isOffline ? 'textSecondary' : 'success'}>
        {t(isOffline ? 'social.board.paused' : 'social.board.live')}
      </AppText>
      <AppText variant="detail" color="textSecondary">
        {`· ${t('social.board.periodEnd', { count: remainingDayCount })}`}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.success },
  offlineDot: { backgroundColor: colors.textTertiary },
}));
