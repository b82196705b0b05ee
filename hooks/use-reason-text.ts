import { useTranslation } from 'react-i18next';
import { formatReason } from '@/utils/reasons';

/** `formatReason` in the current language. */
export function useReasonText(): (reason: string) => string {
  const { t } = useTranslation();
  return (reason) => formatReason(reason, t);
}
