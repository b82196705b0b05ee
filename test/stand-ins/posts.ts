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
  ...changes
} = {}) {
  return {
    id: randomUUID(),
    profile_id: author.id,
    author,
    kind: 'text',
    body: 'New single on Friday',
    media: [],
    links: [],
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
