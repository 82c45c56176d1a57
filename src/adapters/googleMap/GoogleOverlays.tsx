import { Fragment, memo, useMemo, type ReactElement } from 'react';
import { Polygon, Polyline } from 'react-native-maps';

import type { MapLine, MapPolygon, MapViewProps } from '../mapView';
import { GoogleMarker, MovingGoogleMarker } from './GoogleMarkers';
import { toLatLng } from './latLng';
import { useZIndexes } from './useZIndexes';

function GoogleLine({ line, zIndex }: { line: MapLine; zIndex: number }): ReactElement {
  const coordinates = useMemo(() => line.coordinates.map(toLatLng), [line.coordinates]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineCap="round"
      lineJoin="round"
      zIndex={zIndex}
    />
  );
}

// A territory has hundreds of these, and its screen renders whenever a sheet opens.
const GooglePolygon = memo(function GooglePolygon({
  polygon,
  zIndex,
}: {
  polygon: MapPolygon;
  zIndex: number;
}): ReactElement {
  const { id, coordinates, ...polygonProps } = polygon;
  return (
    <Polygon
      coordinates={coordinates.map(toLatLng)}
      tappable={polygon.onPress !== undefined}
      zIndex={zIndex}
      {...polygonProps}
    />
  );
});

/**
 * The children of the map. On Android, react-native-maps 1.27 overwrites the child at the index of
 * an insertion (`MapView.safeAddFeature`), and can then never remove it. Children are therefore only
 * appended: React Native mounts them in z-index order, and one whose z-index changes mounts again.
 */
export function GoogleOverlays({
  polygons = [],
  lines = [],
  markers = [],
  movingMarkers = [],
}: Pick<MapViewProps, 'polygons' | 'lines' | 'markers' | 'movingMarkers'>): ReactElement[] {
  const polygonOverlays = polygons.map((polygon) => ({
    key: `polygon:${polygon.id}`,
    renderOverlay: (zIndex: number) => <GooglePolygon polygon={polygon} zIndex={zIndex} />,
  }));
  const lineOverlays = lines.map((line) => ({
    key: `line:${line.id}`,
    renderOverlay: (zIndex: number) => <GoogleLine line={line} zIndex={zIndex} />,
  }));
  const markerOverlays = markers.map((marker) => ({
    key: `marker:${marker.id}`,
    renderOverlay: (zIndex: number) => <GoogleMarker marker={marker} zIndex={zIndex} />,
  }));
  const movingMarkerOverlays = movingMarkers.map((marker) => ({
    key: `movingMarker:${marker.id}`,
    renderOverlay: (zIndex: number) => <MovingGoogleMarker marker={marker} zIndex={zIndex} />,
  }));
  // Polygons have no order among themselves, and Google draws all markers above all lines.
  const orderedLists = [
    ...polygonOverlays.map((overlay) => [overlay]),
    lineOverlays,
    [...markerOverlays, ...movingMarkerOverlays],
  ];
  const zIndexes = useZIndexes(orderedLists.map((list) => list.map(({ key }) => key)));

  return orderedLists
    .flat()
    .map(({ key, renderOverlay }) => ({ zIndex: zIndexes.get(key) ?? 0, renderOverlay }))
    .sort((first, second) => first.zIndex - second.zIndex)
    .map(({ zIndex, renderOverlay }) => <Fragment key={zIndex}>{renderOverlay(zIndex)}</Fragment>);
}
