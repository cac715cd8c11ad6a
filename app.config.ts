import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.WAYPOST_APP_ID ?? 'app.waypost.field';
const BUILD_NUMBER = 1;
const BLUE = '#0A5CE0';

const config: ExpoConfig = {
  name: 'Waypost',
  slug: 'waypost',
  scheme: 'waypost',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // A backup would hold part of the queue, and restore it without its photos.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BLUE,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BLUE }],
    [
      'expo-camera',
      {
        cameraPermission:
          'Waypost uses the camera to scan codes and to take the photos you add to a form.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Waypost records where a form was filled in, only while that form is open.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: BLUE }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es', 'fr'] }],
    'expo-background-task',
    '@react-native-community/datetimepicker',
    // Its source map upload fails a build that has no credentials.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
