import type { PostStatus } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { lockPost } from '../access/posts';
import { recordAction } from '../admin/record';
import { transaction } from '../database/transaction';
import type { Live } from '../live/live';
import { setMediaPublic } from '../media/claim';
import { notify } from '../notifications/notify';
import { mediaIdsOf } from '../posts/post-media';
import { PostRow } from '../posts/post.entity';
import { announceRepost } from '../reactions/reposts';
import { found, Refusal } from '../refusal';

/** An admin at work. `db` may be a transaction that the verdict is to join. */
export interface Reviewer {
  readonly db: EntityManager;
  readonly live: Live;
  readonly adminId: string;
}

interface Verdict {
  readonly status: Exclude<PostStatus, 'pending'>;
  readonly reason?: string;
}

type Seen = Pick<PostRow, 'id' | 'revision'>;

async function carryOut(
  { db: tx, live, adminId }: Reviewer,
  post: PostRow,
  { status, reason }: Verdict,
): Promise<void> {
  const { id, user_id, revision } = post;
  const isFirstApproval = status === 'approved' && !post.published_at;
  await tx.update(PostRow, id, {
    status,
    reject_reason: reason ?? null,
    reviewed_at: () => 'now()',
    ...(isFirstApproval && { published_at: () => 'now()' }),
  });
  await setMediaPublic(tx, await mediaIdsOf(tx, id), status === 'approved');
  await recordAction(tx, {
    admin_id: adminId,
    decision: status,
    target_type: 'post',
    target_id: id,
    member_id: user_id,
    revision,
    reason,
  });
  await notify(tx, live, { kind: `post_${status}`, user_id, ref_id: id });
  if (isFirstApproval) await announceRepost(tx, live, post);
}

/** Approves or rejects a pending post. Repeating a verdict changes nothing. */
export function review(reviewer: Reviewer, seen: Seen, verdict: Verdict): Promise<void> {
  return transaction(reviewer.db, async (db) => {
    const post = found(await lockPost(db, seen.id));
    if (post.revision !== seen.revision) throw new Refusal('stale_revision');
    if (post.status === verdict.status) return;
    if (post.status !== 'pending') throw new Refusal('already_decided');
    await carryOut({ ...reviewer, db }, post, verdict);
  });
}

/** One after another, so that the posts keep their order and one refusal stops no other. */
export async function approveAll(
  reviewer: Reviewer,
  posts: readonly Seen[],
): Promise<{ approved: string[]; skipped: string[] }> {
  const approved: string[] = [];
  const skipped: string[] = [];
  for (const seen of posts) {
    try {
      await review(reviewer, seen, { status: 'approved' });
      approved.push(seen.id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      skipped.push(seen.id);
    }
  }
  return { approved, skipped };
}

/** Takes no revision: an edit must not let a reported post slip away. */
export function removePost(reviewer: Reviewer, id: string, reason: string): Promise<void> {
  return transaction(reviewer.db, async (db) => {
    const post = found(await lockPost(db, id));
    if (post.status === 'removed') return;
    if (!post.published_at) throw new Refusal('not_approved');
    await carryOut({ ...reviewer, db }, post, { status: 'removed', reason });
  });
}
