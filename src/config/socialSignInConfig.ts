import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { SocialSignInConfig } from '../adapters/authSessionSignIn';
import type { Environment } from './environment';

/** A provider without its client ID is left out, and so is its button. */
export function getSocialSignInConfig(environment: Environment): SocialSignInConfig {
  const { ios, android } = Constants.expoConfig ?? {};
  const [clientId, applicationId] =
    Platform.OS === 'ios'
      ? [environment.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID, ios?.bundleIdentifier]
      : [environment.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID, android?.package];
  const servicesId = environment.EXPO_PUBLIC_APPLE_SERVICES_ID;
  const relayUrl = `https://us-central1-${environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID}.cloudfunctions.net/relayAppleSignIn`;
  return {
    // Google refuses `scheme://host`, so the redirect has one slash.
    google: clientId ? { clientId, redirectUri: `${applicationId}:/oauthredirect` } : undefined,
    apple: servicesId ? { servicesId, relayUrl } : undefined,
  };
}
