import {
  allAnswers,
  findTerm,
  TAGS,
  TYPE_NAMES,
  withBroaderTerms,
  type Answer,
  type Question,
  type Term,
  type Vocabulary,
} from '@tarima/contract';
import type { ProfileRow } from '../../profiles/profile.entity';
import { wordsToIndex } from '../../search/index-words';

// Most of a profile's words come from the same few hundred terms, so each is folded once.
const foldedTerms = new Map<Term, string[]>();

function termWords(term: Term): string[] {
  const words = foldedTerms.get(term) ?? wordsToIndex(term);
  foldedTerms.set(term, words);
  return words;
}

/** The words of these ids and of what they are kinds of. An unknown id is a member's own tag. */
function idWords(vocabulary: Vocabulary, ids: readonly string[]): string[] {
  return withBroaderTerms(ids).flatMap((id) => {
    const term = findTerm(vocabulary, id);
    if (term) return termWords(term);
    return ids.includes(id) ? wordsToIndex([id]) : [];
  });
}

function answerWords(answer: Answer<Question>): string[] {
  switch (answer.kind) {
    case 'flag':
      return answer.value ? termWords(answer.label) : [];
    case 'choice':
    case 'choices':
      return idWords(answer.options, [answer.value].flat());
    case 'line':
    case 'text':
      return wordsToIndex([answer.value]);
    default:
      return [];
  }
}

/** All that a profile says, in both languages. Its address is left out: it may be private. */
export function profileWords(profile: ProfileRow): string[] {
  return [
    ...wordsToIndex([profile.display_name, profile.city, profile.bio]),
    ...termWords(TYPE_NAMES[profile.type]),
    ...idWords(TAGS, profile.tags),
    ...allAnswers(profile).flatMap(answerWords),
  ];
}
