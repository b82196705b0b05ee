import type { ProfileSummary } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { jsonOf, type SqlByName } from '../database/json';
import { pictureJson, presentPicture, type PictureColumns } from '../media/present';
import type { Settings } from '../settings';
import { ProfileRow } from './profile.entity';

export type SummaryColumns = Omit<ProfileSummary, 'avatar'> & { avatar: PictureColumns | null };

const SUMMARY_COLUMNS = [
  'id',
  'user_id',
  'type',
  'display_name',
  'city',
  'rating_avg',
  'rating_count',
];

/**
 * SQL for the `SummaryColumns` of the profile that a query calls `alias`. Fuller shapes add their
 * own columns and expressions.
 */
export function summaryJson(
  alias: string,
  columns: readonly (keyof ProfileRow)[] = [],
  expressions: SqlByName = {},
): string {
  return jsonOf(alias, [...SUMMARY_COLUMNS, ...columns], {
    avatar: pictureJson(`${alias}.avatar_id`),
    ...expressions,
  });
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
