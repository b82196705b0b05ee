import {
  linkSchema,
  toInstant,
  type Concert,
  type Media,
  type Post,
  type Profile,
} from '@tarima/contract';
import { listLinks, type PostFormValues } from './post-form';
import { DRAFT_POST_ID } from './posts';

function buildConcert({ concert, attachments }: PostFormValues): Concert | null {
  const { date, time, ticket_url, ...venue } = concert;
  const [poster] = attachments.image;
  if (!date || !time || !poster) return null;
  return {
    ...venue,
    starts_at: toInstant({ date, time }, venue.time_zone).toISOString(),
    local_starts_at: `${date}T${time}`,
    poster_media_id: poster.id,
    ticket_url: linkSchema.safeParse(ticket_url).data ?? null,
    cancelled: false,
  };
}

/** The post that `values` will become once approved. `values` must have passed validation. */
export function buildPreviewPost(values: PostFormValues, author: Profile, media: Media[]): Post {
  const { kind, listing } = values;
  const { price } = listing;
  const now = new Date().toISOString();
  return {
    id: DRAFT_POST_ID,
    profile_id: author.id,
    author,
    kind,
    body: values.body.trim(),
    media: media.map((file, order) => ({ ...file, order })),
    links: listLinks(values).map(({ url, title }, position) => ({
      url: linkSchema.parse(url),
      title,
      position,
    })),
    concert: kind === 'concert' ? buildConcert(values) : null,
    lesson: kind === 'lesson' ? values.lesson : null,
    listing: kind === 'marketplace' && price ? { ...listing, price, state: 'available' } : null,
    offer: kind === 'offer' ? { ...values.offer, expired: false } : null,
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
    created_at: now,
    submitted_at: now,
    reviewed_at: now,
    published_at: now,
  };
}
