import type { ValhallaManeuver } from '../engine/valhallaResponses';
import type { MeasuredLeg } from './measuredLeg';

const U_TURN = { minAngleDeg: 165, type: 13, instruction: 'Turn around' };

/** Descending by angle. `left` and `right` are Valhalla's maneuver types. */
const TURN_CLASSES = [
  { minAngleDeg: 135, left: 14, right: 11, verb: 'Make a sharp' },
  { minAngleDeg: 45, left: 15, right: 10, verb: 'Turn' },
  { minAngleDeg: 15, left: 16, right: 9, verb: 'Bear' },
];

/** The turn that joins two legs, which the engine does not describe: none if the way goes on. */
export function describeWaypointTurn(
  inbound: MeasuredLeg,
  outbound: MeasuredLeg,
): ValhallaManeuver[] {
  const [departure] = outbound.maneuvers;
  const bearingBeforeDeg = inbound.maneuvers.at(-1)?.bearing_before ?? 0;
  const clockwiseDeg = ((departure.bearing_after ?? 0) - bearingBeforeDeg + 360) % 360;
  const angleDeg = Math.min(clockwiseDeg, 360 - clockwiseDeg);
  if (angleDeg >= U_TURN.minAngleDeg) {
    return [{ ...departure, type: U_TURN.type, instruction: U_TURN.instruction }];
  }

  const isBend = inbound.edges.at(-1)?.way_id === outbound.edges[0].way_id;
  const turnClass = TURN_CLASSES.find(({ minAngleDeg }) => angleDeg >= minAngleDeg);
  if (isBend || !turnClass) return [];
  const side = clockwiseDeg < 180 ? 'right' : 'left';
  const streetName = departure.street_names?.[0];
  const instruction = `${turnClass.verb} ${side}${streetName ? ` onto ${streetName}` : ''}`;
  return [{ ...departure, type: turnClass[side], instruction }];
}
