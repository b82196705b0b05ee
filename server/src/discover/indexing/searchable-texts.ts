import {
  allAnswers,
  findTerm,
  TAGS,
  TYPE_NAMES,
  withBroaderTerms,
  type Answer,
  type Question,
  type Vocabulary,
} from '@tarima/contract';
import type { ProfileRow } from '../../profiles/profile.entity';

/** Every name of these ids and of what they are kinds of. An unknown id is a member's own tag. */
function namesOf(vocabulary: Vocabulary, ids: readonly string[]): string[] {
  return withBroaderTerms(ids).flatMap(
    (id) => findTerm(vocabulary, id) ?? (ids.includes(id) ? id : []),
  );
}

function textsOf(answer: Answer<Question>): readonly string[] {
  switch (answer.kind) {
    case 'flag':
      return answer.value ? answer.label : [];
    case 'choice':
    case 'choices':
      return namesOf(answer.options, [answer.value].flat());
    case 'line':
    case 'text':
      return [answer.value];
    default:
      return [];
  }
}

/** All that a profile says in words, in both languages. Its address is left out: it may be private. */
export function searchableTexts(profile: ProfileRow): string[] {
  return [
    profile.display_name,
    profile.city,
    profile.bio,
    ...TYPE_NAMES[profile.type],
    ...namesOf(TAGS, profile.tags),
    ...allAnswers(profile).flatMap(textsOf),
  ];
}
