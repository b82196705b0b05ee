import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import { approvedPost, lockPost } from '../access/posts';
import type { ActingCaller } from '../accounts/caller';
import { transaction } from '../database/transaction';
import type { Live } from '../live/live';
import { notify } from '../notifications/notify';
import { PostRow } from '../posts/post.entity';
import { found } from '../refusal';

/** Reposting a repost passes on its original. */
async function originalOf(tx: EntityManager, actor: ActingCaller, id: string): Promise<PostRow> {
  const post = await approvedPost(tx, actor, id);
  return post.is_repost ? approvedPost(tx, actor, found(post.repost_of)) : post;
}

/** Tells the original's author, once the repost is out. */
export async function announceRepost(
  tx: EntityManager,
  live: Live,
  repost: Pick<PostRow, 'user_id' | 'profile_id' | 'repost_of'>,
): Promise<void> {
  const original = repost.repost_of && (await tx.findOneBy(PostRow, { id: repost.repost_of }));
  if (!original) return;
  const { user_id, id } = original;
  await notify(tx, live, { kind: 'repost', user_id, ref_id: id, actor: repost });
}

/** Gives the repost's id. Without a note there is nothing to review, and one for each profile. */
export async function repost(
  tx: EntityManager,
  live: Live,
  actor: ActingCaller,
  { post_id, body }: { readonly post_id: string; readonly body: string },
): Promise<string> {
  const { user_id, profile_id } = actor;
  const { id: repost_of } = await originalOf(tx, actor, post_id);
  const id = randomUUID();
  const row = { id, user_id, profile_id, kind: 'text', body, is_repost: true, repost_of } as const;
  if (body) {
    await tx.insert(PostRow, row);
    return id;
  }

  await lockPost(tx, repost_of);
  const earlier = await tx.findOneBy(PostRow, { profile_id, repost_of, body });
  if (earlier) return earlier.id;
  await tx.insert(PostRow, { ...row, status: 'approved', published_at: () => 'now()' });
  await announceRepost(tx, live, row);
  return id;
}

export async function undoRepost(
  db: EntityManager,
  { profile_id }: ActingCaller,
  postId: string,
): Promise<void> {
  const post = await db.findOneBy(PostRow, { id: postId });
  const repost_of = post?.repost_of ?? postId;
  await transaction(db, (tx) => tx.delete(PostRow, { profile_id, repost_of, body: '' }));
}
