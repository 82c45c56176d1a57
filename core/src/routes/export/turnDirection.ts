import type { Maneuver } from '../route';

export type TurnDirection = 'generic' | 'left' | 'right' | 'straight';

/** The four prompts that every head unit draws correctly. Older ones misdraw the finer types. */
export const TURN_DIRECTIONS: Record<Maneuver, TurnDirection> = {
  start: 'generic',
  straight: 'straight',
  slightLeft: 'left',
  left: 'left',
  sharpLeft: 'left',
  slightRight: 'right',
  right: 'right',
  sharpRight: 'right',
  uTurn: 'generic',
  roundabout: 'generic',
  ferry: 'generic',
  finish: 'generic',
};
