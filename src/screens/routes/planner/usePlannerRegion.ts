import { computeBounds, type Bounds } from '@tornante/core/geometry/coordinate';
import { decodePolyline } from '@tornante/core/geometry/polyline';
import type { Route } from '@tornante/core/routes/route';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { reportIfUnexpected } from '../../../stores/crashReporting';
import { loadOpeningRegion, locateUser, storeLastRegion } from '../../../stores/plannerStore';
import { computeBoundsAround } from '../plan/computeBoundsAround';

export const LOCATION_VIEW_RADIUS_M = 4000;

const WORLD_BOUNDS: Bounds = { south: -50, west: -80, north: 70, east: 80 };

interface PlannerRegion {
  /** Null until it is known where the map opens. */
  bounds: Bounds | null;
  rememberViewport: (viewport: Bounds) => void;
}

/** A saved route opens on itself. A new one opens on the user or, failing that, the last region. */
export function usePlannerRegion(savedRoute: Route | null, hasWaypoints: boolean): PlannerRegion {
  const [bounds, setBounds] = useState(
    () => savedRoute && computeBounds(decodePolyline(savedRoute.previewPolyline)),
  );
  const hasSettled = useRef(false);
  const isNewRoute = savedRoute === null;

  // A position that arrives late must not pull the map away from a route in progress.
  const showLocation = useEffectEvent((region: Bounds) => {
    if (!hasWaypoints) setBounds(region);
  });

  useEffect(() => {
    if (!isNewRoute) return;
    const showFallback = (region: Bounds): void => setBounds((current) => current ?? region);
    loadOpeningRegion().then(showFallback, (error: unknown) => {
      reportIfUnexpected(error);
      showFallback(WORLD_BOUNDS);
    });
    locateUser().then(
      (position) => position && showLocation(computeBoundsAround(position, LOCATION_VIEW_RADIUS_M)),
      reportIfUnexpected,
    );
  }, [isNewRoute]);

  function rememberViewport(viewport: Bounds): void {
    // The first viewport is the opening region plus a margin, which would grow with every visit.
    if (hasSettled.current) storeLastRegion(viewport);
    hasSettled.current = true;
  }

  return { bounds, rememberViewport };
}
