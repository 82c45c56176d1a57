export type CoachErrorCode =
  | 'coachUnavailable'
  | 'coachFailed'
  | 'coachStillAnswering'
  | 'coachQuotaReached'
  | 'coachDailyCapReached';
