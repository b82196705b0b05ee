import { expect, test } from 'vitest';
import { chooseNameVariant } from '@/utils/name-variant';

test.each([
  ['Locales La Carbonera', 286, 'display'],
  ['Locales La Carbonera', 216, 'headline'],
  ['Conservatorio Sur', 286, 'headline'],
  ['Conservatorio Sur', 216, 'title'],
  ['Agrupación Musical Nuestra Señora de los Remedios del Puerto', 286, 'title'],
])('"%s" in %i points is set as %s', (name, width, expected) => {
  expect(chooseNameVariant(name, width)).toBe(expected);
});
