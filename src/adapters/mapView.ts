import type { Bounds, Coordinate } from '@tornante/core/geometry/coordinate';
import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

export interface MapLine {
  id: string;
  coordinates: Coordinate[];
  color: string;
  width: number;
}

export interface MapPolygon {
  /** iOS ignores new `coordinates` of the same length, so change `id` when they change. */
  id: string;
  coordinates: Coordinate[];
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
  onPress?: () => void;
}

interface MarkerAppearance {
  /** The phone's map draws `view` once, so change `id` when the appearance changes. */
  id: string;
  /** Centred on the position. */
  view: ReactNode;
  accessibilityLabel?: string;
}

export interface MapMarker extends MarkerAppearance {
  coordinate: Coordinate;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinate: Coordinate) => void;
}

/** A marker that moves without a React render. A null position hides it. */
export interface MovingMapMarker extends MarkerAppearance {
  position: Readonly<SharedValue<Coordinate | null>>;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewHandle {
  fitBounds(bounds: Bounds): void;
}

/** Later lines and markers are drawn above earlier ones, and a new polygon above existing ones. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** The map fits these bounds at first, and again whenever their values change. */
  bounds: Bounds;
  /** The edges that overlays cover. Fitted bounds and the provider's logo stay clear of them. */
  padding?: Partial<MapPadding>;
  lines?: MapLine[];
  polygons?: MapPolygon[];
  markers?: MapMarker[];
  movingMarkers?: MovingMapMarker[];
  /** False for a map inside a scrolling page: it then ignores all touches. */
  isInteractive: boolean;
  onPress?: (coordinate: Coordinate) => void;
  /** Called once the map has settled, the first time included. */
  onViewportChange?: (viewport: Bounds) => void;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

export const NO_MAP_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** The space between fitted bounds and the padded edges of the map. */
export const MAP_FIT_MARGIN = 28;
