/** How English and Spanish words end in the singular and in the plural. */
const ENDINGS: readonly (readonly [singular: string, plural: string, after: RegExp])[] = [
  ['', 's', /[a-rt-z]$/],
  ['', 'es', /([aeiou][dlnrsxy]|ss|ch|sh)$/],
  ['y', 'ies', /[^aeiou]$/],
  ['z', 'ces', /[aeiou]$/],
];
const SHORTEST_STEM = 2;

/** Words that only look like the plural of another. */
const NOT_PLURALS = new Set(['blues', 'news', 'dos', 'mas', 'pas']);

/**
 * A folded word, then what its singular or plural may be. Some guesses are not words at all, which
 * does no harm: they match nothing.
 */
export function wordForms(word: string): string[] {
  const forms = new Set([word]);
  for (const [singular, plural, after] of ENDINGS) {
    for (const ending of [singular, plural]) {
      const stem = word.slice(0, word.length - ending.length);
      if (!word.endsWith(ending) || stem.length < SHORTEST_STEM || !after.test(stem)) continue;
      if (!NOT_PLURALS.has(stem + plural)) forms.add(stem + singular).add(stem + plural);
    }
  }
  return [...forms];
}
