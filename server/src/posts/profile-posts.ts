import {
  concertCutoff,
  type Page,
  type ParsedInput,
  type Post,
  type postRoutes,
} from '@tarima/contract';
import type { Viewer } from '../access/posts';
import type { Context } from '../context';
import { newestFirst, pagePosts, POSTED_AT } from './page-posts';
import { PostRow } from './post.entity';

type Query = ParsedInput<typeof postRoutes.listProfilePosts>['query'];

const STILL_STANDS = `status = 'approved' AND CASE kind
  WHEN 'marketplace' THEN (SELECT state = 'sold' FROM listings WHERE post_id = post.id)
  WHEN 'offer' THEN (SELECT expires_at <= now() FROM offers WHERE post_id = post.id)
  WHEN 'concert' THEN (SELECT starts_at <= :cutoff FROM concerts WHERE post_id = post.id)
END IS NOT TRUE`;

export function listProfilePosts(
  context: Context,
  viewer: Viewer,
  profile_id: string,
  { kind, current, except, ...paging }: Query,
): Promise<Page<Post>> {
  const candidates = context.db.createQueryBuilder(PostRow, 'post').where({ profile_id });
  if (kind) candidates.andWhere({ kind });
  if (current) candidates.andWhere(STILL_STANDS, { cutoff: concertCutoff() });
  if (except) candidates.andWhere('id <> :except', { except });
  return pagePosts(
    context,
    viewer,
    { candidates, idColumn: 'id', order: newestFirst(POSTED_AT), withUnapproved: true },
    paging,
  );
}
