import { computeBounds, type Coordinate } from '@tornante/core/geometry/coordinate';
import { decodePolyline } from '@tornante/core/geometry/polyline';
import type { Cue, RoutePlan, Surface } from '@tornante/core/routes/route';
import {
  buildRouteTrack,
  extractSurfaceLines,
  getCoordinateAt,
} from '@tornante/core/routes/routeTrack';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';

import type { MapLine, MapViewHandle, MovingMapMarker } from '../../../adapters/mapView';
import { buildRouteLines, renderMapDot } from '../../../components/map/routeOverlays';
import { useTheme } from '../../../theme/useTheme';
import { computeBoundsAround } from './computeBoundsAround';

const CUE_VIEW_RADIUS_M = 250;

/** Links a plan's profile, surfaces and cues to its map. */
export interface PlanView {
  mapRef: RefObject<MapViewHandle | null>;
  coordinates: Coordinate[];
  lines: MapLine[];
  movingMarkers: MovingMapMarker[];
  /** The marked distance. It lives outside React state, so scrubbing does not render the map. */
  cursor: SharedValue<number | null>;
  cursorStore: StoreApi<{ distanceM: number | null }>;
  moveCursor(distanceM: number): void;
  selectedSurface: Surface | null;
  toggleSurface(surface: Surface): void;
  showCue(cue: Cue): void;
  showWholeRoute(): void;
}

export function usePlanView(plan: RoutePlan | null): PlanView {
  const { colors } = useTheme();
  const mapRef = useRef<MapViewHandle>(null);
  const cursor = useSharedValue<number | null>(null);
  const cursorPosition = useSharedValue<Coordinate | null>(null);
  const [cursorStore] = useState(() => createStore(() => ({ distanceM: null as number | null })));
  const [selectedSurface, setSelectedSurface] = useState<Surface | null>(null);
  const track = useMemo(() => plan && buildRouteTrack(plan), [plan]);
  const polyline = plan?.polyline ?? '';
  const coordinates = useMemo(() => decodePolyline(polyline), [polyline]);

  useEffect(() => {
    cursor.set(null);
    cursorPosition.set(null);
    cursorStore.setState({ distanceM: null });
    setSelectedSurface(null);
  }, [polyline, cursor, cursorPosition, cursorStore]);

  const lines = useMemo(() => {
    if (!plan || !track) return [];
    const stretches = selectedSurface
      ? extractSurfaceLines(track, plan.surfaceSections, selectedSurface)
      : [];
    const highlights = stretches.map((stretch, index) => ({
      id: `surface${index}`,
      coordinates: stretch,
      color: colors.map.highlight,
      width: 5,
    }));
    return [...buildRouteLines(colors, coordinates), ...highlights];
  }, [plan, track, coordinates, selectedSurface, colors]);

  const movingMarkers = useMemo(() => {
    const { highlight } = colors.map;
    const view = renderMapDot(colors, highlight, 20);
    return [{ id: `cursor${highlight}`, position: cursorPosition, view }];
  }, [colors, cursorPosition]);

  function moveCursor(distanceM: number): void {
    cursor.set(distanceM);
    cursorPosition.set(track && getCoordinateAt(track, distanceM));
    cursorStore.setState({ distanceM });
  }

  function showWholeRoute(): void {
    if (coordinates.length > 0) mapRef.current?.fitBounds(computeBounds(coordinates));
  }

  function showCue({ distM }: Cue): void {
    if (!track) return;
    moveCursor(distM);
    mapRef.current?.fitBounds(
      computeBoundsAround(getCoordinateAt(track, distM), CUE_VIEW_RADIUS_M),
    );
  }

  function toggleSurface(surface: Surface): void {
    setSelectedSurface(surface === selectedSurface ? null : surface);
    showWholeRoute();
  }

  return {
    mapRef,
    coordinates,
    lines,
    movingMarkers,
    cursor,
    cursorStore,
    moveCursor,
    selectedSurface,
    toggleSurface,
    showCue,
    showWholeRoute,
  };
}
