import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import type { Adapters } from './src/adapters/adapters';
import { createAuthSessionSignIn } from './src/adapters/authSessionSignIn';
import { unavailableBilling } from './src/adapters/billing';
import { deviceAdapters } from './src/adapters/deviceAdapters';
import { createBrowserLegalPages } from './src/adapters/legalPages';
import { App } from './src/App';
import { getFirebaseOptions, readEnvironment } from './src/config/environment';
import { getSocialSignInConfig } from './src/config/socialSignInConfig';
import { callableCrashReporter } from './src/services/crashReportService';
import { createFirebaseConnection } from './src/services/firebaseConnection';
import { syncNativeAppearance } from './src/stores/nativeAppearance';
import { reportUncaughtErrors } from './src/stores/uncaughtErrors';

const environment = readEnvironment();
const connection = createFirebaseConnection(getFirebaseOptions(environment));
const adapters: Adapters = {
  ...deviceAdapters,
  billing: unavailableBilling,
  crashReporter: callableCrashReporter,
  legalPages: createBrowserLegalPages({
    terms: environment.EXPO_PUBLIC_TERMS_URL,
    privacyPolicy: environment.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  }),
  socialSignIn: createAuthSessionSignIn(getSocialSignInConfig(environment)),
};

reportUncaughtErrors();
syncNativeAppearance();
registerRootComponent(() => createElement(App, { connection, adapters }));
