export type AccountErrorCode =
  | 'wrongCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'accountDisabled'
  | 'socialSignInFailed'
  | 'eraseRunning';
