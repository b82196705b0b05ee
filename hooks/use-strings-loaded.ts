import { useEffect, useState } from 'react';
import { i18n, loadLanguage } from '@/locales/i18n';
import { usePreferences } from '@/store/preferences';
import { loadWithRetry } from '@/utils/load-with-retry';
import { useLanguage } from './use-language';
import { useRestored } from './use-restored';

/** Loads the chosen language and switches i18n to it. False until the first language has loaded. */
export function useStringsLoaded(): boolean {
  const language = useLanguage();
  const isRestored = useRestored(usePreferences);
  const [isLoaded, setLoaded] = useState(false);

  useEffect(() => {
    if (!isRestored) return;
    function applyLanguage(): void {
      void i18n.changeLanguage(language);
      setLoaded(true);
    }
    const controller = new AbortController();
    void loadWithRetry(() => loadLanguage(language), applyLanguage, controller.signal);
    return () => controller.abort();
  }, [isRestored, language]);

  return isLoaded;
}
