import type { CommonErrorCode } from '@tornante/core/api/errorCodes';

export const common = {
  appName: 'Tornante',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  keepEditing: 'Keep editing',
  retry: 'Try again',
  save: 'Save',
  seeAll: 'See all',
  you: 'You',
  sport: { ride: 'Ride', run: 'Run', walk: 'Walk' },
  tabs: {
    home: 'Home',
    activities: 'Activities',
    routes: 'Routes',
    social: 'Social',
    coach: 'Coach',
  },
  drawer: {
    label: 'Menu',
    open: 'Open menu',
    powerBests: 'Power bests',
    medals: 'Medals',
    friends: 'Friends',
    territories: 'Territories',
    premium: 'Premium',
    settings: 'Settings',
  },
} as const;

export const commonErrors = {
  offline: 'You’re offline. Connect and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  unauthenticated: 'Please sign in again.',
  profileMissing: 'Finish setting up your profile first.',
  invalidRequest: 'Something you entered isn’t valid. Check it and try again.',
  notFound: 'That isn’t here any more.',
  forbidden: 'You don’t have access to that.',
  rateLimited: 'Too many tries. Wait a while and try again.',
  premiumRequired: 'That’s part of Tornante Premium.',
  serviceUnavailable: 'We couldn’t reach Tornante. Try again in a moment.',
  internal: 'Something went wrong on our side. Try again.',
} as const satisfies Record<CommonErrorCode, string>;
