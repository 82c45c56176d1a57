import type { Coordinate } from '@tornante/core/geometry/coordinate';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapLine, MapMarker } from '../../adapters/mapView';
import type { Palette } from '../../theme/palettes';
import { RADII } from '../../theme/tokens';

/** A ringed dot for a map marker. */
export function renderMapDot(colors: Palette, color: string, size = 16): ReactElement {
  const fill = { backgroundColor: color, borderColor: colors.map.markerRing };
  return <View style={[styles.dot, fill, { width: size, height: size }]} />;
}

/** A route's line on a casing that separates it from the roads beneath. */
export function buildRouteLines(colors: Palette, coordinates: Coordinate[]): MapLine[] {
  return [
    { id: 'routeCasing', coordinates, color: colors.map.routeCasing, width: 7 },
    { id: 'route', coordinates, color: colors.map.route, width: 4 },
  ];
}

/** The finish and start dots. `coordinates` must not be empty. */
export function buildEndpointMarkers(colors: Palette, coordinates: Coordinate[]): MapMarker[] {
  const { start, finish } = colors.map;
  const lastCoordinate = coordinates[coordinates.length - 1];
  return [
    { id: `finish${finish}`, coordinate: lastCoordinate, view: renderMapDot(colors, finish) },
    { id: `start${start}`, coordinate: coordinates[0], view: renderMapDot(colors, start) },
  ];
}

const styles = StyleSheet.create({ dot: { borderRadius: RADII.pill, borderWidth: 3 } });
