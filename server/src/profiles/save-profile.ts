import { currencyOfCountry, isPlace, type CheckedProfile } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { indexProfile } from '../discover/indexing/index-profile';
import { claimMedia } from '../media/claim';
import { locate } from './locate';
import { withInternationalPhones } from './phones';
import { ProfilePhotoRow } from './profile-photo.entity';
import { ProfileRow } from './profile.entity';

/** Writes a whole profile, new or not, with its pictures. What the input leaves out is emptied. */
export async function saveProfile(
  tx: EntityManager,
  { id, user_id }: Pick<ProfileRow, 'id' | 'user_id'>,
  input: CheckedProfile,
): Promise<void> {
  const { type, details = {}, avatar_id = null, cover_id = null, photo_ids = [] } = input;
  const { country, ...location } = await locate(tx, input);
  const fields = { avatar_id, cover_id, photo_ids };
  await claimMedia(tx, { userId: user_id, purpose: 'profile', fields });

  const row = {
    id,
    user_id,
    type,
    display_name: input.display_name,
    bio: input.bio ?? '',
    avatar_id,
    cover_id,
    ...location,
    address: input.address || null,
    show_address: isPlace(type) || (input.show_address ?? false),
    tags: input.tags ?? [],
    contact_in_app: input.contact_in_app ?? true,
    currency: input.currency ?? currencyOfCountry(country),
    details: withInternationalPhones({ type, details }, country),
  };
  await tx.upsert(ProfileRow, row, ['id']);

  await tx.delete(ProfilePhotoRow, { profile_id: id });
  await tx.insert(
    ProfilePhotoRow,
    [...new Set(photo_ids)].map((media_id, position) => ({ profile_id: id, position, media_id })),
  );
  await indexProfile(tx, id);
}
