import type { AccountErrorCode } from '@tornante/core/account/errorCodes';

export const account = {} as const;

export const accountErrors = {
  wrongCredentials: 'That e-mail and password don’t match.',
  invalidEmail: 'That doesn’t look like an e-mail address.',
  emailInUse: 'There’s already an account with that e-mail. Sign in instead.',
  weakPassword: 'Choose a stronger password.',
  accountDisabled: 'This account has been disabled.',
  socialSignInFailed: 'That sign-in didn’t go through. Try again.',
  eraseRunning: 'We’re still erasing your old data. Try again in a few minutes.',
} as const satisfies Record<AccountErrorCode, string>;
