import { formatNumber, type Language } from '../../core';
import { formatMoney } from '../../money';
import { nameIn, termName, type Term } from '../../vocabulary';
import { answersOf, roomAnswers, type Answer, type Detailed } from './answers';
import type { Question } from './kinds';
import type { Room, RoomField } from './room';
import type { Field } from './table';
import { unitName, type Unit } from './units';

const YES: Term = ['Yes', 'Sí'];
const NO: Term = ['No', 'No'];

export interface Priced extends Detailed {
  readonly currency: string;
}

export function formatQuantity(count: number, unit: Unit, language: Language): string {
  return `${formatNumber(count, language)} ${unitName(unit, count, language)}`;
}

/** An answer in words. Null for the kinds that a screen shows in a way of their own. */
export function describeAnswer(
  answer: Answer<Question>,
  currency: string,
  language: Language,
): string | null {
  switch (answer.kind) {
    case 'flag':
      return termName(answer.value ? YES : NO, language);
    case 'choice':
      return nameIn(answer.options, answer.value, language);
    case 'choices':
      return answer.value.map((id) => nameIn(answer.options, id, language)).join(', ');
    case 'number':
      return formatQuantity(answer.value, answer.unit, language);
    case 'price': {
      const price = formatMoney(answer.value, currency, language);
      return answer.per ? `${price}/${termName(answer.per, language)}` : price;
    }
    case 'line':
    case 'text':
    case 'time':
      return answer.value;
    case 'phone':
    case 'link':
    case 'links':
    case 'hours':
    case 'rooms':
      return null;
  }
}

export type Fact<Asked extends Question = Field> = Answer<Asked> & { readonly text: string };

function toFacts<Given extends Answer<Question>>(
  answers: Given[],
  currency: string,
  language: Language,
): (Given & { text: string })[] {
  return answers.flatMap((answer) => {
    const text = describeAnswer(answer, currency, language);
    return text === null ? [] : [{ ...answer, text }];
  });
}

/** What a profile lists: every answer but its hours, rooms, phone and links. */
export function factsOf(profile: Priced, language: Language): Fact[] {
  return toFacts(answersOf(profile), profile.currency, language);
}

/** What is listed under a room's name. */
export function roomFacts(room: Room, currency: string, language: Language): Fact<RoomField>[] {
  const answers = roomAnswers(room).filter(({ key }) => key !== 'name');
  return toFacts(answers, currency, language);
}
