import { FIELDS, type ProfileCard } from '@tarima/contract';
import type { SqlByName } from '../database/json';
import { pictureJson, presentPicture, type PictureColumns } from '../media/present';
import type { Settings } from '../settings';
import type { ProfileRow } from './profile.entity';
import { summaryJson } from './summaries';

export interface CardColumns extends Omit<ProfileCard, 'avatar' | 'cover'> {
  avatar: PictureColumns | null;
  cover: PictureColumns | null;
}

const CARD_COLUMNS = ['lat', 'lng', 'approximate', 'time_zone', 'tags', 'currency'] as const;

const OFF_THE_CARD = FIELDS.filter(({ card, kind }) => !card && kind !== 'hours');

/** SQL for the `CardColumns` of the profile that a query calls `alias`, as anyone may see them. */
export function cardJson(
  alias: string,
  columns: readonly (keyof ProfileRow)[] = [],
  expressions: SqlByName = {},
): string {
  const firstPhoto = `SELECT media_id FROM profile_photos WHERE profile_id = ${alias}.id AND position = 0`;
  return summaryJson(alias, [...CARD_COLUMNS, ...columns], {
    cover: pictureJson(`coalesce(${alias}.cover_id, (${firstPhoto}))`),
    address: `CASE WHEN ${alias}.show_address THEN ${alias}.address END`,
    details: `${alias}.details - '{${OFF_THE_CARD.map(({ key }) => key).join()}}'::text[]`,
    ...expressions,
  });
}

export function presentCard(settings: Settings, columns: CardColumns): ProfileCard {
  return {
    ...columns,
    avatar: columns.avatar && presentPicture(settings, columns.avatar),
    cover: columns.cover && presentPicture(settings, columns.cover),
  };
}
