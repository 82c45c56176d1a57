import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';

/** A road that climbs through two hairpin bends to a summit. Matches assets/icon.svg. */
export function Logo({ size = 32 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={colors.primary} />
      <Path
        d="M23 79L67 71.5A9.5 9.5 0 0 0 67 52.7L36 47.5A8.5 8.5 0 0 1 36 30.7L54 27.6"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Circle cx={70} cy={24.8} r={6.5} fill={colors.onOverlay} />
    </Svg>
  );
}
