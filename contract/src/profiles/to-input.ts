import { currencyOfCountry } from '../money';
import { allAnswers } from './fields';
import type { ProfileInput } from './input';
import type { Profile } from './profile';

/** A default currency follows the profile to another country, but never from under a price. */
function settledCurrency(profile: Profile): string | null {
  const wasChosen = profile.currency !== currencyOfCountry(profile.town?.country);
  const hasPrices = allAnswers(profile).some(({ kind }) => kind === 'price');
  return wasChosen || hasPrices ? profile.currency : null;
}

/** One's own profile as its editor starts: saving this changes nothing. */
export function toProfileInput(profile: Profile): ProfileInput {
  return {
    type: profile.type,
    display_name: profile.display_name,
    bio: profile.bio,
    avatar_id: profile.avatar?.id ?? null,
    cover_id: profile.cover?.id ?? null,
    photo_ids: profile.photos.map(({ id }) => id),
    city: profile.city,
    town_id: profile.town_id,
    address: profile.address ?? '',
    show_address: profile.show_address,
    lat: profile.approximate ? null : profile.lat,
    lng: profile.approximate ? null : profile.lng,
    tags: profile.tags,
    contact_in_app: profile.contact_in_app,
    currency: settledCurrency(profile),
    details: profile.details,
  };
}
