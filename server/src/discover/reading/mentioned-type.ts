import { isPlace, SERVICE_TYPES, type ProfileType } from '@tarima/contract';
import { musicTerms, typeNames } from '../../search/music-words';
import { tellingWords, type TypedWord } from '../../search/typed-words';
import { spanOf, type Mention } from './spans';

function isHired(type: ProfileType): boolean {
  return isPlace(type) || SERVICE_TYPES.some((service) => service === type);
}

/**
 * The type that a text names. Of several, a place or service wins: "band rehearsal room" asks for a
 * room. Where a type is already chosen, the name of any other is just text.
 */
export function mentionedType(
  words: readonly TypedWord[],
  chosen?: ProfileType,
): Mention<ProfileType> | null {
  const telling = tellingWords(words);
  // "Bandas sonoras" are soundtracks, not bands.
  const inLongerTerms = musicTerms
    .read(telling)
    .flatMap((term) => (term.words.length > 1 ? term.words : []));
  const phrases = typeNames
    .read(telling)
    .filter((phrase) => !phrase.words.every((word) => inLongerTerms.includes(word)));

  const types = phrases.flatMap(({ meaning }) => meaning ?? []);
  const type = chosen ?? types.find(isHired) ?? types[0];
  if (!type || !types.includes(type)) return null;
  const naming = phrases.filter(({ meaning }) => meaning === type);
  return { meaning: type, words: naming.flatMap((phrase) => spanOf(words, phrase.words)) };
}
