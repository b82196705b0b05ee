import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { check, line, text, textLength } from '@tarima/contract';

const form = z.object({ name: line({ min: 2, max: 5 }), note: text({ max: 3 }).optional() });
const problemOf = (input) => check(form, input).fields;

test('text is trimmed and composed before it is counted', () => {
  expect(check(form, { name: '  Jose\u0301 ', note: '🎸🎸🎸' }).value).toEqual({
    name: 'José',
    note: '🎸🎸🎸',
  });
  expect(check(form, { name: 'a \n\t b' }).value).toEqual({ name: 'a b' });
});

test('each fault is named at its field', () => {
  expect(problemOf({}).name.code).toBe('required');
  expect(problemOf({ name: '  ' }).name.code).toBe('required');
  expect(problemOf({ name: 7 }).name.code).toBe('invalid');
  expect(problemOf({ name: 'a' }).name.message).toBe('Use at least 2 characters');
  expect(problemOf({ name: 'ab', note: '🎸🎸🎸🎸' }).note).toMatchObject({ limit: 3 });
  expect(problemOf({ name: 'a\0b' }).name.code).toBe('unprintable');
  expect(problemOf({ name: 'a\ud83c' }).name.code).toBe('unprintable');
});

test.each(['\u200b \u200b', '\u3164\u3164'])('required text cannot be invisible: %j', (name) => {
  expect(problemOf({ name }).name.code).toBe('required');
});

test('the counter and the schema agree on any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 12 }), (typed) => {
      expect(check(text({ max: 6 }), typed).ok).toBe(textLength(typed) <= 6);
    }),
    { seed: 1 },
  );
});
