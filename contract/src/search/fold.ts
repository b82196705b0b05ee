/** Letters that Unicode does not decompose, as people type them on a plain keyboard. */
const PLAIN_LETTERS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Apostrophes of every keyboard, the Catalan middle dot and the soft hyphen. */
const INSIDE_A_WORD = /['’‘‛ʼʻ`´′·\u00ad]/g;
const WORD = /\p{L}+|\p{N}+|\p{Emoji_Presentation}/gu;
const LONGEST_WORD = 40;
/** Most names and terms are like this, and fold ten times faster without the general rules. */
const PLAIN_WORDS = new RegExp(`^[a-z]{1,${LONGEST_WORD}}( [a-z]{1,${LONGEST_WORD}})*$`, 'i');

function foldLetters(raw: string): string {
  return raw
    .replace(INSIDE_A_WORD, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

function clip(word: string): string {
  return word.length > LONGEST_WORD ? Array.from(word).slice(0, LONGEST_WORD).join('') : word;
}

/**
 * The words of a text without case, accents or punctuation: "Molly’s Café-54" gives mollys, cafe
 * and 54. Symbols count as words only in a text that has nothing else, such as the band "!!!".
 */
export function foldWords(raw: string): string[] {
  if (PLAIN_WORDS.test(raw)) return raw.toLowerCase().split(' ');
  const letters = foldLetters(raw);
  return (letters.match(WORD) ?? letters.match(/[\p{P}\p{S}]+/gu) ?? []).map(clip);
}

/** Equal for two spellings of one name. */
export function foldText(raw: string): string {
  return foldWords(raw).join(' ');
}

/**
 * Every word by which someone may look for a text: its own, and the other ways to type those that
 * hold punctuation. "AC/DC" adds acdc, "L'Auditori" auditori, and "Ke$ha" kesha.
 */
export function findableWords(raw: string): string[] {
  const otherSpellings = raw
    .split(/\s+/)
    .filter((chunk) => /\p{L}[^\p{L}\p{M}\p{N}]+\p{L}|\$\p{L}/u.test(chunk))
    .flatMap((chunk) => [
      foldWords(chunk).join(''),
      chunk.replace(INSIDE_A_WORD, ' '),
      chunk.replace(/\$/g, 's').replace(/!(?=\p{L})/gu, 'i'),
    ]);
  return [...new Set([raw, ...otherSpellings].flatMap(foldWords))];
}
