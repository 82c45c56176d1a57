export type RacesErrorCode =
  | 'activityHasNoTrack'
  | 'activityUnranked'
  | 'segmentTooShort'
  | 'segmentTooLong'
  | 'segmentInPrivacyZone'
  | 'segmentNotTimeable'
  | 'gauntletEndsInPast'
  | 'gauntletLimitReached'
  | 'gauntletClosed'
  | 'trackFullyHidden';
