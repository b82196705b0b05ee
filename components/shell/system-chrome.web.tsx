import { useEffect, type ReactNode } from 'react';
import { useTheme } from '@/contexts/theme';
import { useLanguage } from '@/hooks/use-language';

export function SystemChrome(): ReactNode {
  const { colors, dark } = useTheme();
  const language = useLanguage();
  useEffect(() => {
    const page = document.documentElement;
    page.lang = language;
    page.style.colorScheme = dark ? 'dark' : 'light';
    page.style.backgroundColor = colors.background;
    page.style.setProperty('--focus-ring', colors.primary);
  }, [colors, dark, language]);
  return <meta name="theme-color" content={colors.background} />;
}
