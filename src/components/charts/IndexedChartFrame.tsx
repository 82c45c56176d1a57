import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../common/AppText';
import { GESTURE_THRESHOLD } from './chartGeometry';

export const AXIS_WIDTH = 32;

const X_LABEL_WIDTH = 56;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface IndexLabel {
  index: number;
  text: string;
}

interface IndexedChartFrameProps {
  /** At least 2. The points are evenly spaced. */
  pointCount: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
  xLabels: IndexLabel[];
  /** For screen readers, which step through the points: the chart's name and the selected point. */
  label: string;
  valueText: string;
  /** Draws the plots, whose value labels lie in the `AXIS_WIDTH` to their left. */
  children: (width: number) => ReactNode;
}

export function getPointX(index: number, pointCount: number, width: number): number {
  return (index / (pointCount - 1)) * width;
}

/** The shared x axis of stacked plots. A tap or a horizontal drag selects the nearest point. */
export function IndexedChartFrame({
  pointCount,
  selectedIndex,
  onSelect,
  xLabels,
  label,
  valueText,
  children,
}: IndexedChartFrameProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  const selectIndex = (index: number): void =>
    onSelect(Math.min(pointCount - 1, Math.max(0, index)));
  const selectAt = ({ x }: { x: number }): void =>
    selectIndex(Math.round((x / width) * (pointCount - 1)));
  const stepSelection = ({ nativeEvent }: AccessibilityActionEvent): void =>
    selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-GESTURE_THRESHOLD, GESTURE_THRESHOLD])
      .failOffsetY([-GESTURE_THRESHOLD, GESTURE_THRESHOLD])
      .onUpdate(selectAt),
    Gesture.Tap().runOnJS(true).maxDistance(GESTURE_THRESHOLD).onStart(selectAt),
  );

  function getLabelPosition(index: number) {
    if (index === 0) return styles.firstLabel;
    if (index === pointCount - 1) return styles.lastLabel;
    return { left: getPointX(index, pointCount, width) - X_LABEL_WIDTH / 2 };
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // Unlike role="slider", this also makes VoiceOver offer the two actions.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepSelection}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.frame}
      >
        <View style={styles.plots}>
          <View style={[styles.cursor, { left: getPointX(selectedIndex, pointCount, width) }]} />
          {children(width)}
        </View>
        <View style={styles.xAxis}>
          {xLabels.map(({ index, text }) => (
            <AppText
              key={index}
              variant="caption"
              color="textTertiary"
              maxFontSizeMultiplier={1}
              style={[styles.xLabel, getLabelPosition(index)]}
            >
              {text}
            </AppText>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  frame: { marginLeft: AXIS_WIDTH, marginRight: spacing.xs, gap: 6 },
  plots: { gap: spacing.xl, pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.textTertiary,
    opacity: 0.6,
  },
  xAxis: { height: 15, pointerEvents: 'none' },
  xLabel: {
    position: 'absolute',
    minWidth: X_LABEL_WIDTH,
    textAlign: 'center',
    fontSize: 10,
    fontWeight: '600',
  },
  firstLabel: { left: 0, textAlign: 'left' },
  lastLabel: { right: 0, textAlign: 'right' },
}));
