import {
  pictureUrl,
  termName,
  TYPE_NAMES,
  type Language,
  type Media,
  type Picture,
  type ProfileSummary,
} from '@tarima/contract';
import { template } from './template';

export function joinFacts(facts: readonly (string | null | undefined)[]): string {
  return facts.filter(Boolean).join(' • ');
}

/** Spells out a date such as `2027-04-03`. */
export function formatDay(date: string, language: Language): string {
  return new Date(date).toLocaleDateString(language, { dateStyle: 'long', timeZone: 'UTC' });
}

/** "Band • Bilbao". */
export function typeAndTown({ type, city }: ProfileSummary, language: Language): string {
  return joinFacts([termName(TYPE_NAMES[type], language), city]);
}

const avatar = template<{ url: string | null; initial: string }>(`
<% if (it.url) { %>
  <img class="avatar" src="<%= it.url %>" alt="">
<% } else { %>
  <span class="avatar" aria-hidden="true"><%= it.initial %></span>
<% } %>`);

export function avatarOf(profile: ProfileSummary): string {
  const [initial = ''] = profile.display_name.toUpperCase();
  return avatar({ url: profile.avatar && pictureUrl(profile.avatar, 'small'), initial });
}

const image = template<Picture & { alt: string }>(`
<img class="picture" src="<%= it.url %>" alt="<%= it.alt %>" loading="lazy"
  width="<%= it.width %>" height="<%= it.height %>" style="background: <%= it.color %>">`);

export function imageOf(picture: Picture, alt = ''): string {
  return image({ ...picture, url: pictureUrl(picture, 'medium'), alt });
}

export const playerOf = template<Exclude<Media, { type: 'image' }>>(`
<% if (it.type === 'video') { %>
  <video class="picture" src="<%= it.url %>" width="<%= it.width %>" height="<%= it.height %>"
    controls playsinline preload="metadata"></video>
<% } else { %>
  <audio src="<%= it.url %>" controls preload="metadata"></audio>
<% } %>`);

const chips = template<{ facts: string[] }>(`
<p class="row"><% for (const fact of it.facts) { %><span class="chip"><%= fact %></span> <% } %></p>`);

/** A row of the facts that are not empty. */
export function chipsOf(candidates: readonly string[]): string {
  const facts = candidates.filter(Boolean);
  return facts.length > 0 ? chips({ facts }) : '';
}
