import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { getConfig } from 'expo/config';

// CocoaPods and Gradle read this file without Expo's command line, which is what loads `.env`.
const ENV_FILE = join(__dirname, '.env');
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

const { extra } = getConfig(__dirname, { skipPlugins: true }).exp;
const UNLINKED = { platforms: { ios: null, android: null } };

// Once linked, Crashlytics adds an Xcode build phase that fails without GoogleService-Info.plist.
export default {
  dependencies: extra?.crashlytics
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
