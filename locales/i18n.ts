import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as es from './es';
import type { Translated } from './translated';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources: {
    en: { translation: { ...en } },
    es: { translation: { ...es } satisfies Translated<typeof en> },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});
