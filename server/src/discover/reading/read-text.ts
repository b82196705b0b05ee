import type { Position, ProfileType, Recognised, Search } from '@tarima/contract';
import type { Pool } from 'pg';
import { correctWords } from '../../search/correct-words';
import type { Dictionary } from '../../search/dictionary';
import { showWords, tellingWords, type TypedWord } from '../../search/typed-words';
import { presentTown } from '../../towns/present';
import { PROFILES } from '../labels';
import { mentionedTown, type PossibleTown, type TownMention } from './mentioned-town';
import { mentionedType } from './mentioned-type';
import { textWithout, wordsWithout, type Mention } from './spans';
import type { Surroundings } from './surroundings';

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

interface Setting {
  readonly search: Search;
  readonly position: Position | null;
  readonly towns: readonly PossibleTown[];
  readonly surroundings: Surroundings;
  readonly dictionary: Dictionary;
}

/** Finds the town first, since its name is no typo, and the type last, since its name may hold one. */
export async function readText(
  pool: Pool,
  typed: readonly TypedWord[],
  setting: Setting,
): Promise<TextReading> {
  const { search, position, surroundings } = setting;
  const town = mentionedTown(setting.towns, surroundings, position);
  const uncertain = tellingWords(wordsWithout(typed, town?.words ?? []));
  const { meant, dictionary } = await correctWords(pool, PROFILES, uncertain, setting.dictionary);

  const words = typed.flatMap((word) => meant.get(word) ?? word);
  const besideTown = wordsWithout(words, town?.words ?? []);
  const type = mentionedType(besideTown, search.type);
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
