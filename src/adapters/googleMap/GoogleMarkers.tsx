import type { Coordinate } from '@tornante/core/geometry/coordinate';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Marker, type MapMarker as NativeMarker } from 'react-native-maps';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MapMarker, MovingMapMarker } from '../mapView';
import { toCoordinate, toLatLng } from './latLng';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const VIEW_TRACKING_DURATION_MS = 600;

/** Google draws a marker's view into a bitmap on every frame while it tracks changes. */
function useTracksViewChanges(isVisible: boolean): boolean {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    setIsTracking(true);
    const timer = setTimeout(() => setIsTracking(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);
  return isTracking;
}

export function GoogleMarker({
  marker,
  zIndex,
}: {
  marker: MapMarker;
  zIndex: number;
}): ReactElement {
  const { coordinate, view, accessibilityLabel, onPress, onDragEnd } = marker;
  return (
    <Marker
      coordinate={toLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={useTracksViewChanges(true)}
      accessibilityLabel={accessibilityLabel}
      stopPropagation
      onPress={onPress}
      draggable={onDragEnd !== undefined}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(toCoordinate(nativeEvent.coordinate))}
    >
      {view}
    </Marker>
  );
}

/** Renders only when it appears or disappears; in between, its native prop is set directly. */
export function MovingGoogleMarker({
  marker,
  zIndex,
}: {
  marker: MovingMapMarker;
  zIndex: number;
}): ReactElement | null {
  const { position, view, accessibilityLabel } = marker;
  const markerRef = useRef<NativeMarker>(null);
  const [firstCoordinate, setFirstCoordinate] = useState<Coordinate | null>(null);
  const tracksViewChanges = useTracksViewChanges(firstCoordinate !== null);

  function moveMarker(coordinate: Coordinate | null): void {
    if (coordinate && markerRef.current) {
      // Google's marker on iOS does not implement the `setCoordinates` command.
      markerRef.current.setNativeProps({ coordinate: toLatLng(coordinate) });
    } else {
      setFirstCoordinate(coordinate);
    }
  }
  useAnimatedReaction(
    () => position.get(),
    (coordinate) => scheduleOnRN(moveMarker, coordinate),
  );

  return (
    firstCoordinate && (
      <Marker
        ref={markerRef}
        coordinate={toLatLng(firstCoordinate)}
        anchor={CENTER_ANCHOR}
        zIndex={zIndex}
        tracksViewChanges={tracksViewChanges}
        accessibilityLabel={accessibilityLabel}
      >
        {view}
      </Marker>
    )
  );
}
