import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findableWords, foldText, foldWords, wordForms } from '@tarima/contract';

test.each([
  ['  Sala ACÚSTICA ', 'sala acustica'],
  ['acu\u0301stica', 'acustica'],
  ['Molly’s', 'mollys'],
  ['Molly´s', 'mollys'],
  ['Mø & Straße', 'mo strasse'],
  ['Paral·lel 62', 'parallel 62'],
  ['Blink-182', 'blink 182'],
  ['Ｓｔｕｄｉｏ54', 'studio 54'],
  ['rock🎸', 'rock 🎸'],
  ['Кино', 'кино'],
  ['!!!', '!!!'],
])('%s folds to %s', (raw, folded) => {
  expect(foldText(raw)).toBe(folded);
});

test('folding ignores case and Unicode form, and a text is findable by its own words', () => {
  const unit = fc.constantFrom(..."abzÁñçøßİ’'&-/ 54🎸".normalize('NFC'));
  const property = fc.property(fc.string({ unit }), (raw) => {
    const folded = foldText(raw);
    expect([raw.toUpperCase(), raw.normalize('NFD'), folded].map(foldText)).toEqual([
      folded,
      folded,
      folded,
    ]);
    expect(findableWords(raw)).toEqual(expect.arrayContaining(foldWords(raw)));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  ['estudio', 'estudios'],
  ['local', 'locales'],
  ['voz', 'voces'],
  ['clase', 'clases'],
  ['bass', 'basses'],
  ['academy', 'academies'],
  ['dj', 'djs'],
])('%s and %s are forms of each other', (singular, plural) => {
  expect(wordForms(singular)).toContain(plural);
  expect(wordForms(plural)).toContain(singular);
});

test('blues is not the plural of blue', () => {
  expect(wordForms('blues')).not.toContain('blue');
  expect(wordForms('blue')).not.toContain('blues');
});
