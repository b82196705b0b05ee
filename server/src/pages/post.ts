import { isPlace, linkHost, type Post } from '@tarima/contract';
import { ANYONE } from '../access/posts';
import type { Context } from '../context';
import { loadPosts } from '../posts/load-posts';
import { headlineOf, type Headline } from './headline';
import { waysIn, type Page, type Visit } from './layout';
import { avatarOf, chipsOf, imageOf, joinFacts, playerOf, typeAndTown } from './parts';
import { POST_TEXTS } from './post-texts';
import { template } from './template';

export async function findSharedPost(context: Context, id: string): Promise<Post | undefined> {
  const [post] = await loadPosts(context, ANYONE, [id]);
  return post;
}

interface PostView {
  readonly post: Post;
  readonly authorUrl: string;
  readonly authorLine: string;
  readonly headline: Headline | null;
  readonly links: readonly { url: string; label: string }[];
  readonly html: Record<'avatar' | 'facts' | 'media' | 'original', string>;
}

const article = template<PostView>(`
<article class="stack">
  <a class="person" href="<%= it.authorUrl %>">
    <%~ it.html.avatar %>
    <div><strong><%= it.post.author.display_name %></strong><p class="muted"><%= it.authorLine %></p></div>
  </a>
  <% if (it.headline) { %>
    <% if (it.headline.warning) { %><p><span class="chip warning"><%= it.headline.warning %></span></p><% } %>
    <div><h2 class="title"><%= it.headline.title %></h2><p class="highlight"><%= it.headline.highlight %></p></div>
    <%~ it.html.facts %>
  <% } %>
  <%~ it.html.media %>
  <% if (it.post.body) { %><p class="card typed"><%= it.post.body %></p><% } %>
  <% for (const { url, label } of it.links) { %>
    <a class="chip" href="<%= url %>" rel="nofollow ugc noreferrer"><%= label %></a>
  <% } %>
  <%~ it.html.original %>
</article>`);

const quote = template<{ article: string | null; unavailable: string }>(`
<blockquote>
  <% if (it.article) { %><%~ it.article %><% } else { %><p class="lead"><%= it.unavailable %></p><% } %>
</blockquote>`);

function articleOf(visit: Visit, post: Post): string {
  const { language } = visit;
  const texts = POST_TEXTS[language];
  const { author, concert, media, original } = post;
  const headline = headlineOf(post, language);
  const links = concert?.ticket_url
    ? [{ url: concert.ticket_url, title: texts.tickets }]
    : post.links;
  const pictures = media.filter((file) => file.type === 'image');
  const recordings = media.filter((file) => file.type !== 'image');
  const quoted = {
    article: original && articleOf(visit, original),
    unavailable: visit.texts.unavailable.title,
  };

  return article({
    post,
    authorUrl: `/profile/${author.id}?lang=${language}`,
    authorLine: typeAndTown(author, language),
    headline,
    links: links.map(({ url, title }) => ({ url, label: joinFacts([title, linkHost(url)]) })),
    html: {
      avatar: avatarOf(author),
      facts: chipsOf(headline?.facts ?? []),
      media: [
        ...pictures.map((picture, index) =>
          imageOf(picture, texts.picture(index + 1, pictures.length)),
        ),
        ...recordings.map(playerOf),
      ].join(''),
      original: post.is_repost ? quote(quoted) : '',
    },
  });
}

const page = template<{ title: string; article: string; waysIn: string }>(`
<h1 class="unseen"><%= it.title %></h1>
<%~ it.article %>
<div class="docked"><%~ it.waysIn %></div>`);

export function postPage(visit: Visit, post: Post): Page {
  const shown = post.original ?? post;
  const { author } = shown;
  const headline = headlineOf(shown, visit.language);
  const title = headline
    ? joinFacts([headline.title, author.display_name])
    : POST_TEXTS[visit.language].byAuthor(author.display_name);
  const glance = headline ? [headline.warning, headline.highlight, ...headline.facts] : [];

  return {
    title,
    description:
      joinFacts([...glance, post.body || shown.body]) || typeAndTown(author, visit.language),
    picture: shown.media.find((file) => file.type === 'image') ?? author.avatar,
    indexed: !post.is_repost && isPlace(author.type),
    content: page({
      title,
      article: articleOf(visit, post),
      waysIn: waysIn(visit, `post/${post.id}`),
    }),
  };
}
