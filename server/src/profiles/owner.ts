import type { EntityManager } from 'typeorm';
import { canReach, lockPair } from '../access/people';
import { found, Refusal } from '../refusal';
import { ProfileRow } from './profile.entity';

/** The user id behind a profile. A hidden profile is refused as missing. */
export async function ownerOf(db: EntityManager, profileId: string): Promise<string> {
  const profile = await db.findOne(ProfileRow, {
    select: { id: true, user_id: true },
    where: { id: profileId, hidden: false },
  });
  return found(profile).user_id;
}

/** The owner of a profile that the user may follow or rate: someone else, with no block between. */
export async function reachOwner(
  tx: EntityManager,
  userId: string,
  profileId: string,
): Promise<string> {
  const ownerId = await ownerOf(tx, profileId);
  if (ownerId === userId) throw new Refusal('own_profile');

  await lockPair(tx, userId, ownerId);
  if (!(await canReach(tx, userId, ownerId))) throw new Refusal('cannot_reach');
  return ownerId;
}
