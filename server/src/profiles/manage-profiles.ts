import { randomUUID } from 'node:crypto';
import type { CheckedProfile, ProfileChanges } from '@tarima/contract';
import { Not, type EntityManager } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { lockUser } from '../accounts/users';
import type { Context } from '../context';
import { transaction } from '../database/transaction';
import { RatingRow } from '../ratings/rating.entity';
import { Refusal } from '../refusal';
import { applyChanges } from './apply-changes';
import { loadProfileToChange } from './load-profile';
import { ProfileRow } from './profile.entity';
import { saveProfile } from './save-profile';

/** Changes to one member's profiles take turns, with each other and with the account's status. */
async function lockMember(tx: EntityManager, id: string): Promise<void> {
  const { status } = await tx.findOneOrFail(UserRow, {
    select: { id: true, status: true },
    where: { id },
    lock: { mode: 'for_no_key_update' },
  });
  if (status !== 'active') throw new Refusal(status === 'suspended' ? 'suspended' : 'signed_out');
}

export async function createProfile(
  tx: EntityManager,
  userId: string,
  input: CheckedProfile,
): Promise<string> {
  await lockMember(tx, userId);
  if (await tx.existsBy(ProfileRow, { user_id: userId, type: input.type })) {
    throw new Refusal('type_taken');
  }
  const id = randomUUID();
  await saveProfile(tx, { id, user_id: userId }, input);
  return id;
}

export function updateProfile(
  { db, settings }: Context,
  userId: string,
  id: string,
  changes: ProfileChanges,
): Promise<void> {
  return transaction(db, async (tx) => {
    await lockMember(tx, userId);
    const profile = await loadProfileToChange(tx, settings, userId, id);
    await saveProfile(tx, profile, await applyChanges(tx, profile, changes));
  });
}

export function deleteProfile(
  { db, settings }: Context,
  userId: string,
  id: string,
): Promise<void> {
  return transaction(db, async (tx) => {
    await lockMember(tx, userId);
    await loadProfileToChange(tx, settings, userId, id);
    await dropProfile(tx, userId, id);
  });
}

/** Removes a profile with its posts, by its owner's wish or an admin's, unless it is the last. */
export async function dropProfile(tx: EntityManager, userId: string, id: string): Promise<void> {
  await lockUser(tx, { id: userId });
  const oldestOther = await tx.findOne(ProfileRow, {
    where: { user_id: userId, id: Not(id) },
    order: { created_at: 'ASC' },
  });
  if (!oldestOther) throw new Refusal('last_profile');

  // Ratings belong to the member, so they outlive the profile that signed them.
  await tx.update(RatingRow, { rater_profile_id: id }, { rater_profile_id: oldestOther.id });
  await tx.delete(ProfileRow, { id });
}
