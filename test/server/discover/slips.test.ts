import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isWithinSlips } from '../../../server/src/search/slips';

const LETTERS = ['a', 'b', 'c'];
const words = fc.string({ unit: fc.constantFrom(...LETTERS), maxLength: 5 });

function everySlipOf(word) {
  return [...word, ''].flatMap((letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    const replaced = ['', ...LETTERS, ...LETTERS.map((added) => added + letter)];
    return [
      ...replaced.map((typed) => before + typed + after),
      before + after.charAt(0) + letter + after.slice(1),
    ];
  });
}

test('a word is one slip away exactly if making every slip in it, or in a start of it, says so', () => {
  const property = fc.property(words, words, (typed, word) => {
    const starts = [...word, ''].map((_, length) => word.slice(0, length));
    expect(isWithinSlips(1, typed, word)).toBe(everySlipOf(word).includes(typed));
    expect(isWithinSlips(1, typed, word, 'start')).toBe(
      starts.flatMap(everySlipOf).includes(typed),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
