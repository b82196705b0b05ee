import type { Language } from './language';

const formatters = new Map<string, Intl.NumberFormat>();

/** Equals `value.toLocaleString(language, options)`, which builds a formatter on every call. */
export function formatNumber(
  value: number,
  language: Language,
  options: Intl.NumberFormatOptions = {},
): string {
  const cacheKey = language + JSON.stringify(options);
  const formatter = formatters.get(cacheKey) ?? new Intl.NumberFormat(language, options);
  formatters.set(cacheKey, formatter);
  return formatter.format(value);
}
