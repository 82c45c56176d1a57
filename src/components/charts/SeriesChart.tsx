import { getSeriesFraction, type EvenSeries } from '@tornante/core/numeric/evenSeries';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getTint } from '../../theme/colorUtils';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ChartCursor, type CursorValue } from './ChartCursor';
import { ChartFrame, type ChartFrameProps, type ScrubProps } from './ChartFrame';
import { computeValueAxis, type AxisOptions, type ChartRange } from './chartGeometry';
import { SeriesPlot } from './SeriesPlot';

export interface ChartInteractionProps extends ScrubProps {
  cursor?: CursorValue;
  /** The rest of the plot is dimmed. */
  highlight?: ChartRange | null;
}

interface SeriesChartProps
  extends
    ChartInteractionProps,
    AxisOptions,
    Pick<ChartFrameProps, 'formatValue' | 'xTicks' | 'summary' | 'testID'> {
  /** In display units, so that ticks fall on round numbers. Memoize it. */
  series: EvenSeries;
  color: string;
  /** Equally wide bands from left to right, in place of `color`. Memoize it. */
  bandColors?: string[];
  height?: number;
}

export function SeriesChart({
  series,
  color,
  bandColors,
  height = 120,
  minSpan,
  startsAtZero,
  isInverted,
  cursor,
  highlight,
  ...frameProps
}: SeriesChartProps): ReactElement {
  const styles = useStyles();
  const { values } = series;
  const axis = useMemo(
    () => computeValueAxis(values, { minSpan, startsAtZero, isInverted }),
    [values, minSpan, startsAtZero, isInverted],
  );

  function renderPlot(width: number): ReactElement {
    const plot = { axis, width, height };
    const getOffset = (x: number): number => getSeriesFraction(series, x) * width;
    return (
      <>
        <SeriesPlot values={values} color={color} bandColors={bandColors} {...plot} />
        {highlight && (
          <>
            <View style={[styles.dimmed, { left: 0, width: getOffset(highlight.startX) }]} />
            <View style={[styles.dimmed, { left: getOffset(highlight.endX), right: 0 }]} />
          </>
        )}
        {cursor && <ChartCursor x={cursor} color={color} series={series} hasLine {...plot} />}
      </>
    );
  }

  return (
    <ChartFrame range={series} axis={axis} height={height} {...frameProps}>
      {renderPlot}
    </ChartFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dimmed: { position: 'absolute', top: 0, bottom: 0, backgroundColor: getTint(colors.card, 0.72) },
}));
