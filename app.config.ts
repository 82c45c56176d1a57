import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID || 'app.tornante';
const BRAND_COLOR = '#FF7A33';
const PAGE_COLORS = { light: '#FAFAFA', dark: '#050505' };

const config: ExpoConfig = {
  name: 'Tornante',
  slug: 'tornante',
  version,
  platforms: ['ios', 'android'],
  // The first is APP_SCHEME of core/src/appLinks.ts. Google sign-in returns to the second.
  scheme: ['tornante', APPLICATION_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // The offline cache holds tracks, which must not outlive a sign-out in a cloud backup.
    allowBackup: false,
    // Expo's template requests these. Files come from the system picker and stay in the cache.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: PAGE_COLORS.light,
        dark: { backgroundColor: PAGE_COLORS.dark },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tornante uses your location only in the route planner, to centre the map and to start a round trip.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
