import type { AppNotification } from '@tarima/contract';
import { loadConversations } from '../chat/conversations';
import type { Context } from '../context';
import { loadPosts } from '../posts/load-posts';
import { presentSummary, type SummaryColumns } from '../profiles/summaries';
import type { NotificationRow } from './notification.entity';

interface ActColumns extends Pick<AppNotification, 'comment' | 'rating'> {
  actor: SummaryColumns;
}

export interface NotificationColumns extends Omit<
  NotificationRow,
  'user_id' | 'profile_id' | 'ticket_id'
> {
  profile: SummaryColumns | null;
  /** The latest few, the latest first. */
  acts: ActColumns[];
}

export async function presentNotifications(
  context: Context,
  user_id: string,
  rows: readonly NotificationColumns[],
): Promise<AppNotification[]> {
  const { settings } = context;
  const postIds = new Set(rows.flatMap((row) => row.post_id ?? []));
  const conversationIds = rows.flatMap((row) => row.conversation_id ?? []);
  const [posts, conversations] = await Promise.all([
    loadPosts(context, { user_id, profile_id: null }, [...postIds]),
    loadConversations(context, user_id, conversationIds),
  ]);

  return rows.map(({ post_id, conversation_id, acts, ...row }) => {
    const conversation = conversations.find(({ id }) => id === conversation_id) ?? null;
    const sender = conversation?.peer_profile;
    return {
      ...row,
      created_at: row.created_at.toISOString(),
      actors: sender ? [sender] : acts.map(({ actor }) => presentSummary(settings, actor)),
      actor_count: sender ? 1 : row.actor_count,
      post: posts.find(({ id }) => id === post_id) ?? null,
      profile: row.profile && presentSummary(settings, row.profile),
      conversation,
      comment: acts[0]?.comment ?? null,
      rating: acts[0]?.rating ?? null,
    };
  });
}
