import type { Topic } from '@tarima/contract';
import type { Context } from '../context';
import { loadPosts } from '../posts/load-posts';
import { querySummaries } from '../profiles/summaries';
import type { MessageRow } from './message.entity';

export type TopicColumns = Pick<MessageRow, 'about_type' | 'about_id'>;

const VISIBLE_BY_ID = 'profile.id = ANY($1) AND NOT profile.hidden';

/** Loads what the rows are about, as the viewer sees it now, and gives each row's card. */
export async function loadTopics(
  context: Context,
  viewerId: string,
  rows: readonly TopicColumns[],
): Promise<(row: TopicColumns) => Topic | null> {
  const idsOf = (type: Topic['type']): string[] =>
    rows.flatMap(({ about_type, about_id }) => (about_type === type && about_id ? about_id : []));
  const [profiles, posts] = await Promise.all([
    querySummaries(context, VISIBLE_BY_ID, idsOf('profile')),
    loadPosts(context, { user_id: viewerId, profile_id: null }, idsOf('post')),
  ]);

  return ({ about_type: type, about_id }) => {
    const isIt = ({ id }: { id: string }): boolean => id === about_id;
    if (type === 'profile') return { type, profile: profiles.find(isIt) ?? null };
    return type && { type, post: posts.find(isIt) ?? null };
  };
}
