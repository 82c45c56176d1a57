import {
  computeTotals,
  selectRowsBetween,
  type ActivityTotals,
  type TrainingRow,
} from '@tornante/core/history/summaryRow';
import { addLocalDays, getWeekStart, type LocalDate } from '@tornante/core/time/localDate';
import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { getLastWeekColor, WeekBars } from './WeekBars';

interface WeekCardProps {
  rows: TrainingRow[];
  today: LocalDate;
}

/** This week's totals of all sports, against the whole of last week. */
export function WeekCard({ rows, today }: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance, formatDuration, formatHeight } = useFormatters();
  const weekStart = getWeekStart(today);
  const selectWeek = (startDate: LocalDate) =>
    selectRowsBetween(rows, startDate, addLocalDays(startDate, daysInWeek - 1));
  const thisWeekRows = selectWeek(weekStart);
  const lastWeekRows = selectWeek(addLocalDays(weekStart, -daysInWeek));
  const chartRows = [...lastWeekRows, ...thisWeekRows];

  const stats: { label: string; formatTotal: (totals: ActivityTotals) => string }[] = [
    {
      label: t('history.week.distance'),
      formatTotal: ({ distanceM }) =>
        formatDistance(distanceM, distanceM >= 100_000 || distanceM === 0 ? 0 : 1).text,
    },
    {
      label: t('history.week.time'),
      formatTotal: ({ movingSec }) =>
        movingSec > 0 ? formatDuration(movingSec) : t('history.week.noTime'),
    },
    {
      label: t('history.week.elevation'),
      formatTotal: ({ elevGainM }) => formatHeight(elevGainM).text,
    },
  ];

  return (
    <Card
      title={t('history.week.title')}
      trailing={
        <View aria-hidden style={styles.legend}>
          <View style={styles.swatch} />
          <AppText variant="label" color="textTertiary">
            {t('history.week.lastWeek')}
          </AppText>
        </View>
      }
    >
      <View style={styles.stats}>
        {stats.map(({ label, formatTotal }) => {
          const value = formatTotal(computeTotals(thisWeekRows));
          const lastValue = formatTotal(computeTotals(lastWeekRows));
          return (
            <View
              key={label}
              accessible
              aria-label={t('history.week.statLabel', { label, value, lastValue })}
              style={styles.stat}
            >
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
              <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
                {value}
              </AppText>
              <AppText variant="caption" color="textTertiary">
                {t('history.week.lastWeekValue', { value: lastValue })}
              </AppText>
            </View>
          );
        })}
      </View>
      {chartRows.length > 0 && <WeekBars rows={chartRows} weekStart={weekStart} today={today} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3, backgroundColor: getLastWeekColor(colors) },
  stats: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  stat: { flexGrow: 1, flexShrink: 1 },
}));
