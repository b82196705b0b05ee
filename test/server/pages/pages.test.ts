import { expect, test } from 'vitest';
import { legalDocument } from '@tarima/contract/legal';
import { testServer } from '../../support/server';

const server = await testServer({ env: { SUPPORT_EMAIL: 'help@tarima.example' } });
const { guest } = server;

test('the home page leads into the app, in the browser and on the phone', async () => {
  const html = await guest.getHomePage();
  expect(html).toContain(`href="${server.url}/app/"`);
  expect(html).toContain('href="tarima://"');
});

test.each([
  ['es-MX,es;q=0.9,en;q=0.8', undefined, 'es'],
  ['eu,es;q=0.5', undefined, 'es'],
  ['de', undefined, 'en'],
  ['es', 'en', 'en'],
  ['es', 'klingon', 'es'],
])('Accept-Language %s with lang=%s gets %s', async (accepted, lang, language) => {
  const { body, headers } = await guest.raw('getHomePage', {
    query: { lang },
    headers: { 'Accept-Language': accepted },
  });
  expect(body).toContain(`<html lang="${language}">`);
  expect(body).toContain({ en: 'Find your stage.', es: 'Encuentra tu escenario.' }[language]);
  expect(headers.get('Vary')).toContain('Accept-Language');
});

test('every page, font and picture that the layout names is served', async () => {
  const html = (await guest.getHomePage()).replaceAll(`${server.url}/static`, '/static');
  const paths = [...html.matchAll(/(?:="|url\()(\/[^")]*)/g)].map(([, path]) => path);
  expect(paths).toEqual(expect.arrayContaining(['/privacy?lang=en', '/static/inter.woff2']));
  for (const path of paths)
    expect([path, (await fetch(server.url + path)).status]).toEqual([path, 200]);
});

test('the terms state the minimum age and the child-safety standards, with a contact', async () => {
  const html = await guest.getTermsPage();
  expect(html).toContain('at least 16 years old');
  expect(/id="child-safety">.*?<\/section>/s.exec(html)[0]).toContain('help@tarima.example');
});

test.each([
  ['terms', 'getTermsPage'],
  ['privacy', 'getPrivacyPage'],
  ['deletion', 'getDeletionPage'],
  ['credits', 'getCreditsPage'],
])(
  'the %s page shows its whole text, and as much of it in either language',
  async (name, route) => {
    const counts = [];
    for (const lang of ['en', 'es']) {
      const html = (await guest[route]({ query: { lang } })).replaceAll('&#39;', "'");
      const lines = legalDocument(name, lang, 'help@tarima.example').sections.flatMap(
        ({ heading, paragraphs = [], items = [], links = [] }) => [
          heading,
          ...paragraphs,
          ...items,
          ...links.map(({ url }) => url),
        ],
      );
      expect(lines.filter((line) => !html.includes(line))).toEqual([]);
      counts.push(lines.length);
    }
    expect(counts[0]).toBe(counts[1]);
  },
);
