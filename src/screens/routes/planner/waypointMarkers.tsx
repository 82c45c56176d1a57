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

function renderHandle(
  colors: Palette,
  number: number,
  fillColor: string,
  ringColor: string,
): ReactElement {
  return (
    <View style={styles.target}>
      <View style={[styles.handle, { backgroundColor: fillColor, borderColor: ringColor }]}>
        <Text allowFontScaling={false} style={[styles.number, { color: colors.onPrimary }]}>
          {number}
        </Text>
      </View>
    </View>
  );
}

/** Numbered, draggable handles: green at the start and red at the end. */
export function buildWaypointMarkers(options: WaypointMarkerOptions): MapMarker[] {
  const { colors, request, snapWaypoint, highlightedIndex, onPress, onMove } = options;
  const { start, finish, route, markerRing } = colors.map;
  const lastIndex = request.waypoints.length - 1;

  function getHandleColors(index: number): [fill: string, ring: string] {
    if (index === highlightedIndex) return [colors.medal.gold, colors.onPrimary];
    if (index === 0) return [start, markerRing];
    return index === lastIndex ? [finish, markerRing] : [markerRing, route];
  }

  const markers = request.waypoints.map((waypoint, index): MapMarker => {
    const [fillColor, ringColor] = getHandleColors(index);
    return {
      // A dragged marker keeps its own position, so one that is moved back needs a new id.
      id: [index, fillColor, ringColor, waypoint.lat, waypoint.lng].join(),
      coordinate: snapWaypoint(waypoint),
      view: renderHandle(colors, index + 1, fillColor, ringColor),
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
  number: { ...TEXT_VARIANTS.caption, fontSize: 12, fontWeight: '800' },
});
