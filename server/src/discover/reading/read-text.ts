import type { ProfileType, Recognised } from '@tarima/contract';
import type { Pool } from 'pg';
import { correctWords } from '../../search/correct-words';
import type { Dictionary } from '../../search/dictionary';
import { showWords, tellingWords, type TypedWord } from '../../search/typed-words';
import { presentTown } from '../../towns/present';
import { PROFILES } from '../labels';
import type { TownMention } from './mentioned-town';
import { mentionedType } from './mentioned-type';
import { textWithout, wordsWithout, type Mention } from './spans';

export interface TextReading {
  /** The whole text, with its typos corrected. */
  readonly words: readonly TypedWord[];
  readonly corrected: string | null;
  readonly type: Mention<ProfileType> | null;
  readonly town: TownMention | null;
  /** What is neither the type nor the town. */
  readonly rest: readonly TypedWord[];
  readonly dictionary: Dictionary;
}

interface TextContext extends Pick<TextReading, 'town' | 'dictionary'> {
  readonly chosenType: ProfileType | undefined;
}

/** The town's name is never corrected. The type is found last, since its name may hold a typo. */
export async function readText(
  pool: Pool,
  typed: readonly TypedWord[],
  context: TextContext,
): Promise<TextReading> {
  const { town, chosenType } = context;
  const uncertain = tellingWords(wordsWithout(typed, town?.words ?? []));
  const { meant, dictionary } = await correctWords(pool, PROFILES, uncertain, context.dictionary);

  const words = typed.flatMap((word) => meant.get(word) ?? word);
  const besideTown = wordsWithout(words, town?.words ?? []);
  const type = mentionedType(besideTown, chosenType);
  const rest = wordsWithout(besideTown, type?.words ?? []);
  return {
    words,
    corrected: meant.size > 0 ? showWords(words) : null,
    type,
    town,
    rest,
    dictionary,
  };
}

export function presentRecognised({ words, type, town }: TextReading): Recognised[] {
  const recognised: Recognised[] = [];
  if (type)
    recognised.push({
      kind: 'type',
      type: type.meaning,
      q_without: textWithout(words, type.words),
    });
  if (town) {
    const q_without = textWithout(words, town.words);
    recognised.push({ kind: town.kind, town: presentTown(town.meaning), q_without });
  }
  return recognised;
}
