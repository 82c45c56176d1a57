import {
  computeBounds,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@tornante/core/geometry/coordinate';
import { decodePolyline, simplifyLine } from '@tornante/core/geometry/polyline';
import { useMemo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../common/Icon';

const MARGIN_FRACTION = 0.14;
const SIMPLIFY_TOLERANCE_PX = 0.3;

/** One SVG path of all `polylines`, fitted and centered in a box. Empty if they have no points. */
function buildRoutePath(polylines: string[], width: number, height: number): string {
  const lines = polylines.map((polyline) => decodePolyline(polyline));
  if (lines.flat().length < 2) return '';
  const { south, west, north, east } = computeBounds(lines.flat());
  const lngScale = Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  const margin = Math.min(width, height) * MARGIN_FRACTION;
  const degreesPerPx = Math.max(
    ((east - west) * lngScale) / (width - 2 * margin),
    (north - south) / (height - 2 * margin),
    Number.EPSILON,
  );
  const toleranceM = SIMPLIFY_TOLERANCE_PX * degreesPerPx * METERS_PER_DEGREE;
  return lines
    .flatMap((line) =>
      simplifyLine(line, toleranceM).map(({ lat, lng }, index) => {
        const x = width / 2 + ((lng - (west + east) / 2) * lngScale) / degreesPerPx;
        const y = height / 2 - (lat - (south + north) / 2) / degreesPerPx;
        return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
      }),
    )
    .join('');
}

interface RouteThumbnailProps {
  /** An encoded polyline, or the separate pieces of a trimmed track. */
  polyline: string | string[];
  width?: number;
  height?: number;
  color?: string;
  strokeWidth?: number;
  /** Shown when there is no track. */
  fallbackIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** The shape of a route without a map. Decorative. */
export function RouteThumbnail({
  polyline,
  width = 56,
  height = width,
  color,
  strokeWidth = 2,
  fallbackIcon = 'map-outline',
  style,
}: RouteThumbnailProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const path = useMemo(
    () => buildRoutePath([polyline].flat(), width, height),
    [polyline, width, height],
  );
  return (
    <View aria-hidden style={[styles.frame, { width, height }, style]}>
      {path === '' ? (
        <Icon name={fallbackIcon} size={Math.min(48, height * 0.45)} color={colors.textTertiary} />
      ) : (
        <Svg width={width} height={height}>
          <Path
            d={path}
            fill="none"
            stroke={color ?? colors.map.route}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.inset,
  },
}));
