import type { DecidingStretch } from '@tornante/core/replay/decidingStretch';
import { computeCheckpointGapsSec } from '@tornante/core/replay/raceTimeline';
import type { Segment } from '@tornante/core/segments/segment';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { ChartCursor, type CursorValue } from '../../../components/charts/ChartCursor';
import { ChartFrame } from '../../../components/charts/ChartFrame';
import {
  buildSeriesPaths,
  computeValueAxis,
  getPlotX,
} from '../../../components/charts/chartGeometry';
import { MIN_ELEVATION_SPAN_M } from '../../../components/charts/ElevationProfile';
import { buildDistanceTicks } from '../../../components/charts/xTicks';
import { AppText } from '../../../components/common/AppText';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../theme/useTheme';
import { formatGapSeconds, formatSignedGap } from '../gapFormat';
import type { RaceLineup } from './useRaceLineup';

const MIN_SPAN_SEC = 10;

interface GapChartProps {
  segment: Segment;
  lineup: RaceLineup;
  /** Shaded in the rival's color. */
  stretch: DecidingStretch | null;
  height: number;
  /** The reference's distance along the segment. */
  cursor: CursorValue;
  onScrub: (distanceM: number) => void;
}

/**
 * Each racer's gap against distance, over the outline of the terrain. The reference is the level
 * line at zero, and whoever is ahead is drawn above it.
 */
export function GapChart({
  segment: { lengthM, altitudesM },
  lineup: { racers, timeline, rival },
  stretch,
  height,
  cursor,
  onScrub,
}: GapChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { units } = useFormatters();
  const range = { startX: 0, endX: lengthM };
  const { lines, axis } = useMemo(() => {
    const gapsSec = racers.map((_, index) => computeCheckpointGapsSec(timeline, index));
    return {
      // Reversed, so that the reference is drawn on top.
      lines: racers
        .map(({ id, color }, index) => ({
          id,
          color,
          series: { startX: 0, endX: lengthM, values: gapsSec[index] },
        }))
        .reverse(),
      axis: computeValueAxis(gapsSec.flat(), { minSpan: MIN_SPAN_SEC, isInverted: true }),
    };
  }, [racers, timeline, lengthM]);

  // The side of the zero line that has more room gets the hint.
  const isHintOnTop = -axis.top > axis.bottom;

  function renderTerrain(width: number): ReactElement | null {
    if (!altitudesM) return null;
    const altitudeAxis = computeValueAxis(altitudesM, { minSpan: MIN_ELEVATION_SPAN_M });
    const { areaPath } = buildSeriesPaths(altitudesM, altitudeAxis, width, height);
    return <Path d={areaPath} fill={colors.inset} />;
  }

  function renderPlot(width: number): ReactElement {
    return (
      <>
        <Svg width={width} height={height}>
          {renderTerrain(width)}
          {stretch && (
            <Rect
              x={getPlotX(range, stretch.startM, width)}
              width={getPlotX(range, stretch.endM - stretch.startM, width)}
              height={height}
              fill={rival?.color}
              fillOpacity={0.16}
            />
          )}
          {lines.map(({ id, color, series }) => (
            <Path
              key={id}
              d={buildSeriesPaths(series.values, axis, width, height).linePath}
              fill="none"
              stroke={color}
              strokeWidth={id === rival?.id || id === racers[0].id ? 2.75 : 1.5}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
        <AppText
          variant="caption"
          color="textTertiary"
          maxFontSizeMultiplier={1}
          style={[styles.hint, isHintOnTop ? styles.topHint : styles.bottomHint]}
        >
          {t(isHintOnTop ? 'races.analysis.ahead' : 'races.analysis.behind')}
        </AppText>
        {lines.map(({ id, color, series }, index) => (
          <ChartCursor
            key={id}
            x={cursor}
            hasLine={index === 0}
            {...{ color, series, axis, width, height }}
          />
        ))}
      </>
    );
  }

  return (
    <ChartFrame
      testID="gap"
      range={range}
      axis={axis}
      height={height}
      formatValue={(gapSec) => formatSignedGap(gapSec, formatGapSeconds)}
      xTicks={buildDistanceTicks(range, units)}
      summary={t('races.analysis.chartSummary')}
      onScrub={onScrub}
    >
      {renderPlot}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', left: 6 },
  topHint: { top: -4 },
  bottomHint: { bottom: 0 },
});
