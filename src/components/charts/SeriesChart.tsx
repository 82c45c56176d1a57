import { getSeriesFraction, type EvenSeries } from '@tornante/core/numeric/evenSeries';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getTint } from '../../theme/colorUtils';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../common/AppText';
import { ChartCursor, type CursorValue, type SeriesCursor } from './ChartCursor';
import { computeValueAxis, GESTURE_THRESHOLD, getPlotY, type AxisOptions } from './chartGeometry';
import { SeriesPlot } from './SeriesPlot';

/** The width of the value labels, left of the plot. */
export const SERIES_CHART_PLOT_INSET = 40;

const TICK_LABEL_HEIGHT = 14;

export interface ChartRange {
  startX: number;
  endX: number;
}

export interface ChartInteractionProps {
  cursor?: CursorValue;
  /** Further moving dots, such as ghosts. */
  markers?: SeriesCursor[];
  /** The rest of the plot is dimmed. */
  highlight?: ChartRange | null;
  /** Called for a tap and throughout a horizontal drag. `anchorX` is where the touch began. */
  onScrub?: (x: number, anchorX: number) => void;
  onScrubEnd?: () => void;
}

interface SeriesChartProps extends ChartInteractionProps, AxisOptions {
  /** In display units, so that ticks fall on round numbers. Memoize it. */
  series: EvenSeries;
  color: string;
  /** One per point, in place of `color`. Memoize it. */
  pointColors?: string[];
  height?: number;
  formatValue: (value: number) => string;
  /** Without it the chart has no x labels. */
  formatX?: (x: number) => string;
  /** What a screen reader says in place of the picture. */
  summary: string;
  /** Names the plot `<testID>-plot` and its gesture `<testID>-drag`. */
  testID?: string;
}

export function SeriesChart({
  series,
  color,
  pointColors,
  height = 120,
  formatValue,
  formatX,
  summary,
  testID = 'chart',
  minSpan,
  startsAtZero,
  isInverted,
  cursor,
  markers = [],
  highlight,
  onScrub,
  onScrubEnd,
}: SeriesChartProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { startX, endX, values } = series;
  const axis = useMemo(
    () => computeValueAxis(values, { minSpan, startsAtZero, isInverted }),
    [values, minSpan, startsAtZero, isInverted],
  );
  const plot = { axis, width, height };

  const getX = (offset: number): number =>
    startX + Math.min(1, Math.max(0, offset / width)) * (endX - startX);
  const panGesture = Gesture.Pan()
    .withTestId(`${testID}-drag`)
    .enabled(onScrub !== undefined)
    .runOnJS(true)
    .activeOffsetX([-GESTURE_THRESHOLD, GESTURE_THRESHOLD])
    .failOffsetY([-GESTURE_THRESHOLD, GESTURE_THRESHOLD])
    .onUpdate(({ x, translationX }) => onScrub?.(getX(x), getX(x - translationX)))
    .onEnd(() => onScrubEnd?.());
  const tapGesture = Gesture.Tap()
    .enabled(onScrub !== undefined)
    .runOnJS(true)
    .maxDistance(GESTURE_THRESHOLD)
    .onStart(({ x }) => {
      onScrub?.(getX(x), getX(x));
      onScrubEnd?.();
    });

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={[styles.valueAxis, { height }]}>
        {axis.ticks.map((tick) => (
          <AppText
            key={tick}
            variant="caption"
            color="textTertiary"
            maxFontSizeMultiplier={1}
            style={[styles.label, styles.tickLabel, { top: getPlotY(axis, tick, height) }]}
          >
            {formatValue(tick)}
          </AppText>
        ))}
      </View>
      <View style={styles.plotColumn}>
        <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
          <View
            testID={`${testID}-plot`}
            style={{ height }}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          >
            {width > 0 && (
              <View style={styles.layers}>
                <SeriesPlot values={values} color={color} pointColors={pointColors} {...plot} />
                {highlight && (
                  <>
                    <View
                      style={[
                        styles.dimmed,
                        { left: 0, width: getSeriesFraction(series, highlight.startX) * width },
                      ]}
                    />
                    <View
                      style={[
                        styles.dimmed,
                        { left: getSeriesFraction(series, highlight.endX) * width, right: 0 },
                      ]}
                    />
                  </>
                )}
                {markers.map((marker, index) => (
                  <ChartCursor key={index} series={series} {...marker} {...plot} />
                ))}
                {cursor && (
                  <ChartCursor x={cursor} color={color} series={series} hasLine {...plot} />
                )}
              </View>
            )}
          </View>
        </GestureDetector>
        {formatX && (
          <View style={styles.xAxis}>
            {[startX, (startX + endX) / 2, endX].map((x, index) => (
              <AppText key={index} variant="caption" color="textTertiary" style={styles.label}>
                {formatX(x)}
              </AppText>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  chart: { flexDirection: 'row' },
  valueAxis: { width: SERIES_CHART_PLOT_INSET },
  label: { fontSize: 10, lineHeight: TICK_LABEL_HEIGHT, fontWeight: '600' },
  tickLabel: { position: 'absolute', right: 6, marginTop: -TICK_LABEL_HEIGHT / 2 },
  plotColumn: { flex: 1, gap: spacing.xs },
  layers: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  dimmed: { position: 'absolute', top: 0, bottom: 0, backgroundColor: getTint(colors.card, 0.72) },
  xAxis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
