import { computeSplits } from '@tornante/core/analysis/lapsAndSplits';
import type { Stream } from '@tornante/core/imports/recording';
import { getDistanceUnitM } from '@tornante/core/units/conversion';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import { IntervalTable, type IntervalColumn } from './IntervalTable';
import { computeBarFractions } from './splitBars';
import { getSpeedMps, useIntervalColumns } from './useIntervalColumns';

/** One row per kilometre or mile. The last row is named by its shorter length. */
export function SplitsCard({ stream }: { stream: Stream }): ReactElement | null {
  const { t } = useTranslation();
  const { distance, pace, elevation, heartRate } = useIntervalColumns();
  const splitLengthM = getDistanceUnitM(useFormatters().units);
  const splits = useMemo(() => computeSplits(stream, splitLengthM), [stream, splitLengthM]);
  if (splits.length === 0) return null;

  const barFractions = computeBarFractions(splits.map(getSpeedMps));
  const columns: IntervalColumn[] = [
    {
      heading: distance.heading,
      formatCell: (split, index) =>
        split.distanceM < splitLengthM ? distance.formatCell(split, index) : String(index + 1),
    },
    { ...pace, barFractions },
    ...(stream.altM ? [elevation] : []),
    ...(stream.hr ? [heartRate] : []),
  ];
  return (
    <IntervalTable title={t('activities.intervals.splits')} intervals={splits} columns={columns} />
  );
}
