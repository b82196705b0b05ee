import { languageSchema } from '@tarima/contract';
import { Platform } from 'react-native';
import { loadLanguage } from '@/locales/i18n';

/** Downloads the small chunks that a browser needs offline. A failed one is retried on first use. */
export function prefetchChunks(): void {
  if (Platform.OS !== 'web') return;
  void Promise.allSettled([import('./picker'), ...languageSchema.options.map(loadLanguage)]);
}
