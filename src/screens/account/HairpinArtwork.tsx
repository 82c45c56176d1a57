import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';

const FAR_RIDGE =
  'M0 128 L38 92 L66 110 L112 54 L150 96 L176 80 L230 120 L318 44 L356 84 L390 66 V200 H0 Z';
const MOUNTAIN = 'M0 200 L0 176 L84 126 L148 84 L214 18 L262 62 L312 100 L390 158 V200 Z';
const ROAD =
  'M40 198 C120 190 230 182 292 168 C318 162 316 148 290 147 C240 145 180 144 138 136 C116 132 118 119 138 117 C180 113 226 112 256 104 C274 99 272 89 256 88 C230 86 204 86 186 81 C174 78 175 69 187 67 C202 64 216 63 226 58 C234 54 230 46 215 38';

/** A pass road that winds up a mountain. */
export function HairpinArtwork(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ flex: 1, minHeight: 110, maxHeight: 260 }}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 200"
        preserveAspectRatio="xMidYMin slice"
        style={{ position: 'absolute' }}
      >
        <Defs>
          <LinearGradient id="slope" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primary} stopOpacity={0.26} />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
          </LinearGradient>
          <LinearGradient id="road" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.6" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={FAR_RIDGE} fill="url(#slope)" opacity={0.5} />
        <Path d={MOUNTAIN} fill={colors.page} />
        <Path d={MOUNTAIN} fill="url(#slope)" />
        <Path d={ROAD} fill="none" stroke="url(#road)" strokeWidth={5} strokeLinecap="round" />
        <Circle
          cx={215}
          cy={38}
          r={6}
          fill={colors.page}
          stroke={colors.primary}
          strokeWidth={3.5}
        />
      </Svg>
    </View>
  );
}
