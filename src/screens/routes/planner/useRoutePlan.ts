import type { Coordinate } from '@tornante/core/geometry/coordinate';
import type { RoutePlan, RouteRequest } from '@tornante/core/routes/route';
import { isRoutable } from '@tornante/core/routes/routeDraft';
import { useEffect, useState } from 'react';

import { reportIfUnexpected } from '../../../stores/crashReporting';
import { useIsOffline } from '../../../stores/networkStore';
import { planRoute } from '../../../stores/plannerStore';

export type PlanState =
  | { status: 'idle'; plan: null }
  /** `plan` is the previous one, which stays on the map meanwhile. */
  | { status: 'planning'; plan: RoutePlan | null }
  | { status: 'ready'; plan: RoutePlan }
  | { status: 'error'; plan: null; error: unknown };

interface PlanControls {
  retry: () => void;
  /** Where the shown plan passes through `waypoint`; `waypoint` itself if it is new since then. */
  snapWaypoint: (waypoint: Coordinate) => Coordinate;
}

interface PlanResult {
  request: RouteRequest;
  state: PlanState;
}

/** The plan of the latest `request`. `initialPlan`, if any, belongs to the first one. */
export function useRoutePlan(
  request: RouteRequest,
  initialPlan: RoutePlan | null,
): PlanState & PlanControls {
  const [result, setResult] = useState<PlanResult | null>(
    initialPlan && { request, state: { status: 'ready', plan: initialPlan } },
  );
  const isOffline = useIsOffline();
  const isAnswered = result?.request === request;

  useEffect(() => {
    if (isAnswered) return undefined;
    if (!isRoutable(request)) {
      setResult(null);
      return undefined;
    }
    // The cleanup drops the response to a request that has been replaced.
    let isCurrent = true;
    planRoute(request).then(
      (plan) => isCurrent && setResult({ request, state: { status: 'ready', plan } }),
      (error: unknown) => {
        reportIfUnexpected(error);
        if (isCurrent) setResult({ request, state: { status: 'error', plan: null, error } });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [request, isAnswered]);

  useEffect(() => {
    if (!isOffline) setResult(discardFailure);
  }, [isOffline]);

  const controls: PlanControls = {
    retry: () => setResult(discardFailure),
    snapWaypoint: (waypoint) =>
      result?.state.plan?.snappedWaypoints[result.request.waypoints.indexOf(waypoint)] ?? waypoint,
  };
  if (!isRoutable(request)) return { status: 'idle', plan: null, ...controls };
  if (isAnswered) return { ...result.state, ...controls };
  return { status: 'planning', plan: result?.state.plan ?? null, ...controls };
}

/** Without a result, the request is sent again. */
function discardFailure(result: PlanResult | null): PlanResult | null {
  return result?.state.status === 'error' ? null : result;
}
