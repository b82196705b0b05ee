import { randomUUID } from 'node:crypto';
import type { Comment, Page, PageQuery } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { approvedPost, isHeardSql, visiblePost, type Viewer } from '../access/posts';
import type { ActingCaller } from '../accounts/caller';
import type { Context } from '../context';
import { pageByTime } from '../database/paging';
import { findRows } from '../database/prepared';
import { transaction } from '../database/transaction';
import type { Live } from '../live/live';
import { notify } from '../notifications/notify';
import { loadSummaries } from '../profiles/summaries';
import { found, Refusal } from '../refusal';
import { CommentRow } from './comment.entity';

/** Whoever calls this has decided that the rows may be seen. */
async function presentComments(context: Context, rows: CommentRow[]): Promise<Comment[]> {
  const authors = await loadSummaries(
    context,
    rows.map(({ profile_id }) => profile_id),
  );
  return rows.flatMap(({ user_id, created_at, ...comment }) => {
    const author = authors.get(comment.profile_id);
    return author ? { ...comment, author, created_at: created_at.toISOString() } : [];
  });
}

export async function loadComment(context: Context, id: string): Promise<Comment> {
  const [comment] = await presentComments(context, await findRows(context, CommentRow, 'id', [id]));
  return found(comment);
}

export async function listComments(
  context: Context,
  viewer: Viewer,
  post_id: string,
  paging: PageQuery,
): Promise<Page<Comment>> {
  await visiblePost(context.db, viewer, post_id);
  const heard = context.db
    .createQueryBuilder(CommentRow, 'comment')
    .where({ post_id })
    .andWhere(isHeardSql('comment.user_id', ':viewerId'), { viewerId: viewer.user_id });
  const { items, next_cursor } = await pageByTime(context.pool, heard, paging, {
    direction: 'ASC',
  });
  return { items: await presentComments(context, items), next_cursor };
}

export async function addComment(
  tx: EntityManager,
  live: Live,
  actor: ActingCaller,
  { post_id, body }: Pick<CommentRow, 'post_id' | 'body'>,
): Promise<string> {
  const post = await approvedPost(tx, actor, post_id);
  const { user_id, profile_id } = actor;
  const id = randomUUID();
  await tx.insert(CommentRow, { id, post_id, user_id, profile_id, body });
  await notify(tx, live, {
    kind: 'comment',
    user_id: post.user_id,
    ref_id: post_id,
    actor,
    comment_id: id,
  });
  return id;
}

export async function deleteComment(db: EntityManager, viewer: Viewer, id: string): Promise<void> {
  const comment = found(await db.findOneBy(CommentRow, { id }));
  if (comment.user_id !== viewer.user_id) {
    await visiblePost(db, viewer, comment.post_id);
    throw new Refusal('forbidden');
  }
  await transaction(db, (tx) => tx.delete(CommentRow, id));
}
