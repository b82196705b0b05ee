import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import english from '@/locales/native/en.json';
import spanish from '@/locales/native/es.json';
import { dependencies } from '@/package.json';

const NO_FIREBASE = { GOOGLE_SERVICES_JSON: '', GOOGLE_SERVICES_PLIST: '' };

async function runJsonCommand(command, settings) {
  const { stdout } = await promisify(execFile)('npx', [...command.split(' '), '--json'], {
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...settings,
    },
  });
  return JSON.parse(stdout);
}

/** Gradle merges these into the app's manifest. Maven artifacts, such as Notifee's core, add more. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

async function listLinkedFirebaseModules(settings) {
  const command = 'expo-modules-autolinking react-native-config --platform ios';
  const linked = await runJsonCommand(command, settings);
  return Object.keys(linked.dependencies).filter((name) => name.includes('firebase'));
}

let infoPlist;
let declaredPermissions;
let blockedPermissions;

beforeAll(async () => {
  const config = await runJsonCommand('expo config --type introspect', NO_FIREBASE);
  const { android, ios } = config._internal.modResults;
  const entries = android.manifest.manifest['uses-permission'].map((element) => element.$);
  infoPlist = ios.infoPlist;
  declaredPermissions = entries.map((entry) => entry['android:name']);
  blockedPermissions = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
});

test('Android requests only the permissions that the app uses', () => {
  const requested = [...new Set([...declaredPermissions, ...listLibraryPermissions()])]
    .filter((permission) => !blockedPermissions.includes(permission))
    .map((permission) => permission.replace('android.permission.', ''));

  expect(requested.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test.each(['SCHEDULE_EXACT_ALARM', 'ACCESS_NOTIFICATION_POLICY'])(
  "Notifee's %s is blocked",
  (name) => {
    expect(blockedPermissions).toContain(`android.permission.${name}`);
  },
);

test('iOS has our own text for each permission that it can request', () => {
  // expo-dev-launcher's build phase removes this key from a release.
  const descriptions = Object.entries(infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  expect(Object.fromEntries(descriptions)).toEqual(english.ios);
});

test('iOS can save a shared picture to the photo library', () => {
  expect(infoPlist.NSPhotoLibraryAddUsageDescription).toMatch(/^Tarima /);
});

test('each iOS permission text has a Spanish translation', () => {
  expect(Object.keys(spanish.ios)).toEqual(Object.keys(english.ios));
});

test('iOS runs in the background only for audio and the notification fetch', () => {
  expect(infoPlist.UIBackgroundModes.sort()).toEqual(['audio', 'fetch', 'processing']);
});

test('Firebase is not linked without its Google services files', async () => {
  expect(await listLinkedFirebaseModules(NO_FIREBASE)).toEqual([]);
});

test('Firebase is linked with its Google services files', async () => {
  const settings = {
    GOOGLE_SERVICES_JSON: './google-services.json',
    GOOGLE_SERVICES_PLIST: './GoogleService-Info.plist',
  };

  const expected = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
  expect(await listLinkedFirebaseModules(settings)).toEqual(expected);
});
