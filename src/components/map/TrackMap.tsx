import { computeBounds, type Coordinate } from '@tornante/core/geometry/coordinate';
import { useMemo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { MapViewProps } from '../../adapters/mapView';
import { MapView } from './MapView';
import { buildEndpointMarkers, buildRouteLines } from './routeOverlays';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';

export const TRACK_MAP_HEIGHT = 220;

interface TrackMapProps extends Pick<
  MapViewProps,
  'accessibilityLabel' | 'movingMarkers' | 'padding'
> {
  /** Not empty. */
  coordinates: Coordinate[];
  /** A stretch to emphasize. The rest of the track is then greyed. */
  selection?: Coordinate[] | null;
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TrackMap({
  coordinates,
  selection,
  isInteractive = false,
  style,
  ...mapProps
}: TrackMapProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const overlays = useMemo(() => {
    const emphasized = selection?.length ? selection : coordinates;
    const greyLine = { id: 'unselected', coordinates, color: colors.textTertiary, width: 3 };
    return {
      bounds: computeBounds(coordinates),
      lines: [...(selection?.length ? [greyLine] : []), ...buildRouteLines(colors, emphasized)],
      markers: buildEndpointMarkers(colors, emphasized),
    };
  }, [coordinates, selection, colors]);
  return (
    <View style={[styles.frame, style]}>
      <MapView isInteractive={isInteractive} style={styles.map} {...overlays} {...mapProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  frame: {
    height: TRACK_MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  map: { flex: 1 },
}));
