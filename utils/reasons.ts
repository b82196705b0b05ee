import { isPresetReason } from '@tarima/contract';
import type { TFunction } from 'i18next';

/** The reason for a report or a verdict: a preset in the reader's language, or free text as typed. */
export function formatReason(reason: string, t: TFunction): string {
  return isPresetReason(reason) ? t(`report.reasons.${reason}`) : reason;
}
