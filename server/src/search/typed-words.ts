import { foldWords } from '@tarima/contract';

const MOST_WORDS = 16;

/** Articles, prepositions and the words with which people open a request. */
const FILLERS = new Set(
  `a an the and n or of in at on to for with near nearby around me my looking
   el la los las un una unos unas y e o de del al en con para por cerca mi busco buscamos`.split(
    /\s+/,
  ),
);

export interface TypedWord {
  /** Folded. */
  readonly word: string;
  /** As it is shown back to the searcher. */
  readonly shown: string;
  /** It ends the text, so the searcher may still be typing it. */
  readonly unfinished: boolean;
  /** What was typed, if this is its correction. */
  readonly mistyped?: string;
}

export function isFiller(word: string): boolean {
  return FILLERS.has(word);
}

export function typedWords(text: string): TypedWord[] {
  const inText = new Set(foldWords(text));
  const words = text.split(/\s+/).flatMap((chunk) => {
    const inChunk = foldWords(chunk).filter((word) => inText.has(word));
    return inChunk.map((word) => ({ word, shown: inChunk.length === 1 ? chunk : word }));
  });
  return words
    .map((typed, index) => ({ ...typed, unfinished: index === words.length - 1 }))
    .slice(0, MOST_WORDS);
}

/** Fillers count only where there is nothing else, as in the name "The The". */
export function withoutFillers<Item>(
  items: readonly Item[],
  wordOf: (item: Item) => string,
): readonly Item[] {
  const telling = items.filter((item) => !isFiller(wordOf(item)));
  return telling.length > 0 ? telling : items;
}

export function tellingWords(words: readonly TypedWord[]): readonly TypedWord[] {
  return withoutFillers(words, ({ word }) => word);
}

export function showWords(words: readonly TypedWord[]): string {
  return words.map(({ shown }) => shown).join(' ');
}
