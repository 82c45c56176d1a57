import { computeTotals, type TrainingRow } from '@tornante/core/history/summaryRow';
import { addLocalDays, type LocalDate } from '@tornante/core/time/localDate';
import { formatDuration } from '@tornante/core/units/numberFormat';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { getTint } from '../../../theme/colorUtils';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { Palette } from '../../../theme/palettes';

const MAX_BAR_HEIGHT = 56;
const REST_BAR_HEIGHT = 3;

export function getLastWeekColor(colors: Palette): string {
  return getTint(colors.text, 0.18);
}

interface WeekBarsProps {
  rows: TrainingRow[];
  weekStart: LocalDate;
  today: LocalDate;
}

/** Moving time per weekday: this week beside last week. */
export function WeekBars({ rows, weekStart, today }: WeekBarsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getMovingSec = (date: LocalDate) =>
    computeTotals(rows.filter((row) => row.localDate === date)).movingSec;
  const days = Array.from({ length: daysInWeek }, (_, index) => {
    const date = addLocalDays(weekStart, index);
    const lastWeekSec = getMovingSec(addLocalDays(date, -daysInWeek));
    return { date, movingSec: getMovingSec(date), lastWeekSec };
  });
  const maxSec = Math.max(1, ...days.flatMap((day) => [day.movingSec, day.lastWeekSec]));
  const getHeight = (durationSec: number) =>
    REST_BAR_HEIGHT + (durationSec / maxSec) * (MAX_BAR_HEIGHT - REST_BAR_HEIGHT);
  const summary = days
    .filter((day) => day.date <= today)
    .map((day) => `${format(parseISO(day.date), 'EEEE')} ${formatDuration(day.movingSec)}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('history.week.chartLabel', { days: summary })}
      style={styles.days}
    >
      {days.map(({ date, movingSec, lastWeekSec }) => (
        <View key={date} style={styles.day}>
          <View style={styles.bars}>
            <View style={[styles.bar, { height: getHeight(lastWeekSec) }]} />
            <View
              style={[
                styles.bar,
                movingSec > 0 && styles.currentBar,
                { height: getHeight(movingSec) },
              ]}
            />
          </View>
          <AppText
            variant="caption"
            color={date === today ? 'primaryText' : 'textTertiary'}
            style={date === today && styles.today}
          >
            {format(parseISO(date), 'EEE')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 6 },
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  bar: { width: 12, borderRadius: 4, backgroundColor: getLastWeekColor(colors) },
  currentBar: { backgroundColor: colors.primary },
  today: { fontWeight: '800' },
}));
