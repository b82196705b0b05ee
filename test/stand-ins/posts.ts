import { randomUUID } from 'node:crypto';
import { aProfile } from './records';

const PUBLISHED_AT = '2027-01-02T10:00:00.000Z';

const MEDIA_FIELDS = {
  image: { width: 800, height: 600, thumbhash: '', color: '#c83232', duration_s: null },
  video: { width: 1280, height: 720, duration_s: 8 },
  audio: { duration_s: 185 },
};

export function buildMedia(type) {
  const id = randomUUID();
  const url = `https://tarima.example.org/media/${id}`;
  return { type, id, url, size_bytes: 1000, ...MEDIA_FIELDS[type] };
}

/** An approved text post, unless `changes` say otherwise. */
export function buildPost({
  author = aProfile({ display_name: 'Los Vencejos' }),
  media = [],
  links = [],
  ...changes
} = {}) {
  return {
    id: randomUUID(),
    profile_id: author.id,
    author,
    kind: 'text',
    body: 'New single on Friday',
    media: media.map((file, order) => ({ ...file, order })),
    links: links.map((link, position) => ({ ...link, position })),
    concert: null,
    lesson: null,
    listing: null,
    offer: null,
    status: 'approved',
    revision: 1,
    reject_reason: null,
    is_repost: false,
    repost_of: null,
    original: null,
    like_count: 0,
    comment_count: 0,
    repost_count: 0,
    liked: false,
    reposted: false,
    created_at: PUBLISHED_AT,
    submitted_at: PUBLISHED_AT,
    reviewed_at: PUBLISHED_AT,
    published_at: PUBLISHED_AT,
    ...changes,
  };
}

export function buildRepost(original) {
  return buildPost({ body: '', is_repost: true, repost_of: original.id, original });
}

export function buildComment(post, body) {
  const author = aProfile();
  return {
    id: randomUUID(),
    post_id: post.id,
    profile_id: author.id,
    author,
    body,
    created_at: PUBLISHED_AT,
  };
}

const CITY = { city: 'Santa Cruz de Tenerife', town_id: null };

export function buildListingPost() {
  return buildPost({
    kind: 'marketplace',
    media: [buildMedia('image')],
    listing: {
      deal: 'sale',
      category: 'instrument',
      title: 'Timple',
      condition: 'used',
      price: '180.00',
      currency: 'EUR',
      rent_period: null,
      seller_kind: 'private',
      state: 'available',
      ...CITY,
    },
  });
}

export function buildConcertPost() {
  const poster = buildMedia('image');
  return buildPost({
    kind: 'concert',
    media: [poster],
    concert: {
      venue_name: 'Aguere',
      venue_profile_id: null,
      address: 'Calle Herradores 47',
      lat: 28.48,
      lng: -16.31,
      starts_at: '2099-04-03T20:00:00.000Z',
      local_starts_at: '2099-04-03T21:00',
      time_zone: 'Atlantic/Canary',
      poster_media_id: poster.id,
      ticket_url: null,
      cancelled: false,
      ...CITY,
    },
  });
}
