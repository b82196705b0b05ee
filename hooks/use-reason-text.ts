import { isPresetReason } from '@tarima/contract';
import { useTranslation } from 'react-i18next';

/** The reason for a report or a verdict: a preset in the reader's language, or someone's own words. */
export function useReasonText(): (reason: string) => string {
  const { t } = useTranslation();
  return (reason) => (isPresetReason(reason) ? t(`report.reasons.${reason}`) : reason);
}
