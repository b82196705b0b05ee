import type { Language } from '@tarima/contract';
import { usePreferences } from '@/store/preferences';

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.language);
}
