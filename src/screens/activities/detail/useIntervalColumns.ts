import type { RangeSummary } from '@tornante/core/analysis/rangeSummary';
import { toDisplayHeight } from '@tornante/core/units/conversion';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import type { IntervalColumn } from './IntervalTable';

type ColumnName = 'time' | 'distance' | 'pace' | 'speed' | 'power' | 'elevation' | 'heartRate';

export function getSpeedMps(interval: RangeSummary): number {
  return interval.avgSpeedMPerSec ?? 0;
}

/** The columns that laps and splits choose from, in the user's units. */
export function useIntervalColumns(): Record<ColumnName, IntervalColumn> {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { units, unitLabels } = formatters;
  return {
    time: {
      heading: t('activities.intervals.time'),
      formatCell: ({ movingSec }) => formatters.formatClock(movingSec),
    },
    distance: {
      heading: unitLabels.distance,
      formatCell: ({ distanceM }) => formatters.formatDistance(distanceM).value,
    },
    pace: {
      heading: t('activities.intervals.pace'),
      formatCell: (interval) => formatters.formatSpeedAsPace(getSpeedMps(interval)).value,
    },
    speed: {
      heading: unitLabels.speed,
      formatCell: (interval) => formatters.formatSpeed(getSpeedMps(interval)).value,
    },
    power: {
      heading: t('activities.intervals.watts'),
      formatCell: ({ avgPowerW }) => formatters.formatNumber(avgPowerW),
    },
    elevation: {
      heading: t('activities.intervals.elevation', { unit: unitLabels.height }),
      formatCell: ({ elevChangeM }) =>
        formatters.formatSignedNumber(toDisplayHeight(elevChangeM ?? NaN, units)),
    },
    heartRate: {
      heading: t('activities.intervals.heartRate'),
      formatCell: ({ avgHr }) => formatters.formatNumber(avgHr),
    },
  };
}
