import type { ProfileSummary } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { pictureJson, presentPicture, type PictureColumns } from '../media/present';
import type { Settings } from '../settings';
import { ProfileRow } from './profile.entity';

export type SummaryColumns = Omit<ProfileSummary, 'avatar'> & { avatar: PictureColumns | null };

/** SQL for the `SummaryColumns` of the profile that a query calls `alias`. */
export function summaryJson(alias: string): string {
  return `json_build_object(
    'id', ${alias}.id, 'user_id', ${alias}.user_id, 'type', ${alias}.type,
    'display_name', ${alias}.display_name, 'city', ${alias}.city,
    'rating_avg', ${alias}.rating_avg, 'rating_count', ${alias}.rating_count,
    'avatar', ${pictureJson(`${alias}.avatar_id`)})`;
}

export function presentSummary(settings: Settings, columns: SummaryColumns): ProfileSummary {
  return { ...columns, avatar: columns.avatar && presentPicture(settings, columns.avatar) };
}

/** Summaries by id, in one query. Hidden profiles are included: the caller decides who sees what. */
export async function loadSummaries(
  { db, settings }: { readonly db: EntityManager; readonly settings: Settings },
  ids: readonly string[],
): Promise<Map<string, ProfileSummary>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .createQueryBuilder(ProfileRow, 'profile')
    .select(summaryJson('profile'), 'summary')
    .where('profile.id = ANY(:ids)', { ids })
    .getRawMany<{ summary: SummaryColumns }>();
  return new Map(rows.map(({ summary }) => [summary.id, presentSummary(settings, summary)]));
}
