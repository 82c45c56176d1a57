import { computeLaps } from '@tornante/core/analysis/lapsAndSplits';
import type { Stream } from '@tornante/core/imports/recording';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IntervalTable, type IntervalColumn } from './IntervalTable';
import { useIntervalColumns } from './useIntervalColumns';

interface LapsCardProps {
  stream: Stream;
  isOnFoot: boolean;
}

export function LapsCard({ stream, isOnFoot }: LapsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { time, distance, pace, speed, power, heartRate } = useIntervalColumns();
  const laps = useMemo(() => computeLaps(stream), [stream]);
  if (laps.length === 0) return null;

  const columns: IntervalColumn[] = [
    { heading: t('activities.intervals.lap'), formatCell: (_, index) => String(index + 1) },
    time,
    ...(stream.distanceM ? [distance, isOnFoot ? pace : speed] : []),
    ...(stream.powerW ? [power] : []),
    ...(stream.hr ? [heartRate] : []),
  ];
  return (
    <IntervalTable title={t('activities.intervals.laps')} intervals={laps} columns={columns} />
  );
}
