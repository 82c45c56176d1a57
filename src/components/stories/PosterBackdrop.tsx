import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getTint } from '../../theme/colorUtils';
import { DARK_PALETTE } from '../../theme/palettes';

const CONTOUR_COUNT = 11;
const CONTOUR_POINT_COUNT = 72;
const CONTOUR_SPACING = 8;
const SUMMIT = { x: 86, y: 16 };

/** Rings around a summit, bent like the contour lines of a map, in a 100 × 100 box. */
function buildContourPath(): string {
  let path = '';
  for (let ring = 1; ring <= CONTOUR_COUNT; ring++) {
    for (let step = 0; step <= CONTOUR_POINT_COUNT; step++) {
      const angle = (2 * Math.PI * step) / CONTOUR_POINT_COUNT;
      const bend =
        0.11 * Math.sin(3 * angle + ring * 0.3) + 0.05 * Math.sin(5 * angle - ring * 0.4);
      const radius = ring * CONTOUR_SPACING * (1 + bend);
      const x = SUMMIT.x + 1.2 * radius * Math.cos(angle);
      const y = SUMMIT.y + radius * Math.sin(angle);
      path += `${step === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
    }
  }
  return path;
}

const CONTOUR_PATH = buildContourPath();

/** The glow and contour lines behind a poster. Decorative. */
export function PosterBackdrop({ accentColor }: { accentColor: string }): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      colors={[getTint(accentColor, 0.34), getTint(accentColor, 0.06), getTint(accentColor, 0)]}
      start={{ x: 1, y: 0 }}
      end={{ x: 0.2, y: 0.9 }}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMaxYMin slice">
        <Path
          d={CONTOUR_PATH}
          fill="none"
          stroke={DARK_PALETTE.text}
          strokeOpacity={0.07}
          strokeWidth={0.22}
        />
      </Svg>
    </LinearGradient>
  );
}
