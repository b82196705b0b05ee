import type { ProfileSummary, Topic } from '@tarima/contract';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import { loadPosts } from '../posts/load-posts';
import { presentSummary, summaryJson, type SummaryColumns } from '../profiles/summaries';
import type { MessageRow } from './message.entity';

export type TopicColumns = Pick<MessageRow, 'about_type' | 'about_id'>;

const SHOWN_PROFILES = `SELECT ${summaryJson('profile')} AS summary FROM profiles profile
  WHERE profile.id = ANY($1) AND NOT profile.hidden`;

async function loadProfiles({ pool, settings }: Context, ids: string[]): Promise<ProfileSummary[]> {
  if (ids.length === 0) return [];
  const rows = await prepared<{ summary: SummaryColumns }>(pool, SHOWN_PROFILES, [ids]);
  return rows.map(({ summary }) => presentSummary(settings, summary));
}

/** Loads what the rows are about, as the viewer sees it now, and gives each row's card. */
export async function loadTopics(
  context: Context,
  viewerId: string,
  rows: readonly TopicColumns[],
): Promise<(row: TopicColumns) => Topic | null> {
  const idsOf = (type: Topic['type']): string[] =>
    rows.flatMap(({ about_type, about_id }) => (about_type === type && about_id ? about_id : []));
  const [profiles, posts] = await Promise.all([
    loadProfiles(context, idsOf('profile')),
    loadPosts(context, { user_id: viewerId, profile_id: null }, idsOf('post')),
  ]);

  return ({ about_type: type, about_id }) => {
    const isIt = ({ id }: { id: string }): boolean => id === about_id;
    if (type === 'profile') return { type, profile: profiles.find(isIt) ?? null };
    return type && { type, post: posts.find(isIt) ?? null };
  };
}
