import type { Bounds } from '@tornante/core/geometry/coordinate';
import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Polygon, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { useTheme } from '../../theme/useTheme';
import {
  MAP_FIT_MARGIN,
  NO_MAP_PADDING,
  type MapLine,
  type MapPolygon,
  type MapViewProps,
} from '../mapView';
import { buildMapStyle } from './googleMapStyle';
import { GoogleMarker, MovingGoogleMarker } from './GoogleMarkers';
import { toBounds, toCoordinate, toLatLng, toRegion } from './latLng';

const FIT_PADDING = {
  top: MAP_FIT_MARGIN,
  right: MAP_FIT_MARGIN,
  bottom: MAP_FIT_MARGIN,
  left: MAP_FIT_MARGIN,
};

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
}: {
  polygon: MapPolygon;
}): ReactElement {
  const { id, coordinates, ...polygonProps } = polygon;
  return (
    <Polygon
      coordinates={coordinates.map(toLatLng)}
      tappable={polygon.onPress !== undefined}
      {...polygonProps}
    />
  );
});

export function GoogleMapView({
  ref,
  bounds,
  padding,
  lines = [],
  polygons = [],
  markers = [],
  movingMarkers = [],
  isInteractive,
  onPress,
  onViewportChange,
  accessibilityLabel,
  style,
}: MapViewProps): ReactElement {
  const { colors } = useTheme();
  const mapStyle = useMemo(() => buildMapStyle(colors), [colors]);
  const mapRef = useRef<NativeMapView>(null);
  const [isCreated, setIsCreated] = useState(false);
  const [height, setHeight] = useState(0);
  /** Null once the user has moved the map. */
  const fittedBounds = useRef<Bounds | null>(null);
  // Android throws if the map is padded before it exists, or fitted before it has a size.
  const isReady = isCreated && height > 0;

  const fitBounds = useCallback(({ south, west, north, east }: Bounds, animated = true) => {
    fittedBounds.current = { south, west, north, east };
    const corners = [toLatLng({ lat: south, lng: west }), toLatLng({ lat: north, lng: east })];
    // Android runs a frame's commands before its prop updates, and the fit needs the padding.
    requestAnimationFrame(() =>
      mapRef.current?.fitToCoordinates(corners, { edgePadding: FIT_PADDING, animated }),
    );
  }, []);
  useImperativeHandle(ref, () => ({ fitBounds }), [fitBounds]);

  const { south, west, north, east } = bounds;
  useEffect(() => {
    if (isReady) fitBounds({ south, west, north, east }, false);
  }, [isReady, fitBounds, south, west, north, east]);

  useEffect(() => {
    if (isReady && fittedBounds.current) fitBounds(fittedBounds.current, false);
  }, [isReady, fitBounds, height]);

  return (
    <View
      style={[{ backgroundColor: colors.map.land }, style]}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <NativeMapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        customMapStyle={mapStyle}
        initialRegion={toRegion(bounds)}
        mapPadding={isReady ? { ...NO_MAP_PADDING, ...padding } : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsCreated(true)}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press')
            onPress?.(toCoordinate(nativeEvent.coordinate));
        }}
        onRegionChangeComplete={(region, { isGesture }) => {
          if (isGesture) fittedBounds.current = null;
          onViewportChange?.(toBounds(region));
        }}
      >
        {polygons.map((polygon) => (
          <GooglePolygon key={polygon.id} polygon={polygon} />
        ))}
        {lines.map((line, index) => (
          <GoogleLine key={line.id} line={line} zIndex={index + 1} />
        ))}
        {markers.map((marker, index) => (
          <GoogleMarker key={marker.id} marker={marker} zIndex={lines.length + index + 1} />
        ))}
        {movingMarkers.map((marker, index) => (
          <MovingGoogleMarker
            key={marker.id}
            marker={marker}
            zIndex={lines.length + markers.length + index + 1}
          />
        ))}
      </NativeMapView>
    </View>
  );
}
