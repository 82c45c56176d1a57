import type { Bounds } from '@tornante/core/geometry/coordinate';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE } from 'react-native-maps';

import { useTheme } from '../../theme/useTheme';
import { MAP_FIT_MARGIN, NO_MAP_PADDING, type MapViewProps } from '../mapView';
import { buildMapStyle } from './googleMapStyle';
import { GoogleOverlays } from './GoogleOverlays';
import { toBounds, toCoordinate, toLatLng, toRegion } from './latLng';

const FIT_PADDING = {
  top: MAP_FIT_MARGIN,
  right: MAP_FIT_MARGIN,
  bottom: MAP_FIT_MARGIN,
  left: MAP_FIT_MARGIN,
};

export function GoogleMapView({
  ref,
  bounds,
  padding,
  isInteractive,
  onPress,
  onViewportChange,
  accessibilityLabel,
  style,
  ...overlays
}: MapViewProps): ReactElement {
  const { colors } = useTheme();
  const mapStyle = useMemo(() => buildMapStyle(colors), [colors]);
  const mapRef = useRef<NativeMapView>(null);
  const [mapKey, setMapKey] = useState(0);
  const [isCreated, setIsCreated] = useState(false);
  const [height, setHeight] = useState(0);
  /** Null once the user has moved the map. */
  const fittedBounds = useRef<Bounds | null>(null);
  const viewport = useRef<Bounds | null>(null);
  const mapPadding = { ...NO_MAP_PADDING, ...padding };
  // Android throws if the map is padded before it exists, or fitted before it has a size.
  const isReady = isCreated && height > 0;
  // The keyboard can shrink the map to less than its padding.
  const canFit = isReady && height > mapPadding.top + mapPadding.bottom + 2 * MAP_FIT_MARGIN;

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
    fittedBounds.current = { south, west, north, east };
  }, [south, west, north, east]);

  useEffect(() => {
    if (canFit && fittedBounds.current) fitBounds(fittedBounds.current, false);
  }, [canFit, fitBounds, height, south, west, north, east]);

  /**
   * Android reports the map as ready again when the user returns to its screen. It has then restored
   * each line and polygon with the props of its first render, so the map is replaced.
   */
  function handleMapReady(): void {
    if (!isCreated) return setIsCreated(true);
    fittedBounds.current ??= viewport.current;
    setIsCreated(false);
    setMapKey(mapKey + 1);
  }

  // Google's markers get no label, so a screen reader presses them through actions of the map.
  const pressableMarkers = overlays.markers?.filter((marker) => marker.onPress) ?? [];

  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      accessibilityActions={pressableMarkers.map((marker, index) => ({
        name: String(index),
        label: marker.accessibilityLabel,
      }))}
      onAccessibilityAction={({ nativeEvent }) =>
        pressableMarkers[Number(nativeEvent.actionName)]?.onPress?.()
      }
      style={[{ backgroundColor: colors.map.land }, style]}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <NativeMapView
        key={mapKey}
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        customMapStyle={mapStyle}
        initialRegion={toRegion(bounds)}
        mapPadding={isReady ? mapPadding : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press')
            onPress?.(toCoordinate(nativeEvent.coordinate));
        }}
        // A tap on the label of a park or a peak arrives here instead of in `onPress`.
        onPoiClick={({ nativeEvent }) => onPress?.(toCoordinate(nativeEvent.coordinate))}
        onRegionChangeComplete={(region, { isGesture }) => {
          if (isGesture) fittedBounds.current = null;
          viewport.current = toBounds(region);
          onViewportChange?.(viewport.current);
        }}
      >
        <GoogleOverlays {...overlays} />
      </NativeMapView>
    </View>
  );
}
