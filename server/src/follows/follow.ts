import type { ActingCaller } from '../accounts/caller';
import type { Context } from '../context';
import { transaction } from '../database/transaction';
import { notify } from '../notifications/notify';
import { reachOwner } from '../profiles/owner';
import { FollowRow } from './follow.entity';

export function follow(
  { db, live }: Context,
  actor: ActingCaller,
  profileId: string,
): Promise<void> {
  return transaction(db, async (tx) => {
    const ownerId = await reachOwner(tx, actor.user_id, profileId);
    await tx
      .createQueryBuilder()
      .insert()
      .into(FollowRow)
      .values({ follower_profile_id: actor.profile_id, followed_profile_id: profileId })
      .orIgnore()
      .execute();
    await notify(tx, live, { kind: 'follow', user_id: ownerId, ref_id: profileId, actor });
  });
}

export async function unfollow(
  { db }: Context,
  actor: ActingCaller,
  profileId: string,
): Promise<void> {
  await transaction(db, (tx) =>
    tx.delete(FollowRow, { follower_profile_id: actor.profile_id, followed_profile_id: profileId }),
  );
}
