/** The parts of Valhalla's responses that the planner reads. Lengths are in kilometers. */

export interface ValhallaManeuver {
  type: number;
  instruction: string;
  begin_shape_index: number;
  /** Degrees clockwise from north. */
  bearing_before?: number;
  bearing_after?: number;
  street_names?: string[];
  roundabout_exit_count?: number;
}

export interface ValhallaLeg {
  shape: string;
  summary: { length: number };
  maneuvers: ValhallaManeuver[];
  /** Meters, at every `ELEVATION_INTERVAL_M` and at the end. */
  elevation: number[];
}

export interface ValhallaEdge {
  length: number;
  use: string;
  unpaved?: boolean;
  way_id: number;
}

export const VALHALLA_ERROR = { disconnectedRegions: 170, noRoadNearby: 171, noPath: 442 };

/** The package does not export its error class. */
export function hasValhallaCode(error: unknown, ...codes: number[]): boolean {
  const { name, code } = error as { name?: string; code?: number };
  return name === 'ValhallaError' && code !== undefined && codes.includes(code);
}
