import { z } from 'zod';

import type { FirebaseOptions } from '../services/firebaseConnection';

const requiredText = z.string().min(1);
const optionalText = z
  .string()
  .optional()
  .transform((value) => value || undefined);
const optionalUrl = optionalText.pipe(z.url({ protocol: /^https$/ }).optional());

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredText,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredText,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredText,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: optionalText,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: optionalText,
  EXPO_PUBLIC_APPLE_SERVICES_ID: optionalText,
  EXPO_PUBLIC_TERMS_URL: optionalUrl,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: optionalUrl,
});

export type Environment = z.output<typeof environmentSchema>;

/** Expo inlines a variable only where its full name follows `process.env.`. */
export function readEnvironment(): Environment {
  const result = environmentSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    EXPO_PUBLIC_APPLE_SERVICES_ID: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  });
  if (!result.success)
    throw new Error(`Invalid build environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function getFirebaseOptions(environment: Environment): FirebaseOptions {
  return {
    apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: environment.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
