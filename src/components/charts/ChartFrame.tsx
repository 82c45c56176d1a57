import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import {
  GESTURE_THRESHOLD,
  getPlotX,
  getPlotY,
  type ChartRange,
  type ValueAxis,
} from './chartGeometry';
import type { XTick } from './xTicks';

/** The width of the value labels, left of the plot. */
export const CHART_PLOT_INSET = 40;

const LABEL_HEIGHT = 14;
const X_LABEL_WIDTH = 52;
/** How far the last x label's box may reach beyond the plot. */
const X_LABEL_OVERHANG = 14;

export interface ScrubProps {
  /** Called for a tap and throughout a horizontal drag. `anchorX` is where the touch began. */
  onScrub?: (x: number, anchorX: number) => void;
  onScrubEnd?: () => void;
}

export interface ChartFrameProps extends ScrubProps {
  range: ChartRange;
  axis: ValueAxis;
  height: number;
  formatValue: (value: number) => string;
  xTicks?: XTick[];
  /** What a screen reader says in place of the picture. */
  summary: string;
  /** Names the plot `<testID>-plot` and its gesture `<testID>-drag`. */
  testID?: string;
  /** Draws the plot, once its width is known. */
  children: (width: number) => ReactNode;
}

function AxisLabel({ text, style }: { text: string; style: StyleProp<TextStyle> }): ReactElement {
  return (
    <AppText
      color="textTertiary"
      maxFontSizeMultiplier={1}
      numberOfLines={1}
      style={[styles.label, style]}
    >
      {text}
    </AppText>
  );
}

/** The axis labels and the scrub gesture around a plot over a continuous x range. */
export function ChartFrame({
  range,
  axis,
  height,
  formatValue,
  xTicks,
  summary,
  testID = 'chart',
  onScrub,
  onScrubEnd,
  children,
}: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  const { startX, endX } = range;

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

  const getLabelLeft = (x: number): number =>
    Math.min(
      getPlotX(range, x, width) - X_LABEL_WIDTH / 2,
      width - X_LABEL_WIDTH + X_LABEL_OVERHANG,
    );

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={[styles.valueAxis, { height }]}>
        {axis.ticks.map((tick) => (
          <AxisLabel
            key={tick}
            text={formatValue(tick)}
            style={[styles.valueLabel, { top: getPlotY(axis, tick, height) }]}
          />
        ))}
      </View>
      <View style={styles.plotColumn}>
        <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
          <View
            testID={`${testID}-plot`}
            style={{ height }}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          >
            {width > 0 && <View style={styles.layers}>{children(width)}</View>}
          </View>
        </GestureDetector>
        {xTicks && (
          <View style={styles.xAxis}>
            {width > 0 &&
              xTicks.map(({ x, label }) => (
                <AxisLabel
                  key={x}
                  text={label}
                  style={[styles.xLabel, { left: getLabelLeft(x) }]}
                />
              ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  label: { position: 'absolute', fontSize: 10, lineHeight: LABEL_HEIGHT, fontWeight: '600' },
  valueAxis: { width: CHART_PLOT_INSET },
  valueLabel: { right: 6, marginTop: -LABEL_HEIGHT / 2 },
  plotColumn: { flex: 1, gap: SPACING.xs },
  layers: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  xAxis: { height: LABEL_HEIGHT },
  xLabel: { width: X_LABEL_WIDTH, textAlign: 'center' },
});
