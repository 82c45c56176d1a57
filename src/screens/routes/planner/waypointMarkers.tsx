import type { Coordinate } from '@tornante/core/geometry/coordinate';
import type { RouteRequest } from '@tornante/core/routes/route';
import { isLoop } from '@tornante/core/routes/routeDraft';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { MapMarker } from '../../../adapters/mapView';
import { i18n } from '../../../i18n';
import type { Palette } from '../../../theme/palettes';
import { MIN_TOUCH_SIZE, RADII, TEXT_VARIANTS } from '../../../theme/tokens';

interface WaypointMarkerOptions {
  colors: Palette;
  request: RouteRequest;
  snapWaypoint: (waypoint: Coordinate) => Coordinate;
  /** The waypoint that an error or an open menu is about. */
  highlightedIndex: number | null;
  onPress: (index: number) => void;
  onMove: (index: number, coordinate: Coordinate) => void;
}

/** With more waypoints than this, full-size handles would hide the route. */
const MAX_FULL_SIZE_HANDLE_COUNT = 10;

interface HandleAppearance {
  fillColor: string;
  ringColor: string;
  isSmall?: boolean;
}

function renderHandle(
  colors: Palette,
  number: number,
  { fillColor, ringColor, isSmall }: HandleAppearance,
): ReactElement {
  const handleColors = { backgroundColor: fillColor, borderColor: ringColor };
  return (
    <View style={styles.target}>
      <View style={[styles.handle, isSmall && styles.smallHandle, handleColors]}>
        {!isSmall && (
          <Text allowFontScaling={false} style={[styles.number, { color: colors.onPrimary }]}>
            {number}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Draggable handles: green at the start and red at the end. */
export function buildWaypointMarkers(options: WaypointMarkerOptions): MapMarker[] {
  const { colors, request, snapWaypoint, highlightedIndex, onPress, onMove } = options;
  const { start, finish, route, markerRing } = colors.map;
  const lastIndex = request.waypoints.length - 1;

  function getAppearance(index: number): HandleAppearance {
    if (index === highlightedIndex)
      return { fillColor: colors.medal.gold, ringColor: colors.onPrimary };
    if (index === 0) return { fillColor: start, ringColor: markerRing };
    if (index === lastIndex) return { fillColor: finish, ringColor: markerRing };
    const isSmall = request.waypoints.length > MAX_FULL_SIZE_HANDLE_COUNT;
    return { fillColor: markerRing, ringColor: route, isSmall };
  }

  const markers = request.waypoints.map((waypoint, index): MapMarker => {
    const appearance = getAppearance(index);
    return {
      // A dragged marker keeps its own position, so one that is moved back needs a new id.
      id: JSON.stringify([index, appearance, waypoint]),
      coordinate: snapWaypoint(waypoint),
      view: renderHandle(colors, index + 1, appearance),
      accessibilityLabel: i18n.t('routes.planner.point', { number: index + 1 }),
      onPress: () => onPress(index),
      onDragEnd: (droppedAt) => onMove(index, droppedAt),
    };
  });
  // Later markers are drawn on top, and a loop should show its start.
  return isLoop(request) ? markers.reverse() : markers;
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    minWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
  },
  smallHandle: { minWidth: 14, height: 14 },
  number: { ...TEXT_VARIANTS.caption, fontSize: 12, fontWeight: '800' },
});
