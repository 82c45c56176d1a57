export type RacesErrorCode =
  | 'activityHasNoTrack'
  | 'activityUnranked'
  | 'activityPrivate'
  | 'segmentTooShort'
  | 'segmentTooLong'
  | 'segmentInPrivacyZone'
  | 'segmentNotTimeable'
  | 'gauntletEndsInPast'
  | 'gauntletLimitReached'
  | 'gauntletClosed'
  | 'trackFullyHidden';
