import { computeSplits } from '@tornante/core/analysis/lapsAndSplits';
import type { Stream } from '@tornante/core/imports/recording';
import { getDistanceUnitM } from '@tornante/core/units/conversion';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import { IntervalTable, type IntervalColumn } from './IntervalTable';
import { getSpeedMps, useIntervalColumns } from './useIntervalColumns';

/** Bars start from this share of the fastest speed, which makes small differences visible. */
const BAR_BASELINE = 0.6;
/** Leaves room for the pace that is written on the bar. */
const MIN_BAR_FRACTION = 0.45;

function computeBarFraction(speedMps: number, fastestSpeedMps: number): number {
  const fraction = (speedMps / fastestSpeedMps - BAR_BASELINE) / (1 - BAR_BASELINE);
  return Math.max(MIN_BAR_FRACTION, fraction);
}

/** One row per kilometre or mile. The last row is named by its shorter length. */
export function SplitsCard({ stream }: { stream: Stream }): ReactElement | null {
  const { t } = useTranslation();
  const { distance, pace, elevation, heartRate } = useIntervalColumns();
  const splitLengthM = getDistanceUnitM(useFormatters().units);
  const splits = useMemo(() => computeSplits(stream, splitLengthM), [stream, splitLengthM]);
  if (splits.length === 0) return null;

  const fastestSpeedMps = Math.max(...splits.map(getSpeedMps));
  const columns: IntervalColumn[] = [
    {
      heading: distance.heading,
      formatCell: (split, index) =>
        split.distanceM < splitLengthM ? distance.formatCell(split, index) : String(index + 1),
    },
    { ...pace, getBarFraction: (split) => computeBarFraction(getSpeedMps(split), fastestSpeedMps) },
    ...(stream.altM ? [elevation] : []),
    ...(stream.hr ? [heartRate] : []),
  ];
  return (
    <IntervalTable title={t('activities.intervals.splits')} intervals={splits} columns={columns} />
  );
}
