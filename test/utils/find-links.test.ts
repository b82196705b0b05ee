import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findLinks, splitAtLinks } from '@/utils/find-links';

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

test('splitting marks only the URL as a link', () => {
  expect(splitAtLinks('Listen: https://example.org/a.')).toEqual([
    { text: 'Listen: ', isLink: false },
    { text: 'https://example.org/a', isLink: true },
    { text: '.', isLink: false },
  ]);
});

test('splitting loses no text', () => {
  const property = fc.property(fc.array(fc.oneof(fc.string(), fc.webUrl())), (parts) => {
    const expected = parts.join('');
    const segments = splitAtLinks(expected);
    expect(segments.map(({ text }) => text).join('')).toBe(expected);
  });
  fc.assert(property, { seed: 7 });
});
