import {
  languageSchema,
  pageRoutes,
  pictureUrl,
  type Language,
  type Picture,
} from '@tarima/contract';
import type { Request, Response } from 'express';
import { webAppUrl, type Settings } from '../settings';
import { STYLES } from './styles';
import { template } from './template';
import { PAGE_TEXTS, type PageTexts } from './texts';

export interface Page {
  readonly title: string;
  readonly description: string;
  /** HTML from a `template`. */
  readonly content: string;
  /** Shown in the preview of a link to the page. */
  readonly picture?: Picture | null;
  /** Search engines are kept out unless this is set. */
  readonly indexed?: boolean;
}

/** What a page needs to know of the request for it. */
export interface Visit {
  readonly settings: Settings;
  readonly language: Language;
  readonly texts: PageTexts;
}

interface LayoutView extends Visit {
  readonly page: Page;
  readonly url: string;
  readonly description: string;
  readonly imageUrl: string;
  readonly otherLanguages: readonly { code: Language; name: string }[];
}

const layout = template<LayoutView>(`<!doctype html>
<html lang="<%= it.language %>">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title><%= it.page.title %> · Tarima</title>
  <meta name="description" content="<%= it.description %>">
  <% if (!it.page.indexed) { %><meta name="robots" content="noindex"><% } %>
  <meta property="og:site_name" content="Tarima">
  <meta property="og:type" content="website">
  <meta property="og:url" content="<%= it.url %>">
  <meta property="og:title" content="<%= it.page.title %>">
  <meta property="og:description" content="<%= it.description %>">
  <meta property="og:image" content="<%= it.imageUrl %>">
  <meta name="twitter:card" content="<%= it.page.picture ? 'summary_large_image' : 'summary' %>">
  <link rel="icon" href="/static/favicon.png">
  <style>${STYLES}</style>
</head>
<body>
  <header class="row">
    <a class="brand" href="/?lang=<%= it.language %>">Tarima</a>
    <% for (const { code, name } of it.otherLanguages) { %>
      <a class="chip" href="?lang=<%= code %>" lang="<%= code %>" hreflang="<%= code %>"><%= name %></a>
    <% } %>
  </header>
  <main><%~ it.page.content %></main>
  <footer class="row">
    <a href="${pageRoutes.getTermsPage.path}?lang=<%= it.language %>"><%= it.texts.footer.terms %></a>
    <a href="${pageRoutes.getPrivacyPage.path}?lang=<%= it.language %>"><%= it.texts.footer.privacy %></a>
    <a href="${pageRoutes.getDeletionPage.path}?lang=<%= it.language %>"><%= it.texts.footer.deletion %></a>
    <a href="${pageRoutes.getCreditsPage.path}?lang=<%= it.language %>"><%= it.texts.footer.credits %></a>
  </footer>
</body>
</html>`);

/** About as much as the preview of a link shows. */
const EXCERPT_LENGTH = 200;

function excerpt(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  return (
    characters.slice(0, EXCERPT_LENGTH).join('') + (characters.length > EXCERPT_LENGTH ? '…' : '')
  );
}

function languageOf(request: Request): Language {
  const preferred = languageSchema
    .catch('en')
    .parse(request.acceptsLanguages(languageSchema.options));
  return languageSchema.catch(preferred).parse(request.query.lang);
}

/** Answers with a page in the visitor's language. Set any status on the response first. */
export function sendPage(
  settings: Settings,
  response: Response,
  write: (visit: Visit) => Page,
): void {
  const language = languageOf(response.req);
  const visit = { settings, language, texts: PAGE_TEXTS[language] };
  const page = write(visit);
  const html = layout({
    ...visit,
    page,
    url: `${settings.PUBLIC_URL}${response.req.path}`,
    description: excerpt(page.description),
    imageUrl: page.picture
      ? pictureUrl(page.picture, 'medium')
      : `${settings.PUBLIC_URL}/static/icon.png`,
    otherLanguages: languageSchema.options
      .filter((code) => code !== language)
      .map((code) => ({ code, name: PAGE_TEXTS[code].languageName })),
  });
  // What a page shows may be removed at any moment.
  response.vary('Accept-Language').set('Cache-Control', 'no-cache').send(html);
}

const buttons = template<{ texts: PageTexts; web: string; phone: string }>(`
<div class="row">
  <a class="button" href="<%= it.web %>"><%= it.texts.openOnWeb %></a>
  <a class="button tonal" href="<%= it.phone %>"><%= it.texts.openOnPhone %></a>
</div>`);

/** The two ways to a screen of the app, such as `post/ID`: in this browser, and on the phone. */
export function waysIn({ settings, texts }: Visit, screen = ''): string {
  return buttons({ texts, web: `${webAppUrl(settings)}/${screen}`, phone: `tarima://${screen}` });
}
