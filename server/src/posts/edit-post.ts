import { check, postContentSchema, type PostChanges } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { ownPost, type Viewer } from '../access/posts';
import type { Context } from '../context';
import { transaction } from '../database/transaction';
import { setListingState } from '../marketplace/my-listings';
import { setMediaPublic } from '../media/claim';
import { findHome } from '../profiles/home';
import { found, Refusal, valid } from '../refusal';
import { applyChanges } from './apply-changes';
import { loadPost } from './load-posts';
import { mediaIdsOf } from './post-media';
import { PostRow } from './post.entity';
import { saveContent } from './save-content';

async function returnToQueue(tx: EntityManager, { id, revision }: PostRow): Promise<void> {
  await tx.update(PostRow, id, {
    status: 'pending',
    revision: revision + 1,
    reject_reason: null,
    reviewed_at: null,
    submitted_at: () => 'now()',
  });
  await setMediaPublic(tx, await mediaIdsOf(tx, id), false);
}

/** Changes that leave a post as it was, such as a repeated request, cost it no new review. */
export function editPost(
  context: Context,
  author: Viewer,
  id: string,
  changes: PostChanges,
): Promise<void> {
  return transaction(context.db, async (tx) => {
    const post = await ownPost(tx, author, id);
    if (post.status === 'removed') throw new Refusal('post_removed');
    if (changes.kind && changes.kind !== post.kind) throw Refusal.ofField('kind', 'kind_is_fixed');
    if (changes.listing?.state) await setListingState(tx, author, id, changes.listing.state);

    const { input, differs } = applyChanges(await loadPost(context, author, id), changes);
    if (!differs && post.status !== 'rejected') return;

    const content = valid(check(postContentSchema, input));
    if (post.is_repost) {
      await tx.update(PostRow, id, { body: content.body });
    } else {
      const home = found(await findHome(context.pool, post.profile_id));
      await saveContent({ tx, post, home }, content);
    }
    await returnToQueue(tx, post);
  });
}

export function deletePost(db: EntityManager, author: Viewer, id: string): Promise<void> {
  return transaction(db, async (tx) => {
    await ownPost(tx, author, id);
    await tx.delete(PostRow, id);
  });
}
