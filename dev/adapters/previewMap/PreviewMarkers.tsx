import { useState, type CSSProperties, type ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { MapMarker, MovingMapMarker } from '../../../src/adapters/mapView';
import { projectCoordinate, unprojectPoint, type Camera } from './camera';
import { usePointerDrag } from './usePointerDrag';

const NO_OFFSET = { x: 0, y: 0 };
const CENTERED: CSSProperties = {
  position: 'absolute',
  transform: 'translate(-50%, -50%)',
  width: 'max-content',
};

export function PreviewMarker({
  marker,
  camera,
}: {
  marker: MapMarker;
  camera: Camera;
}): ReactElement {
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const anchor = projectCoordinate(camera, marker.coordinate);
  const point = { x: anchor.x + dragOffset.x, y: anchor.y + dragOffset.y };
  const dragHandlers = usePointerDrag({
    onDrag: (offset) => setDragOffset(({ x, y }) => ({ x: x + offset.x, y: y + offset.y })),
    onDragEnd() {
      marker.onDragEnd?.(unprojectPoint(camera, point));
      setDragOffset(NO_OFFSET);
    },
  });
  return (
    <div
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      style={{ ...CENTERED, left: point.x, top: point.y }}
      onClick={(event) => {
        event.stopPropagation();
        marker.onPress?.();
      }}
      {...(marker.onDragEnd && dragHandlers)}
    >
      {marker.view}
    </div>
  );
}

export function MovingPreviewMarker({
  marker,
  camera,
}: {
  marker: MovingMapMarker;
  camera: Camera;
}): ReactElement {
  const { position } = marker;
  const positionStyle = useAnimatedStyle(() => {
    const coordinate = position.get();
    const { x, y } = coordinate ? projectCoordinate(camera, coordinate) : NO_OFFSET;
    return { opacity: coordinate ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  }, [position, camera]);
  return (
    <Animated.View
      style={[{ position: 'absolute', top: 0, left: 0, pointerEvents: 'none' }, positionStyle]}
    >
      <div style={CENTERED}>{marker.view}</div>
    </Animated.View>
  );
}
