import {
  getSeriesFraction,
  getSeriesValue,
  type EvenSeries,
} from '@tornante/core/numeric/evenSeries';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { getPlotY, type ValueAxis } from './chartGeometry';

const DOT_SIZE = 12;

/** An x value that moves on the UI thread, without a React render. Null hides the cursor. */
export type CursorValue = Readonly<Pick<SharedValue<number | null>, 'value'>>;

interface ChartCursorProps {
  x: CursorValue;
  color: string;
  series: EvenSeries;
  axis: ValueAxis;
  width: number;
  height: number;
  hasLine?: boolean;
}

/** A dot on the series, with an optional vertical line through it. */
export function ChartCursor({
  x,
  color,
  series,
  axis,
  width,
  height,
  hasLine = false,
}: ChartCursorProps): ReactElement {
  const styles = useStyles();
  const columnStyle = useAnimatedStyle(() => ({
    opacity: x.value === null ? 0 : 1,
    transform: [{ translateX: getSeriesFraction(series, x.value ?? 0) * width }],
  }));
  const dotStyle = useAnimatedStyle(() => {
    const y = getPlotY(axis, getSeriesValue(series, x.value ?? 0), height);
    const isOnLine = Number.isFinite(y);
    return { opacity: isOnLine ? 1 : 0, transform: [{ translateY: isOnLine ? y : 0 }] };
  });
  return (
    <Animated.View style={[styles.column, hasLine && styles.line, columnStyle]}>
      <Animated.View style={[styles.dot, { backgroundColor: color }, dotStyle]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  column: { position: 'absolute', top: 0, bottom: 0, width: 1, pointerEvents: 'none' },
  line: { backgroundColor: colors.textSecondary },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    alignSelf: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
