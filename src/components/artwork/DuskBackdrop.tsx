import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { ARTWORK_COLORS } from '../../theme/artworkColors';
import { useTheme } from '../../theme/useTheme';

const FAR_RIDGE =
  'M0 128L34 104L58 118L104 78L140 110L162 98L206 128L262 104L300 122L350 92V170H0Z';
const NEAR_RIDGE = 'M0 160L52 140L96 152L170 124L222 146L290 128L350 142V170H0Z';

/** Fills its parent with ridges after sunset, dark enough for `onOverlay` text. */
export function DuskBackdrop(): ReactElement {
  const { colors } = useTheme();
  const skyId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 350 170" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={skyId} x1="0.7" y1="0" x2="0.1" y2="1">
            <Stop offset="0.2" stopColor={colors.onPrimary} />
            <Stop offset="0.75" stopColor={ARTWORK_COLORS.mountainBase} />
            <Stop offset="1" stopColor={ARTWORK_COLORS.mountainTop} />
          </LinearGradient>
        </Defs>
        <Rect width={350} height={170} fill={`url(#${skyId})`} />
        <Path d={FAR_RIDGE} fill={colors.onPrimary} opacity={0.45} />
        <Path d={NEAR_RIDGE} fill={colors.onPrimary} opacity={0.55} />
      </Svg>
    </View>
  );
}
