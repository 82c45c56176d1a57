import type { Coordinate } from '../geometry/coordinate';
import type { Sport } from '../users/user';
import { MAX_WAYPOINT_COUNT, MIN_WAYPOINT_COUNT, type RouteRequest, type Surface } from './route';

/** A route being planned. `request` may have fewer waypoints than routing needs. */
export interface RouteDraft {
  request: RouteRequest;
  /** The earlier requests, oldest first. */
  undoStack: RouteRequest[];
}

export type DraftEdit =
  | { type: 'insert'; index: number; coordinate: Coordinate }
  | { type: 'move'; index: number; coordinate: Coordinate }
  | { type: 'remove'; index: number }
  | { type: 'reverse' }
  | { type: 'closeLoop' }
  | { type: 'clear' }
  | { type: 'setWaypoints'; waypoints: Coordinate[] }
  | { type: 'setSurface'; surface: Surface }
  | { type: 'setSport'; sport: Sport };

export type DraftAction = DraftEdit | { type: 'undo' };

export function isRoutable({ waypoints }: RouteRequest): boolean {
  return waypoints.length >= MIN_WAYPOINT_COUNT;
}

export function canAddWaypoint({ waypoints }: RouteRequest): boolean {
  return waypoints.length < MAX_WAYPOINT_COUNT;
}

export function isLoop(request: RouteRequest): boolean {
  const [first, last] = [request.waypoints[0], request.waypoints[request.waypoints.length - 1]];
  return isRoutable(request) && first.lat === last.lat && first.lng === last.lng;
}

/** The two ends of a loop show as one marker, and so move together. */
function moveWaypoint(request: RouteRequest, index: number, coordinate: Coordinate): Coordinate[] {
  const endIndexes = [0, request.waypoints.length - 1];
  const movedIndexes = isLoop(request) && endIndexes.includes(index) ? endIndexes : [index];
  return request.waypoints.map((point, pointIndex) =>
    movedIndexes.includes(pointIndex) ? coordinate : point,
  );
}

function getChanges(request: RouteRequest, edit: DraftEdit): Partial<RouteRequest> {
  const { waypoints } = request;
  switch (edit.type) {
    case 'insert':
      return {
        waypoints: [
          ...waypoints.slice(0, edit.index),
          edit.coordinate,
          ...waypoints.slice(edit.index),
        ],
      };
    case 'move':
      return { waypoints: moveWaypoint(request, edit.index, edit.coordinate) };
    case 'remove':
      return { waypoints: waypoints.filter((_, index) => index !== edit.index) };
    case 'reverse':
      return { waypoints: [...waypoints].reverse() };
    case 'closeLoop':
      return { waypoints: [...waypoints, waypoints[0]] };
    case 'clear':
      return { waypoints: [] };
    case 'setWaypoints':
      return { waypoints: edit.waypoints };
    case 'setSurface':
      return { surface: edit.surface };
    case 'setSport':
      return { sport: edit.sport };
  }
}

/** An edit that changes nothing, or passes the waypoint limit, returns `draft` itself. */
export function reduceDraft(draft: RouteDraft, action: DraftAction): RouteDraft {
  const { request, undoStack } = draft;
  if (action.type === 'undo') {
    if (undoStack.length === 0) return draft;
    return { request: undoStack[undoStack.length - 1], undoStack: undoStack.slice(0, -1) };
  }
  const editedRequest = { ...request, ...getChanges(request, action) };
  const isUnchanged = JSON.stringify(editedRequest) === JSON.stringify(request);
  if (isUnchanged || editedRequest.waypoints.length > MAX_WAYPOINT_COUNT) return draft;
  return { request: editedRequest, undoStack: [...undoStack, request] };
}
