import { formatNumber, type Language } from '../core';
import { toCents } from './amount';

/** "€12" or "12,50 €": cents are shown only where there are some. */
export function formatMoney(amount: string, currency: string, language: Language): string {
  const cents = toCents(amount);
  const decimals = cents % 100 === 0 ? 0 : 2;
  return formatNumber(cents / 100, language, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
}
