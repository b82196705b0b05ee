import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';
import english from './locales/native/en.json';
import { version } from './package.json';

const APP_ID = process.env.APP_ID || 'app.tarima';
/** Both stores refuse an upload whose number is not above the previous one's. */
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';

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
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    googleServicesFile: crashlytics ? process.env.GOOGLE_SERVICES_PLIST : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Without it, iOS terminates the app on "Save Image" in the share sheet.
      NSPhotoLibraryAddUsageDescription: english.ios.NSPhotoLibraryAddUsageDescription,
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: crashlytics ? process.env.GOOGLE_SERVICES_JSON : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: BLACK,
    },
    blockedPermissions: [
      // From Expo's template, for React Native's debug overlay.
      'android.permission.SYSTEM_ALERT_WINDOW',
      // From expo-audio and expo-image-picker. The system's camera app records a video's sound.
      'android.permission.RECORD_AUDIO',
      // From Notifee, for scheduled notifications and for overriding Do Not Disturb.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
    ],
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
        // Only Firebase needs frameworks.
        ios: crashlytics ? { useFrameworks: 'dynamic' } : {},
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
        // Android 12 and later crop the image to a circle of 192 dp.
        imageWidth: 144,
        backgroundColor: '#fffdf9',
        dark: { image: './assets/brand/splash.png', backgroundColor: BLACK },
      },
    ],
    ...(crashlytics ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ],
};

function assignAccentColor(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (mod) => ({
    ...mod,
    modResults: AndroidConfig.Colors.assignColorValue(mod.modResults, { name: 'accent', value }),
  });
}

/** Android draws its date and time pickers and its selection handles in `colorAccent`, teal by default. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (baseConfig, colors) => {
  const lightConfig = withAndroidColors(baseConfig, assignAccentColor(colors.light));
  const darkConfig = withAndroidColorsNight(lightConfig, assignAccentColor(colors.dark));
  return withAndroidStyles(darkConfig, (mod) => ({
    ...mod,
    modResults: AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/accent',
    }),
  }));
};

export default withAccentColor(config, { light: '#785900', dark: '#a8c7fa' });
