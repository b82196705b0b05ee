import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findLinks } from '@/utils/find-links';

test('a URL is found without the punctuation around it', () => {
  const urls = fc.webUrl({ withQueryParameters: true }).filter((url) => /^[^(]*[\w/]$/.test(url));
  const endings = fc.constantFrom('', '.', '?', '),', '!!', '»');
  const property = fc.property(urls, endings, (url, ending) => {
    expect(findLinks(`Listen (${url}${ending}\nand tell me`)).toEqual([url]);
  });
  fc.assert(property, { seed: 7 });
});

test.each(['{}', 'See {}.', 'Our heroes ({})'])(
  'a URL keeps a bracket that it opens, in "%s"',
  (template) => {
    const url = 'https://en.wikipedia.org/wiki/Genesis_(band)';
    expect(findLinks(template.replace('{}', url))).toEqual([url]);
  },
);

test('a repeated URL is listed once', () => {
  expect(findLinks('https://example.org/a https://example.org/a')).toEqual([
    'https://example.org/a',
  ]);
});

test('other schemes are not links', () => {
  expect(findLinks('tel:600000000 ftp://example.org tarima://chats')).toEqual([]);
});
