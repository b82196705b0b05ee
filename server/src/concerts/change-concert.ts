import type { EntityManager } from 'typeorm';
import { lockPost, ownPost, visiblePost } from '../access/posts';
import type { Caller } from '../accounts/caller';
import { transaction } from '../database/transaction';
import { ProfileRow } from '../profiles/profile.entity';
import { found, Refusal } from '../refusal';
import { ConcertRow } from './concert.entity';

// Neither of these is an edit, so neither sends the concert back to review.

export function setCancelled(
  db: EntityManager,
  author: Caller,
  post_id: string,
  cancelled: boolean,
): Promise<void> {
  return transaction(db, async (tx) => {
    const { kind } = await ownPost(tx, author, post_id);
    if (kind !== 'concert') throw new Refusal('not_found');
    await tx.update(ConcertRow, { post_id }, { cancelled });
  });
}

/** A venue's owner may do this even after blocking the author, when the post is hidden from them. */
export function unlinkVenue(db: EntityManager, owner: Caller, post_id: string): Promise<void> {
  return transaction(db, async (tx) => {
    await lockPost(tx, post_id);
    const { venue_profile_id: id } = found(await tx.findOneBy(ConcertRow, { post_id }));
    if (id && (await tx.existsBy(ProfileRow, { id, user_id: owner.user_id }))) {
      // The pin came from the venue, and would keep sending people there.
      await tx.update(ConcertRow, { post_id }, { venue_profile_id: null, lat: null, lng: null });
      return;
    }
    await visiblePost(tx, owner, post_id);
    if (id) throw new Refusal('forbidden');
  });
}
