import type { AccountErrorCode } from '@tornante/core/account/errorCodes';

export const account = {
  athlete: { ride: 'Cyclist', run: 'Runner', walk: 'Walker' },
  signOut: 'Sign out',
  loading: 'Loading Tornante',
  profileError: 'We couldn’t load your profile',
  legal: {
    title: { terms: 'Terms of use', privacyPolicy: 'Privacy policy' },
    shortTitle: { terms: 'Terms', privacyPolicy: 'Privacy' },
  },
  signIn: {
    tagline: 'Know your form. Own the climb.',
    email: 'E-mail',
    password: 'Password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    passwordMissing: 'Enter your password.',
    passwordRule: 'At least {{minLength}} characters.',
    submit: { signIn: 'Sign in', signUp: 'Create account', reset: 'Send reset link' },
    leaveMode: {
      signIn: 'New here? Create an account',
      signUp: 'I already have an account',
      reset: 'Back to sign in',
    },
    forgotPassword: 'Forgot password?',
    deleted: {
      title: 'Your data is being erased',
      message: 'Sign in again whenever you want a fresh start.',
    },
    resetHint: 'We’ll send you a link to choose a new password.',
    resetSent: 'If that address has an account, a reset link is on its way.',
    provider: { apple: 'Continue with Apple', google: 'Continue with Google' },
  },
  onboarding: {
    progress: 'Step {{step}} of {{stepCount}}',
    sport: {
      title: 'Welcome. What do you do most?',
      description: 'You can import rides, runs and walks whichever you choose.',
      ride: 'You’ll see power, climbs and training load.',
      run: 'You’ll see pace, splits and training load.',
      walk: 'You’ll see distance, pace and elevation.',
    },
    numbers: {
      title: 'Your numbers',
      description: 'They set your zones and training load. Only your weight is needed now.',
    },
    sources: {
      title: 'Bring your history',
      description_ride:
        'Link a service and your past rides arrive by themselves. You can also import files at any time.',
      description_run:
        'Link a service and your past runs arrive by themselves. You can also import files at any time.',
      benefits: {
        score_ride: 'A score for every ride',
        score_run: 'A score for every run',
        fitness: 'Your fitness curve from day one',
        medals: 'A medal for every personal best',
      },
      skip: 'Skip',
      finish: 'Go to Home',
    },
  },
  fields: {
    displayName: 'Your name',
    displayNameHint: 'Friends and group members see it.',
    displayNameMissing: 'Enter your name.',
    sport: 'Main sport',
    units: 'Units',
    unitOptions: { metric: 'Kilometres', imperial: 'Miles' },
    label: {
      weightKg: 'Weight',
      ftpW: 'FTP',
      maxHr: 'Maximum heart rate',
      thresholdPaceSecPerKm: 'Threshold pace',
    },
    optional: 'Optional',
    hint: {
      weightKg: 'Nobody else sees it.',
      ftpW: 'The power you can hold for about an hour.',
      maxHr: 'Sets your heart-rate zones and estimates training load.',
      thresholdPaceSecPerKm: 'The running pace you can hold for about an hour.',
    },
    format: {
      weightKg: 'Enter your weight in {{unit}} as a number.',
      ftpW: 'Enter watts as a number, like 250.',
      maxHr: 'Enter beats per minute as a number, like 185.',
      thresholdPaceSecPerKm: 'Enter minutes and seconds, like 4:30.',
    },
    range: '{{label}} must be between {{min}} and {{max}} {{unit}}.',
  },
} as const;

export const accountErrors = {
  wrongCredentials: 'That e-mail and password don’t match.',
  invalidEmail: 'That doesn’t look like an e-mail address.',
  emailInUse: 'There’s already an account with that e-mail. Sign in instead.',
  weakPassword: 'Choose a stronger password.',
  accountDisabled: 'This account has been disabled.',
  socialSignInFailed: 'That sign-in didn’t go through. Try again.',
  eraseRunning: 'We’re still erasing your old data. Try again in a few minutes.',
} as const satisfies Record<AccountErrorCode, string>;
