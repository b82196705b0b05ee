import { languageSchema, type Language } from '@tarima/contract';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { ThemeName } from '@/constants/themes';
import { deviceStorage } from './device-storage';

export type ThemeChoice = ThemeName | 'system';

interface Preferences {
  theme: ThemeChoice;
  language: Language;
  haptics: boolean;
}

function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data ?? [],
  );
  return spoken[0] ?? 'en';
}

/** Choices that belong to the device, whoever is signed in. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: deviceLanguage(), haptics: true }), {
    name: 'tarima.preferences',
    storage: deviceStorage(),
  }),
);
