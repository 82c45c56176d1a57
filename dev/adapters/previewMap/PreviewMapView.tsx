import type { Bounds } from '@tornante/core/geometry/coordinate';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type MouseEvent,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { NO_MAP_PADDING, type MapViewProps } from '../../../src/adapters/mapView';
import { useTheme } from '../../../src/theme/useTheme';
import {
  buildPathData,
  fitCamera,
  getViewport,
  panCamera,
  unprojectPoint,
  zoomCamera,
  type Camera,
  type Point,
  type Size,
} from './camera';
import { MovingPreviewMarker, PreviewMarker } from './PreviewMarkers';
import { RegionLayer, VillageLabels } from './RegionLayer';
import { usePointerDrag } from './usePointerDrag';

const SETTLE_DELAY_MS = 150;
const ZOOM_PER_WHEEL_PIXEL = 0.002;

function getLocalPoint({ clientX, clientY, currentTarget }: MouseEvent): Point {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** The browser preview's map: the generated region in SVG. Drag pans and the wheel zooms. */
export function PreviewMapView({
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
  const [size, setSize] = useState<Size | null>(null);
  const [camera, setCamera] = useState<Camera | null>(null);
  const fittedBounds = useRef(bounds);

  function fitBounds(newBounds: Bounds): void {
    fittedBounds.current = newBounds;
    setCamera(size && fitCamera(newBounds, size, { ...NO_MAP_PADDING, ...padding }));
  }
  useImperativeHandle(ref, () => ({ fitBounds }));
  const fitInEffect = useEffectEvent(fitBounds);
  const { south, west, north, east } = bounds;
  useEffect(() => fitInEffect({ south, west, north, east }), [south, west, north, east]);
  useEffect(() => fitInEffect(fittedBounds.current), [size?.width, size?.height]);

  const reportViewport = useEffectEvent(
    () => camera && size && onViewportChange?.(getViewport(camera, size)),
  );
  useEffect(() => {
    const timer = setTimeout(() => reportViewport(), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  const dragHandlers = usePointerDrag({
    onDrag: (offset) => setCamera((current) => current && panCamera(current, offset)),
  });

  return (
    <View
      aria-label={accessibilityLabel}
      style={[
        {
          overflow: 'hidden',
          backgroundColor: colors.map.land,
          pointerEvents: isInteractive ? 'auto' : 'none',
        },
        style,
      ]}
      // A screen under another one has no size; the camera must not move for that.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {camera && (
        <div
          style={{ position: 'absolute', inset: 0, touchAction: 'none', userSelect: 'none' }}
          onClick={(event) => onPress?.(unprojectPoint(camera, getLocalPoint(event)))}
          onWheel={(event) =>
            setCamera(
              zoomCamera(
                camera,
                Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL),
                getLocalPoint(event),
              ),
            )
          }
          {...dragHandlers}
        >
          <svg width="100%" height="100%" strokeLinecap="round" strokeLinejoin="round">
            <RegionLayer camera={camera} />
            {polygons.map((polygon) => (
              <path
                key={polygon.id}
                data-testid="map-polygon"
                d={`${buildPathData(camera, polygon.coordinates)}Z`}
                fill={polygon.fillColor}
                stroke={polygon.strokeColor}
                strokeWidth={polygon.strokeWidth}
                onClick={(event) => {
                  event.stopPropagation();
                  polygon.onPress?.();
                }}
              />
            ))}
            {lines.map(({ id, coordinates, color, width }) => (
              <path
                key={id}
                d={buildPathData(camera, coordinates)}
                fill="none"
                stroke={color}
                strokeWidth={width}
              />
            ))}
            <VillageLabels camera={camera} />
          </svg>
          {markers.map((marker) => (
            <PreviewMarker key={marker.id} marker={marker} camera={camera} />
          ))}
          {movingMarkers.map((marker) => (
            <MovingPreviewMarker key={marker.id} marker={marker} camera={camera} />
          ))}
        </div>
      )}
    </View>
  );
}
