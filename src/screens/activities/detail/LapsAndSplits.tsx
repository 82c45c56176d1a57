import { computeLaps, computeSplits } from '@tornante/core/analysis/lapsAndSplits';
import type { RangeSummary } from '@tornante/core/analysis/rangeSummary';
import type { Stream } from '@tornante/core/imports/recording';
import { getDistanceUnitM, toDisplayHeight } from '@tornante/core/units/conversion';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import { IntervalTable, type IntervalColumn } from './IntervalTable';

/** Bars start from this share of the fastest speed, which makes small differences visible. */
const BAR_BASELINE_FRACTION = 0.5;
/** Leaves room for the pace that is written on the bar. */
const MIN_BAR_FRACTION = 0.45;

function computeBarFraction(speedMps: number, fastestSpeedMps: number): number {
  const fraction =
    (speedMps / fastestSpeedMps - BAR_BASELINE_FRACTION) / (1 - BAR_BASELINE_FRACTION);
  return Math.max(MIN_BAR_FRACTION, fraction);
}

function getSpeedMps(interval: RangeSummary): number {
  return interval.avgSpeedMPerSec ?? 0;
}

interface LapsAndSplitsProps {
  stream: Stream;
  isOnFoot: boolean;
}

export function LapsAndSplits({ stream, isOnFoot }: LapsAndSplitsProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { units, unitLabels } = formatters;
  const splitLengthM = getDistanceUnitM(units);
  const laps = useMemo(() => computeLaps(stream), [stream]);
  const splits = useMemo(
    () => (isOnFoot ? computeSplits(stream, splitLengthM) : []),
    [stream, isOnFoot, splitLengthM],
  );
  const fastestSpeedMps = Math.max(...splits.map(getSpeedMps));

  const paceColumn: IntervalColumn = {
    heading: t('activities.intervals.pace'),
    formatCell: (interval) => formatters.formatSpeedAsPace(getSpeedMps(interval)).value,
  };
  const speedColumn: IntervalColumn = {
    heading: unitLabels.speed,
    formatCell: (lap) => formatters.formatSpeed(getSpeedMps(lap)).value,
  };
  const heartRateColumn: IntervalColumn | null = stream.hr && {
    heading: t('activities.intervals.heartRate'),
    formatCell: (interval) => formatters.formatNumber(interval.avgHr),
  };

  const splitColumns: (IntervalColumn | null)[] = [
    {
      heading: unitLabels.distance,
      formatCell: ({ distanceM }, index) =>
        distanceM < splitLengthM ? formatters.formatDistance(distanceM).value : String(index + 1),
    },
    {
      ...paceColumn,
      getBarFraction: (split) => computeBarFraction(getSpeedMps(split), fastestSpeedMps),
    },
    stream.altM && {
      heading: t('activities.intervals.elevation', { unit: unitLabels.height }),
      formatCell: ({ elevChangeM }) =>
        formatters.formatSignedNumber(toDisplayHeight(elevChangeM ?? NaN, units)),
    },
    heartRateColumn,
  ];
  const lapColumns: (IntervalColumn | null)[] = [
    { heading: t('activities.intervals.lap'), formatCell: (_, index) => String(index + 1) },
    {
      heading: t('activities.intervals.time'),
      formatCell: (lap) => formatters.formatClock(lap.movingSec),
    },
    stream.distanceM && {
      heading: unitLabels.distance,
      formatCell: (lap) => formatters.formatDistance(lap.distanceM).value,
    },
    stream.distanceM && (isOnFoot ? paceColumn : speedColumn),
    stream.powerW && {
      heading: t('activities.intervals.watts'),
      formatCell: (lap) => formatters.formatNumber(lap.avgPowerW),
    },
    heartRateColumn,
  ];

  return (
    <>
      {splits.length > 0 && (
        <IntervalTable
          title={t('activities.intervals.splits')}
          intervals={splits}
          columns={splitColumns.filter((column) => column !== null)}
        />
      )}
      {laps.length > 0 && (
        <IntervalTable
          title={t('activities.intervals.laps')}
          intervals={laps}
          columns={lapColumns.filter((column) => column !== null)}
        />
      )}
    </>
  );
}
