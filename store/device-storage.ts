import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistStorage } from 'zustand/middleware';
import { omitSignedUrl } from '@/utils/signed-urls';

export function deviceStorage<State>(): PersistStorage<State> | undefined {
  return createJSONStorage(() => AsyncStorage, { replacer: omitSignedUrl });
}
