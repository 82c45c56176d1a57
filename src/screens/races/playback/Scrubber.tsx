import { formatClock } from '@tornante/core/units/numberFormat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../../components/common/AppText';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { useReadoutTimeSec, type Playback } from './usePlayback';

const THUMB_SIZE = 20;
/** A screen reader's swipe moves the clock by this share of the replay. */
const ADJUST_FRACTION = 0.05;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function ScrubberTrack({ playback }: { playback: Playback }): ReactElement {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const { timeSec, isScrubbing, durationSec } = playback;

  function seekToTouch({ x }: { x: number }): void {
    'worklet';
    const fraction = (x - THUMB_SIZE / 2) / Math.max(1, trackWidth);
    timeSec.set(durationSec * Math.min(1, Math.max(0, fraction)));
  }
  const dragGesture = Gesture.Pan()
    .minDistance(0)
    .onBegin((event) => {
      isScrubbing.set(true);
      seekToTouch(event);
    })
    .onUpdate(seekToTouch)
    .onFinalize(() => isScrubbing.set(false));

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: timeSec.get() / durationSec }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (timeSec.get() / durationSec) * trackWidth },
      { scale: isScrubbing.get() ? 1.3 : 1 },
    ],
  }));

  return (
    <GestureDetector gesture={dragGesture}>
      <View style={styles.target}>
        <View
          style={styles.track}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
        >
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

/** The times beside the track, and the slider that a screen reader sees. */
function ScrubberFrame({
  playback,
  children,
}: {
  playback: Playback;
  children: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const readoutSec = useReadoutTimeSec(playback);
  const { durationSec, seekTo } = playback;
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('races.playback.position')}
      aria-valuetext={formatClock(readoutSec)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        seekTo(readoutSec + (actionName === 'increment' ? 1 : -1) * ADJUST_FRACTION * durationSec)
      }
      style={styles.row}
    >
      <AppText variant="caption" color="textSecondary" style={styles.time}>
        {formatClock(readoutSec)}
      </AppText>
      {children}
      <AppText variant="caption" color="textSecondary" align="right" style={styles.time}>
        {formatClock(durationSec)}
      </AppText>
    </View>
  );
}

export function Scrubber({ playback }: { playback: Playback }): ReactElement {
  return (
    <ScrubberFrame playback={playback}>
      <ScrubberTrack playback={playback} />
    </ScrubberFrame>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  time: { minWidth: 42, fontVariant: ['tabular-nums'], fontWeight: '700' },
  target: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.primary,
    backgroundColor: colors.onOverlay,
    pointerEvents: 'none',
    ...shadows.small,
  },
}));
