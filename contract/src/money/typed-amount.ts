import { fromCents, isAmount, toCents } from './amount';
import { CURRENCIES } from './currency';

const CURRENCY = `(?:[€$£¥]|euros?|${CURRENCIES.join('|')})`;
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY}|${CURRENCY}$`, 'gi');

/** A last mark with up to two digits after it is the decimal mark. With three it groups thousands. */
const DECIMALS = /([.,'])(\d{0,2})$/;
const THOUSANDS = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;

/**
 * Reads a price as people type it ("1.250,50", "€ 1 250.5", "12'50") into the API's form.
 * Gives null where it is not one, or could be read in two ways.
 */
export function parseTypedAmount(typed: string): string | null {
  const figure = typed
    .trim()
    .replace(CURRENCY_AT_AN_END, '')
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[’´]/g, "'");
  if (!/\d/.test(figure)) return null;

  const [, decimalMark, decimals] = DECIMALS.exec(figure) ?? [];
  const whole = figure.replace(DECIMALS, '');
  const [, groupMark] = THOUSANDS.exec(whole) ?? [];
  const units = groupMark && groupMark !== decimalMark ? whole.replace(/\D/g, '') : whole;

  const amount = `${units || '0'}.${decimals || '0'}`;
  return isAmount(amount) ? fromCents(toCents(amount)) : null;
}
