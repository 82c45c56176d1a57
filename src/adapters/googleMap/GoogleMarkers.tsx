import type { Coordinate } from '@tornante/core/geometry/coordinate';
import { useEffect, useRef, useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarkerProps, type MapMarker as NativeMarker } from 'react-native-maps';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MapMarker, MovingMapMarker } from '../mapView';
import { toCoordinate, toLatLng } from './latLng';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const VIEW_TRACKING_DURATION_MS = 600;
const HIDDEN_PROPS = { coordinate: { latitude: 0, longitude: 0 }, opacity: 0 };

function ViewMarker({
  children,
  ...markerProps
}: MapMarkerProps & { ref?: Ref<NativeMarker> }): ReactElement {
  // Google draws a marker's view into a bitmap on every frame while it tracks changes.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker anchor={CENTER_ANCHOR} tracksViewChanges={isTracking} {...markerProps}>
      {/* The bitmap has the size of the first native child, which flattening would remove. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

export function GoogleMarker({
  marker,
  zIndex,
}: {
  marker: MapMarker;
  zIndex: number;
}): ReactElement {
  const { coordinate, view, onPress, onDragEnd } = marker;
  return (
    <ViewMarker
      coordinate={toLatLng(coordinate)}
      zIndex={zIndex}
      stopPropagation
      onPress={onPress}
      draggable={onDragEnd !== undefined}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(toCoordinate(nativeEvent.coordinate))}
    >
      {view}
    </ViewMarker>
  );
}

/** Moves and hides through its native props, so it neither renders nor mounts again. */
export function MovingGoogleMarker({
  marker,
  zIndex,
}: {
  marker: MovingMapMarker;
  zIndex: number;
}): ReactElement {
  const { position, view } = marker;
  const markerRef = useRef<NativeMarker>(null);

  function moveMarker(coordinate: Coordinate | null): void {
    // Google's marker on iOS does not implement the `setCoordinates` command.
    markerRef.current?.setNativeProps(
      coordinate ? { coordinate: toLatLng(coordinate), opacity: 1 } : HIDDEN_PROPS,
    );
  }
  useAnimatedReaction(
    () => position.get(),
    (coordinate) => scheduleOnRN(moveMarker, coordinate),
  );

  return (
    <ViewMarker ref={markerRef} zIndex={zIndex} {...HIDDEN_PROPS}>
      {view}
    </ViewMarker>
  );
}
