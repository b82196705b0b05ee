import './plural-rules';
import type { Language } from '@tarima/contract';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type * as en from './en';
import type { Translated } from './translated';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const NAMESPACE = 'translation';

const STRING_IMPORTS: Record<Language, () => Promise<Translated<typeof en>>> = {
  en: () => import('./en'),
  es: () => import('./es'),
};

/** Has no strings in a language until `loadLanguage` has resolved for it. */
export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources: {},
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});

export async function loadLanguage(language: Language): Promise<void> {
  if (i18n.hasResourceBundle(language, NAMESPACE)) return;
  i18n.addResourceBundle(language, NAMESPACE, { ...(await STRING_IMPORTS[language]()) });
}
