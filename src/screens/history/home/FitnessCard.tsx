import { roundFitnessDay, type FitnessDay } from '@tornante/core/history/fitness';
import type { LocalDate } from '@tornante/core/time/localDate';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { StatGrid } from '../../../components/common/StatGrid';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../theme/useTheme';
import { FitnessChart } from './FitnessChart';

interface FitnessCardProps {
  /** The last one is today. */
  days: FitnessDay[];
  provisionalEndDate: LocalDate | null;
  footnote?: string;
}

/** The three numbers show today, or the day that is selected on the chart. */
export function FitnessCard({
  days,
  provisionalEndDate,
  footnote,
}: FitnessCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber, formatSignedNumber } = useFormatters();
  const todayIndex = days.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(todayIndex);

  const { date, tss, ctl, atl, tsb } = roundFitnessDay(days[selectedIndex]);
  const fitnessChange = ctl - Math.round(days[0].ctl);
  const isToday = selectedIndex === todayIndex;
  // With a year the title would wrap, which moves the chart under the finger.
  const dayName =
    selectedIndex === todayIndex - 1
      ? t('components.yesterday')
      : format(parseISO(date), 'EEE d MMM');
  const dayTitle = t('history.fitness.dayLoad', { day: dayName, tss: formatNumber(tss) });

  return (
    <Card
      title={isToday ? t('history.fitness.title') : dayTitle}
      trailing={
        isToday && (
          <AppText
            variant="label"
            color="textTertiary"
            style={fitnessChange !== 0 && { color: colors.metric.fitness }}
          >
            {fitnessChange === 0
              ? t('history.fitness.period')
              : t('history.fitness.change', { change: formatSignedNumber(fitnessChange) })}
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
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </Card>
  );
}
