import { z } from 'zod';
import { problem } from '../core';

const EMAIL_LENGTH = { max: 254 } as const;
export const PASSWORD_LENGTH = { min: 8, max: 128 } as const;
export const MAILED_CODE = { digits: 6, minutes: 15, tries: 5 } as const;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(EMAIL_LENGTH.max, { abort: true })
  .refine((address) => z.regexes.email.test(address), problem('bad_email'))
  .meta({ format: 'email' });

const lengthOf = (password: string): number => Array.from(password).length;

/** A password as proof. Its spaces count, and its accents match however a keyboard encodes them. */
export const passwordSchema = z
  .string()
  .normalize('NFC')
  .min(1)
  .refine(
    (password) => lengthOf(password) <= PASSWORD_LENGTH.max,
    problem('too_long', PASSWORD_LENGTH.max),
  );

export const newPasswordSchema = passwordSchema
  .refine(
    (password) => lengthOf(password) >= PASSWORD_LENGTH.min,
    problem('too_short', PASSWORD_LENGTH.min),
  )
  .meta({ minLength: PASSWORD_LENGTH.min, maxLength: PASSWORD_LENGTH.max });

export const mailedCodeSchema = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .min(1)
  .refine(
    (code) => code.length === MAILED_CODE.digits && /^\d+$/.test(code),
    problem('bad_code', MAILED_CODE.digits),
  );
