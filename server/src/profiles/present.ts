import type { Profile } from '@tarima/contract';
import { hasBlockedSql } from '../access/people';
import { jsonOf } from '../database/json';
import { pictureJson, presentPicture, type PictureColumns } from '../media/present';
import type { Settings } from '../settings';
import { presentTown } from '../towns/present';
import { cardJson, presentCard, type CardColumns } from './cards';
import { presentSummary, summaryJson, type SummaryColumns } from './summaries';

type Presented = keyof CardColumns | 'avatar_url' | 'cover_url' | 'photos' | 'other_profiles';

export interface ProfileColumns extends CardColumns, Omit<Profile, Presented> {
  photos: PictureColumns[];
  other_profiles: SummaryColumns[];
}

const PROFILE_COLUMNS = [
  'bio',
  'town_id',
  'show_address',
  'contact_in_app',
  'star_counts',
  'follower_count',
  'following_count',
  'created_at',
] as const;

/** SQL for the `ProfileColumns` of the profile `p`, as the user `$1` sees it while acting as `$2`. */
export const PROFILE_JSON = cardJson('p', PROFILE_COLUMNS, {
  cover: pictureJson('p.cover_id'),
  address: 'CASE WHEN p.show_address OR p.user_id = $1 THEN p.address END',
  details: 'p.details',
  town: '(SELECT to_json(town) FROM towns town WHERE town.id = p.town_id)',
  photos: `ARRAY(
    SELECT ${pictureJson('photo.media_id')} FROM profile_photos photo
    WHERE photo.profile_id = p.id ORDER BY photo.position)`,
  other_profiles: `ARRAY(
    SELECT ${summaryJson('other')} FROM profiles other
    WHERE other.user_id = p.user_id AND other.id <> p.id ORDER BY other.created_at, other.id)`,
  own: 'p.user_id = $1',
  following:
    'EXISTS (SELECT FROM follows WHERE follower_profile_id = $2 AND followed_profile_id = p.id)',
  my_rating: `(
    SELECT ${jsonOf('rating', ['stars', 'text'])} FROM ratings rating
    WHERE rating.rater_user_id = $1 AND rating.rated_profile_id = p.id)`,
  blocked: hasBlockedSql('$1', 'p.user_id'),
});

export function presentProfile(settings: Settings, columns: ProfileColumns): Profile {
  const card = presentCard(settings, columns);
  return {
    ...columns,
    ...card,
    avatar_url: card.avatar?.url ?? null,
    cover_url: card.cover?.url ?? null,
    town: columns.town && presentTown(columns.town),
    photos: columns.photos.map((photo) => presentPicture(settings, photo)),
    other_profiles: columns.other_profiles.map((other) => presentSummary(settings, other)),
    created_at: new Date(columns.created_at).toISOString(),
  };
}
