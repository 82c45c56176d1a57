import type { ValhallaEdge, ValhallaLeg } from '../engine/valhallaResponses';

/** The stretch between two waypoints, with its distances from the start of the whole route. */
export interface MeasuredLeg extends Pick<ValhallaLeg, 'maneuvers' | 'elevation'> {
  edges: ValhallaEdge[];
  /** One for each point of the leg's shape. */
  pointDistancesM: number[];
  startM: number;
  endM: number;
}
