import { formatNumber } from '@tornante/core/units/numberFormat';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { getTint } from '../../theme/colorUtils';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { computeValueAxis, getPlotY, type ValueAxis } from './chartGeometry';
import { getPointX } from './IndexedChartFrame';
import { ValueGrid } from './ValueGrid';

const DOT_SIZE = 11;
/** Lifts zero off the lower edge, which would cut a line at zero in half. */
const BASELINE_FRACTION = 0.015;

export interface PlotLine {
  values: number[];
  color: string;
}

/** Memoize it, so that moving the selection does not redraw the lines. */
export interface PlotLines {
  /** Drawn in front, over a gradient. */
  primary: PlotLine;
  secondary: PlotLine;
}

function formatTick(tick: number): string {
  return formatNumber(tick, Number.isInteger(tick) ? 0 : 1);
}

function computeZeroBasedAxis(values: number[], minSpan: number): ValueAxis {
  const { top, ticks } = computeValueAxis(values, { minSpan, startsAtZero: true });
  // One tick above zero is too few to read a value from.
  const halfSteps = [0, 0.5, 1, 1.5].map((factor) => factor * ticks[1]);
  return {
    bottom: -top * BASELINE_FRACTION,
    top,
    ticks: ticks.length > 2 ? ticks : halfSteps.filter((tick) => tick <= top),
  };
}

interface LinesProps {
  lines: PlotLines;
  bottom: number;
  top: number;
  spacing: number;
  width: number;
  height: number;
}

const Lines = memo(function Lines({ lines, bottom, top, spacing, width, height }: LinesProps) {
  const toData = ({ values }: PlotLine) => values.map((value) => ({ value: value - bottom }));
  return (
    <LineChart
      data={toData(lines.secondary)}
      color1={getTint(lines.secondary.color, 0.65)}
      thickness1={1.5}
      data2={toData(lines.primary)}
      color2={lines.primary.color}
      thickness2={3}
      areaChart2
      startFillColor2={lines.primary.color}
      endFillColor2={lines.primary.color}
      startOpacity2={0.3}
      endOpacity2={0.03}
      maxValue={top - bottom}
      width={width}
      height={height}
      spacing={spacing}
      initialSpacing={0}
      endSpacing={spacing}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      yAxisExtraHeight={0}
      xAxisThickness={0}
      hideAxesAndRules
      hideDataPoints
      disableScroll
    />
  );
});

interface TwoLinePlotProps {
  lines: PlotLines;
  selectedIndex: number;
  /** The least range of the value axis, which starts at zero. */
  minSpan: number;
  width: number;
  height: number;
}

/** A plot for an `IndexedChartFrame`. The shorter line ends early. */
export function TwoLinePlot({
  lines,
  selectedIndex,
  minSpan,
  width,
  height,
}: TwoLinePlotProps): ReactElement {
  const styles = useStyles();
  const { primary, secondary } = lines;
  const pointCount = Math.max(primary.values.length, secondary.values.length);
  const axis = useMemo(() => {
    const values = [...primary.values, ...secondary.values];
    return computeZeroBasedAxis(values, minSpan);
  }, [primary, secondary, minSpan]);

  return (
    <View style={{ height }}>
      <ValueGrid axis={axis} height={height} formatValue={formatTick} />
      {width > 0 && (
        <Lines
          lines={lines}
          bottom={axis.bottom}
          top={axis.top}
          spacing={getPointX(1, pointCount, width)}
          width={width}
          height={height}
        />
      )}
      {[secondary, primary]
        .filter(({ values }) => width > 0 && selectedIndex < values.length)
        .map(({ values, color }) => (
          <View
            key={color}
            style={[
              styles.dot,
              {
                left: getPointX(selectedIndex, pointCount, width),
                top: getPlotY(axis, values[selectedIndex], height),
                backgroundColor: color,
              },
            ]}
          />
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
