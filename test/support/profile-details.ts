import { fieldsOf, ROOM_FIELDS } from '@tarima/contract';

const ANSWERS = {
  flag: () => true,
  choice: ({ options }) => Object.keys(options)[1],
  choices: ({ options }) => Object.keys(options).slice(0, 2),
  number: ({ min }) => min + 4,
  price: () => '12.50',
  line: () => 'Sala Ñ',
  text: () => 'Two lines,\nwith a 🎸',
  time: () => '23:30',
  phone: () => '+34 944 12 34 56',
  link: () => 'https://example.org/band',
  links: () => ['https://example.org/a', 'https://example.org/b'],
  hours: () => ({ fri: [{ opens: '20:00', closes: '02:00' }], by_appointment: true }),
  rooms: () => [answerAll(ROOM_FIELDS)],
};

function answerAll(fields) {
  return Object.fromEntries(fields.map((field) => [field.key, ANSWERS[field.kind](field)]));
}

/** An answer to every field of a type, in the form in which it is stored. */
export const fullDetails = (type) => answerAll(fieldsOf(type));
