import { toCents } from '../../money';
import { findTerm, withBroaderTerms } from '../../vocabulary';
import { TAGS } from '../tags';
import type { ProfileType } from '../types';
import { answersOf, roomAnswers, type Answer, type Detailed } from './answers';
import type { Comparison } from './kinds';
import { ROOM_FIELDS, type RoomField } from './room';
import { fieldsOf, type Field } from './table';

/** A key means the same, and compares in the same way, for every type that has it. */
export type FilterField = (Field | RoomField) & { readonly filter: Comparison };
export type FilterKey = FilterField['key'];

/** A type's filters in Discover, those of its rooms included. Opening hours are asked apart. */
export function filtersOf(type: ProfileType): FilterField[] {
  return fieldsOf(type)
    .flatMap<Field | RoomField>((field) => (field.kind === 'rooms' ? ROOM_FIELDS : field))
    .filter((field): field is FilterField => field.filter !== undefined);
}

/** What a filter is compared with: a flag, a number, a price in cents, or the ids of options. */
export type FilterValue = boolean | number | string[];
export type FilterValues = Partial<Record<FilterKey, FilterValue>>;

function comparable(answer: Answer<Field | RoomField>): FilterValue | undefined {
  switch (answer.kind) {
    case 'flag':
    case 'number':
      return answer.value;
    case 'price':
      return toCents(answer.value);
    case 'choice':
      return [answer.value];
    case 'choices':
      return withBroaderTerms(answer.value).filter((id) => findTerm(answer.options, id));
    default:
      return undefined;
  }
}

function valuesOf(answers: Answer<Field | RoomField>[]): FilterValues {
  const filtered = answers.filter(({ filter }) => filter);
  return Object.fromEntries(filtered.map((answer) => [answer.key, comparable(answer)]));
}

export interface Tagged extends Detailed {
  readonly tags: readonly string[];
}

/** A band that tagged itself "rock" has answered the question of its genres. */
function withTagsAsAnswers({ type, details, tags }: Tagged): Detailed {
  const suggested = tags.filter((tag) => findTerm(TAGS, tag));
  const answers = fieldsOf(type).flatMap((field) => {
    if (field.kind !== 'choices' || !field.filter) return [];
    const tagged = suggested.filter((tag) => findTerm(field.options, tag));
    return tagged.length > 0 ? [[field.key, [details[field.key] ?? [], tagged].flat()]] : [];
  });
  return { type, details: { ...details, ...Object.fromEntries(answers) } };
}

/**
 * One set of values for each room, or a single one for a profile without rooms. A profile matches
 * when one set passes every filter, so filters on rooms hold for one and the same room.
 */
export function filterValuesOf(profile: Tagged): FilterValues[] {
  const own = valuesOf(answersOf(withTagsAsAnswers(profile)));
  const { rooms = [] } = profile.details;
  return rooms.length > 0
    ? rooms.map((room) => ({ ...own, ...valuesOf(roomAnswers(room)) }))
    : [own];
}
