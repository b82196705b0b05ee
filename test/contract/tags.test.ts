import { expect, test } from 'vitest';
import { check, idNamed, suggestTerms, tagName, TAGS, tagsSchema } from '@tarima/contract';

test('a tag is kept once, whatever its language, case or accents', () => {
  const typed = [
    'BATERIA',
    'drums',
    'Hip-Hop',
    ' Rock  Urbano ',
    'rock urbano',
    'Verbená',
    'verbena',
  ];
  expect(tagsSchema.parse(typed)).toEqual(['drums', 'hip_hop', 'Rock Urbano', 'Verbená']);
});

test("suggested tags are translated, and one's own words are not", () => {
  expect(['drums', 'Rock Urbano', 'constructor'].map((tag) => tagName(tag, 'es'))).toEqual([
    'Batería',
    'Rock Urbano',
    'constructor',
  ]);
});

test('twenty tags are the most', () => {
  const tags = Array.from({ length: 21 }, (_, index) => `tag ${index}`);
  expect(tagsSchema.parse(tags.slice(1))).toHaveLength(20);
  expect(check(tagsSchema, tags).fields['']).toMatchObject({ code: 'too_many', limit: 20 });
});

test('no two suggested tags share a name', () => {
  for (const [id, [en, es]] of Object.entries(TAGS)) {
    expect([idNamed(TAGS, en), idNamed(TAGS, es)]).toEqual([id, id]);
  }
});

test('suggestions begin with names, then go on to later words and synonyms', () => {
  expect(suggestTerms(TAGS, 'GUIT').slice(0, 2)).toEqual(['guitar', 'electric_guitar']);
  expect(suggestTerms(TAGS, 'acustica')).toEqual(['acoustic_guitar']);
  expect(suggestTerms(TAGS, 'baterista')).toEqual(['drums']);
});
