import type { TimeRange } from '@tornante/core/imports/recording';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CHART_PLOT_INSET } from '../../../components/charts/ChartFrame';
import { GESTURE_THRESHOLD } from '../../../components/charts/chartGeometry';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { CROP_EDGES, type CropEdge } from './cropRange';

const THUMB_SIZE = 26;

interface CropSliderProps {
  range: TimeRange;
  durationSec: number;
  onMoveEdge: (edge: CropEdge, targetSec: number) => void;
}

/** Two handles, aligned with the plot of the chart above. Screen readers use the steppers. */
export function CropSlider({ range, durationSec, onMoveEdge }: CropSliderProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const draggedEdge = useRef<CropEdge>('startSec');
  const trackWidth = width - MIN_TOUCH_SIZE;
  const getSeconds = (x: number): number => ((x - MIN_TOUCH_SIZE / 2) / trackWidth) * durationSec;
  const getPercent = (seconds: number) => `${(seconds / durationSec) * 100}%` as const;

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-GESTURE_THRESHOLD, GESTURE_THRESHOLD])
    .failOffsetY([-GESTURE_THRESHOLD, GESTURE_THRESHOLD])
    .onBegin(({ x }) => {
      const isNearerStart = getSeconds(x) < (range.startSec + range.endSec) / 2;
      draggedEdge.current = isNearerStart ? 'startSec' : 'endSec';
    })
    .onUpdate(({ x }) => onMoveEdge(draggedEdge.current, getSeconds(x)));

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        aria-hidden
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={styles.track}>
          <View
            style={[
              styles.keptTrack,
              { left: getPercent(range.startSec), right: getPercent(durationSec - range.endSec) },
            ]}
          />
          {CROP_EDGES.map((edge) => (
            <View key={edge} style={[styles.thumb, { left: getPercent(range[edge]) }]} />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  target: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: MIN_TOUCH_SIZE / 2,
    marginLeft: CHART_PLOT_INSET - MIN_TOUCH_SIZE / 2,
    marginRight: -MIN_TOUCH_SIZE / 2,
  },
  track: {
    height: 6,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  keptTrack: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.primary,
    backgroundColor: colors.onOverlay,
    ...shadows.small,
  },
}));
