import type { FieldProblem } from '@tarima/contract';
import { i18n } from '@/locales/i18n';
import type { DraftFailure } from '@/utils/draft';
import { ApiError } from './api-error';

export function problemText({ code, limit }: Pick<FieldProblem, 'code' | 'limit'>): string {
  return i18n.t(`problems.${code}`, { limit: limit?.toLocaleString(i18n.language) ?? '' });
}

/** Why something failed, in the member's language. */
export function failureText(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('failures.unexpected');
  const [firstProblem] = Object.values(error.fields);
  return firstProblem ? problemText(firstProblem) : i18n.t(`failures.${error.code}`);
}

export function formatDraftFailure({ code, fields }: DraftFailure): string {
  if (code === 'file_missing') return i18n.t('outbox.fileMissing');
  const [firstProblem] = Object.values(fields);
  return firstProblem ? problemText(firstProblem) : i18n.t(`failures.${code}`);
}
