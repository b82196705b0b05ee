import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  amountSchema,
  check,
  currencyOfCountry,
  currencySchema,
  formatMoney,
  fromCents,
  parseTypedAmount,
  priceSchema,
  toCents,
} from '@tarima/contract';

test.each([
  ['1.250,50', '1250.50'],
  ['1,250.50', '1250.50'],
  ['1250,5', '1250.50'],
  ['€ 1 250,50', '1250.50'],
  ['2,4', '2.40'],
  ['1.250', '1250.00'],
  ['1.000.000', '1000000.00'],
  ['12’50 euros', '12.50'],
  [' 15 gbp ', '15.00'],
  [',5', '0.50'],
  ['12.', '12.00'],
  ['007', '7.00'],
])('%j is read as %s', (typed, amount) => {
  expect(parseTypedAmount(typed)).toBe(amount);
});

test.each([
  '',
  '€',
  ',',
  '-5',
  '1.5k',
  '1e3',
  '10-15',
  '12 50',
  '0.500',
  '1250.505',
  '1.250.50',
  '1,25,0',
])('%j is not guessed at', (typed) => expect(parseTypedAmount(typed)).toBeNull());

test('any price is read back from the way each locale writes it', () => {
  const locale = fc.constantFrom('en', 'es', 'fr', 'de', 'de-CH');
  fc.assert(
    fc.property(fc.nat(100_000_000), locale, (cents, language) => {
      const amount = fromCents(cents);
      expect(toCents(amount)).toBe(cents);
      expect(parseTypedAmount(formatMoney(amount, 'EUR', language))).toBe(amount);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['', 'required'],
  ['12,50', 'bad_amount'],
  ['1.250', 'bad_amount'],
  ['-1', 'bad_amount'],
  [12.5, 'invalid'],
  ['0.00', 'too_small'],
  ['1000000.01', 'too_big'],
])('the API refuses the price %j as %s', (price, code) => {
  expect(check(priceSchema, price).fields[''].code).toBe(code);
});

test('the API gives every amount two decimals', () => {
  expect(['0.01', '19.9', '1000000'].map((price) => priceSchema.parse(price))).toEqual([
    '0.01',
    '19.90',
    '1000000.00',
  ]);
  expect(amountSchema.parse('0')).toBe('0.00');
});

test('a country gives its currency, and only real currencies pass', () => {
  expect(['ES', 'gb', 'MX', 'EC', 'MA', 'ZZ', null].map(currencyOfCountry).join()).toBe(
    'EUR,GBP,MXN,USD,MAD,EUR,EUR',
  );
  expect(currencySchema.parse(' eur ')).toBe('EUR');
  expect(check(currencySchema, 'ABC').ok).toBe(false);
});
