import {
  pictureUrl,
  termName,
  TYPE_NAMES,
  type Language,
  type Picture,
  type ProfileSummary,
} from '@tarima/contract';
import { template } from './template';

export function joinFacts(facts: readonly (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' • ');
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
