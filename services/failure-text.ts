import type { FieldProblem, FieldProblems } from '@tarima/contract';
import { i18n } from '@/locales/i18n';
import type { DraftFailure } from '@/utils/draft';
import { ApiError, type FailureCode } from './api-error';

export function problemText({ code, limit }: Pick<FieldProblem, 'code' | 'limit'>): string {
  return i18n.t(`problems.${code}`, { limit: limit?.toLocaleString(i18n.language) ?? '' });
}

function formatFailure(code: FailureCode | 'unexpected', fields: FieldProblems): string {
  const [firstProblem] = Object.values(fields);
  return firstProblem ? problemText(firstProblem) : i18n.t(`failures.${code}`);
}

/** Why something failed, in the member's language. */
export function failureText(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('failures.unexpected');
  return formatFailure(error.code, error.fields);
}

export function formatDraftFailure({ code, fields }: DraftFailure): string {
  return code === 'file_missing' ? i18n.t('outbox.fileMissing') : formatFailure(code, fields);
}
