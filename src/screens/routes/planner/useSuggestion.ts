import type { Coordinate } from '@tornante/core/geometry/coordinate';
import type { RouteRequest } from '@tornante/core/routes/route';
import type { DraftAction } from '@tornante/core/routes/routeDraft';
import { useState } from 'react';

export type SuggestionSource = 'roundTrip' | 'activity';

interface Suggestion {
  /** The source whose sheet is open. */
  openSource: SuggestionSource | null;
  setOpenSource: (source: SuggestionSource | null) => void;
  /** Closes the sheet and replaces the draft's waypoints. */
  applyWaypoints: (waypoints: Coordinate[]) => void;
  /** True while the draft's waypoints are those of the last suggestion. */
  isUnedited: boolean;
}

export function useSuggestion(
  request: RouteRequest,
  dispatch: (action: DraftAction) => void,
): Suggestion {
  const [openSource, setOpenSource] = useState<SuggestionSource | null>(null);
  const [suggestedWaypoints, setSuggestedWaypoints] = useState<Coordinate[] | null>(null);
  return {
    openSource,
    setOpenSource,
    applyWaypoints(waypoints) {
      setOpenSource(null);
      setSuggestedWaypoints(waypoints);
      dispatch({ type: 'setWaypoints', waypoints });
    },
    isUnedited: request.waypoints === suggestedWaypoints,
  };
}
