import { useNavigation } from '@react-navigation/native';
import {
  computeFitnessDays,
  getProvisionalEndDate,
  getRecentPeriodStart,
  roundFitnessDay,
} from '@tornante/core/history/fitness';
import { selectRowsBetween, type TrainingRow } from '@tornante/core/history/summaryRow';
import type { LocalDate } from '@tornante/core/time/localDate';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/common/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSportWording } from '../../../hooks/useSportWording';
import { FitnessCard } from './FitnessCard';
import { TodayCard } from './TodayCard';

function MissingLoadNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useSportWording();
  return (
    <Notice
      tone="primary"
      title={t('history.fitness.noLoadTitle')}
      message={t('history.fitness.noLoad', { context })}
      action={{
        label: t('history.fitness.editThresholds'),
        onPress: () => navigation.navigate('EditThresholds'),
      }}
    />
  );
}

interface FitnessOverviewProps {
  rows: TrainingRow[];
  today: LocalDate;
  /** `rows` can be empty although older activities exist. */
  hasActivities: boolean;
}

/** Today's advice, or the reason why there is none, above the fitness curve. */
export function FitnessOverview({
  rows,
  today,
  hasActivities,
}: FitnessOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const startDate = getRecentPeriodStart(today);
  const days = useMemo(() => computeFitnessDays(rows, startDate, today), [rows, startDate, today]);
  const provisionalEndDate = getProvisionalEndDate(rows);
  const hasRecentActivities = selectRowsBetween(rows, startDate, today).length > 0;
  const isLoadMissing = hasRecentActivities && days.every((day) => day.tss === 0);

  function getFootnote(): string | undefined {
    if (hasActivities && !hasRecentActivities) return t('history.fitness.noRecentActivities');
    if (provisionalEndDate === null || provisionalEndDate <= startDate) return undefined;
    return provisionalEndDate >= today
      ? t('history.fitness.provisionalNote', { date: formatDate(provisionalEndDate) })
      : t('history.fitness.provisionalPastNote');
  }

  return (
    <>
      {isLoadMissing && <MissingLoadNotice />}
      {hasActivities && !isLoadMissing && (
        <TodayCard day={roundFitnessDay(days[days.length - 1])} />
      )}
      <FitnessCard days={days} provisionalEndDate={provisionalEndDate} footnote={getFootnote()} />
    </>
  );
}
