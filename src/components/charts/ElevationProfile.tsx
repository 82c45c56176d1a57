import { mapSeries, resampleSeries } from '@tornante/core/numeric/evenSeries';
import { toDisplayHeight } from '@tornante/core/units/conversion';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { getGradeColor } from '../../theme/colorUtils';
import { useTheme } from '../../theme/useTheme';
import { CHART_POINT_COUNT } from './chartGeometry';
import { computeBandGradesPct } from './gradeBands';
import { SeriesChart, type ChartInteractionProps } from './SeriesChart';
import { buildDistanceTicks } from './xTicks';

export const MIN_ELEVATION_SPAN_M = 50;
/** Closer points would only draw altimeter noise. */
const MIN_POINT_SPACING_M = 20;

interface ElevationProfileProps extends ChartInteractionProps {
  /** Non-decreasing and not empty. The cursor, highlight and scrub values are in this unit. */
  distancesM: ArrayLike<number>;
  elevationsM: ArrayLike<number>;
  height?: number;
  /** Colors the profile by steepness; `GradeLegend` explains the colors. */
  hasGradeColors?: boolean;
}

/** Height against distance, in the user's units. Keep both arrays stable between renders. */
export function ElevationProfile({
  distancesM,
  elevationsM,
  hasGradeColors = false,
  ...chartProps
}: ElevationProfileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { units, unitLabels, formatDistance, formatNumber } = useFormatters();
  const lengthM = distancesM[distancesM.length - 1] - distancesM[0];

  const { series, bandColors } = useMemo(() => {
    const pointCount = Math.min(CHART_POINT_COUNT, 2 + Math.floor(lengthM / MIN_POINT_SPACING_M));
    const seriesM = resampleSeries(distancesM, elevationsM, pointCount);
    return {
      series: mapSeries(seriesM, (elevationM) => toDisplayHeight(elevationM, units)),
      bandColors: computeBandGradesPct(seriesM).map((gradePct) => getGradeColor(colors, gradePct)),
    };
  }, [distancesM, elevationsM, lengthM, units, colors]);

  const heights = series.values.filter(Number.isFinite);
  return (
    <SeriesChart
      series={series}
      color={colors.metric.elevation}
      bandColors={hasGradeColors ? bandColors : undefined}
      minSpan={toDisplayHeight(MIN_ELEVATION_SPAN_M, units)}
      formatValue={formatNumber}
      xTicks={buildDistanceTicks(series, units)}
      summary={t('components.elevationSummary', {
        distance: formatDistance(lengthM).text,
        min: formatNumber(Math.min(...heights)),
        max: formatNumber(Math.max(...heights)),
        unit: unitLabels.height,
      })}
      {...chartProps}
    />
  );
}
