import { TURN_DIRECTIONS } from '@tornante/core/routes/export/turnDirection';
import type { Cue, Maneuver } from '@tornante/core/routes/route';

import type { ValhallaManeuver } from '../engine/valhallaResponses';
import type { MeasuredLeg } from './measuredLeg';
import { describeWaypointTurn } from './waypointTurn';

/**
 * Valhalla's maneuver types (`DirectionsLeg.Maneuver.Type`). The others need no cue: a street that
 * changes its name, the exit that a roundabout's cue has already announced, and indoor steps.
 */
const VALHALLA_TYPES: Record<Maneuver, number[]> = {
  start: [1, 2, 3],
  finish: [4, 5, 6],
  straight: [8, 17, 22, 25, 29, 40],
  slightRight: [9, 18, 20, 23, 37],
  right: [10],
  sharpRight: [11],
  uTurn: [12, 13],
  sharpLeft: [14],
  left: [15],
  slightLeft: [16, 19, 21, 24, 38],
  roundabout: [26],
  ferry: [28],
};

const MANEUVER_BY_TYPE = new Map(
  Object.entries(VALHALLA_TYPES).flatMap(([maneuver, types]) =>
    types.map((type) => [type, maneuver as Maneuver] as const),
  ),
);

const MANEUVER_LABELS: Record<Maneuver, string> = {
  start: 'Start',
  finish: 'Finish',
  straight: 'Straight on',
  slightRight: 'Bear right',
  right: 'Right',
  sharpRight: 'Sharp right',
  uTurn: 'U-turn',
  sharpLeft: 'Sharp left',
  left: 'Left',
  slightLeft: 'Bear left',
  roundabout: 'Roundabout',
  ferry: 'Ferry',
};

/** A street name is enough only where the head unit draws an arrow beside it. */
function buildLabel(maneuver: Maneuver, source: ValhallaManeuver): string {
  if (source.roundabout_exit_count) return `Exit ${source.roundabout_exit_count}`;
  const streetName = TURN_DIRECTIONS[maneuver] === 'generic' ? undefined : source.street_names?.[0];
  return streetName ?? MANEUVER_LABELS[maneuver];
}

/** Valhalla tells runners to "walk", and calls the trails that the tile build retags "walkways". */
function buildText(maneuver: Maneuver, { instruction }: ValhallaManeuver): string {
  if (maneuver === 'finish') return 'Arrive at the finish';
  return instruction
    .replace(/^(Bike|Walk) /, 'Head ')
    .replace('the walkway', 'the path')
    .replace(/\.$/, '');
}

function buildCue(source: ValhallaManeuver, leg: MeasuredLeg): Cue[] {
  const maneuver = MANEUVER_BY_TYPE.get(source.type);
  if (!maneuver) return [];
  const distM = Math.round(leg.pointDistancesM[source.begin_shape_index]);
  return [
    { distM, maneuver, text: buildText(maneuver, source), label: buildLabel(maneuver, source) },
  ];
}

/** Each leg has a start and an arrival of its own. Between two legs they become one turn or none. */
export function buildCues(legs: MeasuredLeg[]): Cue[] {
  return legs.flatMap((leg, index) => {
    const [departure, ...following] = leg.maneuvers;
    const opening = index === 0 ? [departure] : describeWaypointTurn(legs[index - 1], leg);
    const rest = index === legs.length - 1 ? following : following.slice(0, -1);
    return [...opening, ...rest].flatMap((source) => buildCue(source, leg));
  });
}
