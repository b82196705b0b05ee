import { useMemo } from 'react';
import { formatsFor, type Formats } from '@/utils/formats';
import { useLanguage } from './use-language';

export function useFormats(): Formats {
  const language = useLanguage();
  return useMemo(() => formatsFor(language), [language]);
}
