import type { RatingInput } from '@tarima/contract';
import type { ActingCaller } from '../accounts/caller';
import type { Context } from '../context';
import { transaction } from '../database/transaction';
import { notify } from '../notifications/notify';
import { reachOwner } from '../profiles/owner';
import { RatingRow } from './rating.entity';

export function rate(
  { db, live }: Context,
  actor: ActingCaller,
  profileId: string,
  { stars, text }: RatingInput,
): Promise<void> {
  return transaction(db, async (tx) => {
    const ownerId = await reachOwner(tx, actor.user_id, profileId);
    const rating = {
      rater_user_id: actor.user_id,
      rater_profile_id: actor.profile_id,
      rated_profile_id: profileId,
      stars,
      text: text || null,
      updated_at: () => 'now()',
    };
    await tx.upsert(RatingRow, rating, ['rater_user_id', 'rated_profile_id']);
    await notify(tx, live, { kind: 'rating', user_id: ownerId, ref_id: profileId, actor });
  });
}

/** A rating can be taken back across a block too: it is the member's own. */
export async function removeRating(
  { db }: Context,
  userId: string,
  profileId: string,
): Promise<void> {
  await transaction(db, (tx) =>
    tx.delete(RatingRow, { rater_user_id: userId, rated_profile_id: profileId }),
  );
}
