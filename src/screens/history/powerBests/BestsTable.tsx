import { useNavigation } from '@react-navigation/native';
import { BEST_DURATIONS_SEC, type BestDurationSec } from '@tornante/core/analysis/activityAnalysis';
import type { Best } from '@tornante/core/history/bests';
import { formatEffortDuration } from '@tornante/core/units/numberFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { formatDate } from '../../../i18n/dateFormat';
import { getTint } from '../../../theme/colorUtils';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useTheme } from '../../../theme/useTheme';
import { formatPowerIn, type PowerUnit } from './powerUnit';

const PERIODS = ['allTime', 'recent'] as const;
type Period = (typeof PERIODS)[number];

interface BestTileProps {
  period: Period;
  durationSec: BestDurationSec;
  best: Best | undefined;
  unit: PowerUnit;
}

function BestTile({ period, durationSec, best, unit }: BestTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const names = {
    period: t(`history.powerBests.${period}`),
    duration: formatEffortDuration(durationSec),
  };

  if (!best) {
    return (
      <View
        accessible
        aria-label={t('history.powerBests.missingLabel', names)}
        style={[styles.tile, styles.missingTile]}
      >
        <Icon name="lock-closed" size={13} color={colors.textTertiary} />
        <AppText variant="caption" color="textTertiary">
          {t(`history.powerBests.missing.${period}`)}
        </AppText>
      </View>
    );
  }

  const power = formatPowerIn(unit, best);
  const date = formatDate(best.localDate);
  return (
    <Touchable
      aria-label={t('history.powerBests.bestLabel', { ...names, value: power.text, date })}
      onPress={() => navigation.navigate('ActivityDetail', { activityId: best.activityId })}
      style={[styles.tile, styles[period]]}
    >
      <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {power.value}
        <AppText variant="caption" color="textSecondary">{` ${power.unit}`}</AppText>
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {date}
      </AppText>
    </Touchable>
  );
}

interface BestsTableProps {
  bestsByPeriod: Record<Period, Best[]>;
  unit: PowerUnit;
}

/** A row per duration and a column per period. Each best opens its activity. */
export function BestsTable({ bestsByPeriod, unit }: BestsTableProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card title={t('history.powerBests.bestsTitle')}>
      <View style={styles.table}>
        <View aria-hidden style={styles.row}>
          <View style={styles.duration} />
          {PERIODS.map((period) => (
            <AppText key={period} variant="caption" color="textSecondary" style={styles.heading}>
              {t(`history.powerBests.${period}`)}
            </AppText>
          ))}
        </View>
        {BEST_DURATIONS_SEC.map((durationSec) => (
          <View key={durationSec} style={styles.row}>
            <AppText aria-hidden variant="rowTitle" style={styles.duration}>
              {formatEffortDuration(durationSec)}
            </AppText>
            {PERIODS.map((period) => (
              <BestTile
                key={period}
                period={period}
                durationSec={durationSec}
                best={bestsByPeriod[period].find((best) => best.durationSec === durationSec)}
                unit={unit}
              />
            ))}
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('history.powerBests.bestsHint')}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  table: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  duration: { width: '22%', alignSelf: 'center' },
  heading: { flex: 1, paddingLeft: 10 },
  tile: {
    flex: 1,
    minHeight: 57,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  allTime: { backgroundColor: colors.inset },
  recent: { backgroundColor: getTint(colors.metric.power) },
  missingTile: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
