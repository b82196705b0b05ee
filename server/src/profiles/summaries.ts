import type { ProfileSummary } from '@tarima/contract';
import type { Context } from '../context';
import { jsonOf, type SqlByName } from '../database/json';
import { prepared } from '../database/prepared';
import { pictureJson, presentPicture, type PictureColumns } from '../media/present';
import type { Settings } from '../settings';
import type { ProfileRow } from './profile.entity';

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

/** The summaries that `condition` selects. It calls the row `profile`, and `ids` is its `$1`. */
export async function querySummaries(
  { pool, settings }: Pick<Context, 'pool' | 'settings'>,
  condition: string,
  ids: readonly string[],
): Promise<ProfileSummary[]> {
  if (ids.length === 0) return [];
  const sql = `SELECT ${summaryJson('profile')} AS summary FROM profiles profile WHERE ${condition}`;
  const rows = await prepared<{ summary: SummaryColumns }>(pool, sql, [ids]);
  return rows.map(({ summary }) => presentSummary(settings, summary));
}

/** Summaries by id, in one query. Hidden profiles are included: the caller decides who sees what. */
export async function loadSummaries(
  context: Pick<Context, 'pool' | 'settings'>,
  ids: readonly string[],
): Promise<Map<string, ProfileSummary>> {
  const summaries = await querySummaries(context, 'profile.id = ANY($1)', ids);
  return new Map(summaries.map((summary) => [summary.id, summary]));
}
