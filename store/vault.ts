import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

// The background fetch needs the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain outlives the app. A mark in ordinary storage tells a fresh install apart.
const markOf = (key: string): string => `${key}.kept`;

/** Storage for secrets: the keychain on iOS, the keystore on Android. */
export const vault: StateStorage = {
  async getItem(key) {
    return (await AsyncStorage.getItem(markOf(key))) && SecureStore.getItemAsync(key, OPTIONS);
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(markOf(key), 'yes');
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
