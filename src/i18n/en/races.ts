import type { RacesErrorCode } from '@tornante/core/races/errorCodes';

export const races = {} as const;

export const racesErrors = {
  activityHasNoTrack: 'That activity has no GPS track.',
  activityUnranked: 'Virtual, e-bike and implausibly fast activities can’t be raced.',
  activityPrivate: 'That activity is private. Pick one that others can see.',
  segmentTooShort: 'That stretch is too short to time fairly.',
  segmentTooLong: 'That stretch is too long for a Gauntlet.',
  segmentInPrivacyZone:
    'That stretch runs too close to where your activity starts or ends. Pick one further away.',
  segmentNotTimeable: 'The GPS track is too patchy on that stretch to time it.',
  gauntletEndsInPast: 'Pick an end that is still to come.',
  gauntletLimitReached: 'A group can have {{maxCount}} open or upcoming Gauntlets at a time.',
  gauntletClosed: 'This Gauntlet has already closed.',
  trackFullyHidden: 'This activity never leaves the hidden area around its start and finish.',
} as const satisfies Record<RacesErrorCode, string>;
