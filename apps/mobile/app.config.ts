import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID || 'app.rowrose';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
const API_URL = process.env.EXPO_PUBLIC_API_URL || undefined;
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY || undefined;
const BACKGROUND_COLOR = '#FAFFF0';
const PRIMARY_COLOR = '#1F5D01';

if (process.env.NODE_ENV === 'production' && !API_URL?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL in a release build; received ${API_URL}`);
}

if (!/^[1-9]\d*$/.test(BUILD_NUMBER)) {
  throw new Error(`BUILD_NUMBER must be a positive integer; received ${BUILD_NUMBER}`);
}

/** Fails when the Android project is generated, because a map without an API key crashes the app. */
function withGoogleMapsKeyCheck(expoConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(expoConfig, (manifestConfig) => {
    if (!GOOGLE_MAPS_API_KEY && !manifestConfig.modRequest.introspect) {
      throw new Error('GOOGLE_MAPS_API_KEY is required for an Android build; see .env.example');
    }
    return manifestConfig;
  });
}

/** Under a right-to-left locale, Android would mirror the views but not the charts' coordinates. */
function withLeftToRightLayout(expoConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(expoConfig, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}

const appConfig: ExpoConfig = {
  name: 'RowRose',
  slug: 'rowrose',
  scheme: 'rowrose',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/brand/app-icon.png',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: PRIMARY_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    // Required by the share sheet's Save Image action.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: 'RowRose saves a report to your photos when you ask it to.',
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: { foregroundImage: './assets/brand/adaptive-icon.png', backgroundColor: BACKGROUND_COLOR },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // A backup would restore the database and its outbox without the session token.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/brand/logo.png', imageWidth: 128, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'RowRose uses your location to place a vineyard unit on the map.',
        locationFullAccuracyPermission: 'RowRose needs your precise location to pin the right block.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'RowRose uses the camera to add photos of your vines to a scouting.',
        photosPermission: 'RowRose adds the photos that you choose to a scouting.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/brand/notification-icon.png', color: PRIMARY_COLOR, defaultChannel: 'alerts' },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    // The plugin only uploads source maps and debug symbols, and fails the build without a token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native'] : []),
  ],
  extra: {
    apiUrl: API_URL,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN || undefined,
    eas: { projectId: process.env.EAS_PROJECT_ID || undefined },
  },
};

export default withLeftToRightLayout(withGoogleMapsKeyCheck(appConfig));
