import { z } from 'zod';
import { problem } from '../core';

// An amount is a decimal string with two decimals, such as "12.50". It is compared in whole cents.

export const MAX_PRICE = 1_000_000;

/** Thirteen digits of units keep the cents within the integers that a number holds exactly. */
const DECIMAL = /^\d{1,13}(\.\d{1,2})?$/;

export function isAmount(value: string): boolean {
  return DECIMAL.test(value);
}

export function toCents(amount: string): number {
  const [units = '', decimals = ''] = amount.split('.');
  return Number(units + decimals.padEnd(2, '0'));
}

export function fromCents(cents: number): string {
  const digits = String(cents).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Zero or more, as the API takes it: digits, a point and at most two decimals. */
export const amountSchema = z
  .string()
  .refine((value) => value !== '', problem('required'))
  .refine(isAmount, problem('bad_amount'))
  .refine((value) => toCents(value) <= MAX_PRICE * 100, problem('too_big', MAX_PRICE))
  .overwrite((value) => (isAmount(value) ? fromCents(toCents(value)) : value))
  .meta({ pattern: DECIMAL.source, examples: ['12.50'] });

/** An amount above zero. */
export const priceSchema = amountSchema.refine(
  (value) => toCents(value) > 0,
  problem('too_small', 0.01),
);
