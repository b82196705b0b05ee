import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

// The background fetch needs the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain outlives the app. A marker in AsyncStorage tells a fresh install apart.
const getMarkerKey = (key: string): string => `${key}.kept`;

/** Storage for secrets: the keychain on iOS, the keystore on Android. */
export const vault: StateStorage = {
  async getItem(key) {
    if (!(await AsyncStorage.getItem(getMarkerKey(key)))) return null;
    // Android's keystore can fail to decrypt. A rejection would leave the store unhydrated, and
    // the splash screen up at every launch.
    return SecureStore.getItemAsync(key, OPTIONS).catch(() => null);
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), 'yes');
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
