import { useNavigation } from '@react-navigation/native';
import {
  computeFitnessDays,
  getProvisionalEndDate,
  getRecentPeriodStart,
} from '@tornante/core/history/fitness';
import { selectRowsBetween, type TrainingRow } from '@tornante/core/history/summaryRow';
import type { LocalDate } from '@tornante/core/time/localDate';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { StatGrid } from '../../../components/common/StatGrid';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSportWording } from '../../../hooks/useSportWording';
import { useTheme } from '../../../theme/useTheme';
import { FitnessChart } from './FitnessChart';
import { FormAdvice } from './FormAdvice';

interface FitnessCardProps {
  rows: TrainingRow[];
  today: LocalDate;
  /** `rows` can be empty although older activities exist. */
  hasActivities: boolean;
}

/** The three numbers show today, or the day that is selected on the chart. */
export function FitnessCard({ rows, today, hasActivities }: FitnessCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const context = useSportWording();
  const { formatDate, formatDay, formatNumber, formatSignedNumber } = useFormatters();
  const days = useMemo(
    () => computeFitnessDays(rows, getRecentPeriodStart(today), today),
    [rows, today],
  );
  const todayIndex = days.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(todayIndex);

  const { date, tss, ctl, atl, tsb } = days[selectedIndex];
  const isToday = selectedIndex === todayIndex;
  const provisionalEndDate = getProvisionalEndDate(rows);
  const hasRecentActivities = selectRowsBetween(rows, days[0].date, today).length > 0;
  const isLoadMissing = hasRecentActivities && provisionalEndDate === null;
  const dayTitle = t('history.fitness.dayLoad', { day: formatDay(date), tss: formatNumber(tss) });

  return (
    <Card
      title={isToday ? t('history.fitness.title') : dayTitle}
      trailing={
        isToday && (
          <AppText variant="label" color="textTertiary">
            {t('history.fitness.period')}
          </AppText>
        )
      }
      action={
        isToday
          ? undefined
          : { label: t('components.today'), onPress: () => setSelectedIndex(todayIndex) }
      }
    >
      <StatGrid
        size="large"
        stats={[
          {
            metric: 'fitness',
            label: t('history.fitness.ctl'),
            value: formatNumber(ctl),
            color: colors.metric.fitness,
          },
          {
            metric: 'fatigue',
            label: t('history.fitness.atl'),
            value: formatNumber(atl),
            color: colors.metric.fatigue,
          },
          {
            metric: 'form',
            label: t('history.fitness.tsb'),
            value: formatSignedNumber(tsb),
            color: colors.metric.form,
          },
        ]}
      />
      <FitnessChart
        days={days}
        provisionalEndDate={provisionalEndDate}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {provisionalEndDate !== null && provisionalEndDate > days[0].date && (
        <AppText variant="caption" color="textSecondary">
          {provisionalEndDate >= today
            ? t('history.fitness.provisionalNote', { date: formatDate(provisionalEndDate) })
            : t('history.fitness.provisionalPastNote')}
        </AppText>
      )}
      {hasActivities && !hasRecentActivities && (
        <AppText variant="caption" color="textSecondary">
          {t('history.fitness.noRecentActivities')}
        </AppText>
      )}
      {hasActivities && !isLoadMissing && <FormAdvice day={days[todayIndex]} />}
      {isLoadMissing && (
        <Notice
          title={t('history.fitness.noLoadTitle')}
          message={t('history.fitness.noLoad', { context })}
          action={{
            label: t('history.fitness.openSettings'),
            onPress: () => navigation.navigate('Settings'),
          }}
        />
      )}
    </Card>
  );
}
