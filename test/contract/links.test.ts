import fc from 'fast-check';
import { expect, test } from 'vitest';
import { check, linkHost, linkSchema, parseLink } from '@tarima/contract';

test.each([
  ['www.example.org/band', 'https://www.example.org/band'],
  [' Example.ORG/Band?t=1#Top ', 'https://example.org/Band?t=1#Top'],
  ['HTTP://example.org:8080', 'http://example.org:8080'],
  ['peña.example/canción', 'https://peña.example/canción'],
  ['example.org/@band', 'https://example.org/@band'],
  ['example.org/"><b>', 'https://example.org/%22%3E%3Cb%3E'],
])('%j is saved as %s', (typed, link) => {
  expect(linkSchema.parse(typed)).toBe(link);
});

test.each([
  'javascript:alert(1)',
  'JavaScript://example.org/%0Aalert(1)',
  'data:text/html,hello',
  'ftp://example.org',
  'ana@example.org',
  'https://bank.example@example.org',
  'https://example.org\\@other.example',
  'example.org:99999',
  'example.org/two words',
  'my band',
  'https://',
])('%j is refused', (typed) => {
  expect(check(linkSchema, typed).fields[''].code).toBe('bad_link');
});

test('a browser opens whatever is accepted at the host that is shown, and saving again changes nothing', () => {
  const piece = fc.constantFrom(
    'https://',
    'javascript:',
    'example.org',
    'A.example',
    ...'/\\@:?#. "8',
  );
  const typed = fc.array(piece, { maxLength: 6 }).map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(typed.map(parseLink).filter(Boolean), (link) => {
      expect(new URL(link)).toMatchObject({ protocol: 'https:', hostname: linkHost(link) });
      expect(parseLink(link)).toBe(link);
    }),
    { seed: 1, numRuns: 300 },
  );
});
