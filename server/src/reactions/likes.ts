import type { LikeState } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { approvedPost, visiblePost } from '../access/posts';
import type { ActingCaller } from '../accounts/caller';
import type { Context } from '../context';
import { transaction } from '../database/transaction';
import { notify } from '../notifications/notify';
import { PostRow } from '../posts/post.entity';
import { found } from '../refusal';
import { LikeRow } from './like.entity';

async function countLikes(db: EntityManager, id: string): Promise<number> {
  const post = await db.findOne(PostRow, { select: { id: true, like_count: true }, where: { id } });
  return found(post).like_count;
}

export async function like(
  { db, live }: Context,
  actor: ActingCaller,
  post_id: string,
): Promise<LikeState> {
  await transaction(db, async (tx) => {
    const { user_id } = await approvedPost(tx, actor, post_id);
    const row = { post_id, profile_id: actor.profile_id };
    await tx.createQueryBuilder().insert().into(LikeRow).values(row).orIgnore().execute();
    await notify(tx, live, { kind: 'like', user_id, ref_id: post_id, actor });
  });
  return { liked: true, like_count: await countLikes(db, post_id) };
}

export async function unlike(
  db: EntityManager,
  actor: ActingCaller,
  post_id: string,
): Promise<LikeState> {
  await visiblePost(db, actor, post_id);
  await transaction(db, (tx) => tx.delete(LikeRow, { post_id, profile_id: actor.profile_id }));
  return { liked: false, like_count: await countLikes(db, post_id) };
}
