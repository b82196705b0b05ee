import type { EntityManager } from 'typeorm';
import { PostRow } from '../posts/post.entity';
import { found, Refusal } from '../refusal';
import { isActiveSql, noBlockSql } from './people';

// The one rule of who sees a post, and with it the post's comments and files. The `…Sql` functions
// take the alias of a posts row and an SQL expression for the viewer's user id.

/** Who is looking, and as which profile. A caller fits. */
export interface Viewer {
  readonly user_id: string | null;
  readonly profile_id: string | null;
}

/** Someone who opens a shared link without signing in. */
export const ANYONE: Viewer = { user_id: null, profile_id: null };

/** What a member wrote reaches a viewer unless they are suspended or either blocks the other. */
export function isHeardSql(author: string, viewer: string): string {
  return `(${isActiveSql(author)} AND ${noBlockSql(viewer, author)})`;
}

/** The post is out for this viewer. Lists that show everyone's posts hold these alone. */
export function isSharedSql(post: string, viewer: string): string {
  return `(${post}.status = 'approved' AND ${isHeardSql(`${post}.user_id`, viewer)})`;
}

/** Authors also see their own posts that are pending, rejected or removed. */
export function isVisibleSql(post: string, viewer: string): string {
  return `(${post}.user_id = ${viewer} OR ${isSharedSql(post, viewer)})`;
}

/** A post that the viewer sees. Any other is as missing as one that does not exist. */
export async function visiblePost(db: EntityManager, viewer: Viewer, id: string): Promise<PostRow> {
  const post = await db
    .createQueryBuilder(PostRow, 'post')
    .where({ id })
    .andWhere(isVisibleSql('post', ':viewerId'), { viewerId: viewer.user_id })
    .getOne();
  return found(post);
}

/** A post that the viewer may like, comment on or repost. */
export async function approvedPost(
  db: EntityManager,
  viewer: Viewer,
  id: string,
): Promise<PostRow> {
  const post = await visiblePost(db, viewer, id);
  if (post.status !== 'approved') throw new Refusal('not_approved');
  return post;
}

/** Any post, held until the transaction ends, so that edits and verdicts take turns. */
export function lockPost(tx: EntityManager, id: string): Promise<PostRow | null> {
  return tx.findOne(PostRow, { where: { id }, lock: { mode: 'for_no_key_update' } });
}

/** A post by any of the viewer's own profiles, locked for a change. */
export async function ownPost(tx: EntityManager, viewer: Viewer, id: string): Promise<PostRow> {
  const post = found(await lockPost(tx, id));
  if (post.user_id === viewer.user_id) return post;
  await visiblePost(tx, viewer, id);
  throw new Refusal('forbidden');
}
