import type { Post, PostKind } from '@tarima/contract';
import { isSharedSql, isVisibleSql, type Viewer } from '../access/posts';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import { mediaJson } from '../media/present';
import { summaryJson } from '../profiles/summaries';
import { found } from '../refusal';
import { presentPost, type PostColumns } from './present';

export type Reading = Pick<Context, 'pool' | 'settings'>;

/** The admin console, which sees every post and likes none. */
export const CONSOLE = 'console';
export type Audience = Viewer | typeof CONSOLE;

function detailsSql(kind: PostKind, table: string, columns: string): string {
  return `CASE WHEN post.kind = '${kind}' THEN (
    SELECT to_json(details) FROM (SELECT ${columns} FROM ${table} WHERE post_id = post.id) details
  ) END`;
}

const CONCERT = `venue_name, venue_profile_id, address, lat, lng, starts_at, local_starts_at,
  time_zone, ticket_url, cancelled, city, town_id,
  (SELECT media_id FROM post_media WHERE post_id = post.id AND position = 0) AS poster_media_id`;
const LESSON = 'subject, mode, price_cents, currency, city, town_id';
const LISTING = `deal, category, title, condition, price_cents, currency, rent_period, seller_kind,
  state, city, town_id`;
const OFFER = 'title, valid_until, (expires_at <= now()) IS TRUE AS expired';

// Posts $1 and the originals that they repost, for user $2 acting as profile $3, or for the console
// ($4). Every list runs this, so it is one prepared statement.
const POSTS_BY_ID = `
  SELECT wanted.is_original, post.id, post.profile_id, post.kind, post.body, post.links,
    post.status, post.revision, post.reject_reason, post.is_repost, post.repost_of,
    post.like_count, post.comment_count, post.repost_count,
    post.created_at, post.submitted_at, post.reviewed_at, post.published_at,
    (SELECT ${summaryJson('author')} FROM profiles author WHERE author.id = post.profile_id) AS author,
    to_json(ARRAY(
      SELECT (SELECT ${mediaJson('file')} FROM media file WHERE file.id = link.media_id)
      FROM post_media link WHERE link.post_id = post.id ORDER BY link.position
    )) AS media,
    ${detailsSql('concert', 'concerts', CONCERT)} AS concert,
    ${detailsSql('lesson', 'lessons', LESSON)} AS lesson,
    ${detailsSql('marketplace', 'listings', LISTING)} AS listing,
    ${detailsSql('offer', 'offers', OFFER)} AS offer,
    post.like_count > 0 AND (
      SELECT true FROM likes WHERE profile_id = $3 AND post_id = post.id
    ) IS TRUE AS liked,
    post.repost_count > 0 AND (
      SELECT true FROM posts WHERE profile_id = $3 AND repost_of = post.id AND body = ''
    ) IS TRUE AS reposted
  FROM posts asked
  CROSS JOIN LATERAL (VALUES (asked.id, false), (asked.repost_of, true)) wanted (id, is_original)
  JOIN posts post ON post.id = wanted.id
  WHERE asked.id = ANY((SELECT $1::uuid[])::uuid[]) AND CASE
    WHEN wanted.is_original THEN ${isSharedSql('post', '$2')}
    ELSE $4 OR ${isVisibleSql('post', '$2')}
  END`;

/** Those of the posts that the audience may see, in the order asked, in one query. */
export async function loadPosts(
  { pool, settings }: Reading,
  audience: Audience,
  ids: readonly string[],
): Promise<Post[]> {
  if (ids.length === 0) return [];
  const viewer = audience === CONSOLE ? undefined : audience;
  const rows = await prepared<PostColumns & { is_original: boolean }>(pool, POSTS_BY_ID, [
    ids,
    viewer?.user_id,
    viewer?.profile_id,
    audience === CONSOLE,
  ]);

  const asked = new Map<string, PostColumns>();
  const originals = new Map<string | null, PostColumns>();
  for (const { is_original, ...row } of rows) (is_original ? originals : asked).set(row.id, row);

  return ids
    .flatMap((id) => asked.get(id) ?? [])
    .map((row) => presentPost(settings, row, originals.get(row.repost_of)));
}

export async function loadPost(reading: Reading, audience: Audience, id: string): Promise<Post> {
  const [post] = await loadPosts(reading, audience, [id]);
  return found(post);
}
