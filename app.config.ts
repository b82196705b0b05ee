import type { ExpoConfig } from 'expo/config';
import english from './locales/native/en.json';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'app.tarima';

// Firebase's plugins abort a build that lacks the Google services files.
const crashlytics = Boolean(process.env.GOOGLE_SERVICES_JSON && process.env.GOOGLE_SERVICES_PLIST);
const BLACK = '#000000';

const config: ExpoConfig = {
  name: 'Tarima',
  slug: 'tarima',
  description: 'Find your stage.',
  version,
  scheme: 'tarima',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  locales: { en: './locales/native/en.json', es: './locales/native/es.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: BLACK,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/brand/favicon.png' },
  experiments: { typedRoutes: true, baseUrl: process.env.WEB_BASE_PATH },
  extra: { crashlytics, androidMap: Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY) },
  plugins: [
    'expo-router',
    'expo-web-browser',
    'expo-background-task',
    'expo-video',
    '@react-native-community/datetimepicker',
    ['expo-asset', { assets: ['./assets/brand/notification_icon.png'] }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-audio', { microphonePermission: english.ios.NSMicrophoneUsageDescription }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
    [
      'expo-build-properties',
      {
        ios: { useFrameworks: 'dynamic' },
        // Notifee's core library is in no public Maven repository. The path is relative to android/app.
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: english.ios.NSCameraUsageDescription,
        microphonePermission: english.ios.NSMicrophoneUsageDescription,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#fffdf9',
        dark: { image: './assets/brand/splash.png', backgroundColor: BLACK },
      },
    ],
    ...(crashlytics ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ],
};

export default config;
