import type { Language } from '../../core';
import { toCents } from '../../money';
import { termName, type Term } from '../../vocabulary';
import { answersOf, roomAnswers, type Answer } from './answers';
import { describeAnswer, formatQuantity, type Priced } from './facts';
import type { Room } from './room';
import { FROM_PRICE, UNITS } from './units';

const FACTS_ON_A_CARD = 3;
const OPTIONS_IN_A_FACT = 2;

function phrase(wording: Term | undefined, answer: string | null, language: Language): string[] {
  if (answer === null) return [];
  return [wording ? termName(wording, language).replace('{}', () => answer) : answer];
}

/** The lowest price by the hour or, where no room has one, by the month. */
function lowestPrice(rooms: Room[], currency: string, language: Language): string | null {
  const prices = rooms
    .flatMap(roomAnswers)
    .filter((answer) => answer.kind === 'price')
    .sort((a, b) => toCents(a.value) - toCents(b.value));
  const lowest = prices.find(({ key }) => key === 'price_hour') ?? prices[0];
  return lowest ? describeAnswer(lowest, currency, language) : null;
}

function briefly(answer: Answer, currency: string, language: Language): string[] {
  switch (answer.kind) {
    case 'flag':
      return answer.value ? [termName(answer.brief ?? answer.label, language)] : [];
    case 'rooms':
      return [
        ...phrase(FROM_PRICE, lowestPrice(answer.value, currency, language), language),
        formatQuantity(answer.value.length, UNITS.rooms, language),
      ];
    case 'choices': {
      const value = answer.value.slice(0, OPTIONS_IN_A_FACT);
      const names = describeAnswer({ ...answer, value }, currency, language);
      const more = answer.value.length - value.length;
      return phrase(answer.brief, more > 0 ? `${names} +${more}` : names, language);
    }
    default:
      return phrase(answer.brief, describeAnswer(answer, currency, language), language);
  }
}

/** The few facts that matter for a type: `['from €12/h', '4 rooms', '24 h']`. */
export function cardFacts(profile: Priced, language: Language): string[] {
  return answersOf(profile)
    .filter(({ card }) => card)
    .sort(({ card: a = 0 }, { card: b = 0 }) => a - b)
    .flatMap((answer) => briefly(answer, profile.currency, language))
    .slice(0, FACTS_ON_A_CARD);
}
