import type { Conversation, Inbox, Page, PageQuery, Thread } from '@tarima/contract';
import { canReachSql, hasBlockedSql } from '../access/people';
import type { Context } from '../context';
import { readUserPage } from '../database/paging';
import { prepared } from '../database/prepared';
import { found } from '../refusal';
import { appearanceJson } from './appearance';
import { messageJson, presentConversation, type ConversationColumns } from './present';
import { isSideSql } from './sides';
import { loadTopics } from './topics';

/** Past so many unread conversations, the total counts no further. */
const COUNTED_CONVERSATIONS = 500;

const CONVERSATIONS = `
  SELECT side.conversation_id AS id, side.user_id, side.peer_id, side.unread_count, side.active_at,
    side.about_type, side.about_id,
    ${appearanceJson('side.user_id', 'side.profile_id')} AS own_profile,
    ${appearanceJson('side.peer_id', 'side.peer_profile_id')} AS peer_profile,
    (SELECT status = 'deleted' FROM users WHERE id = side.peer_id) AS peer_deleted,
    coalesce((SELECT read_seq FROM conversation_sides theirs
      WHERE ${isSideSql('theirs', 'side.peer_id', 'side.conversation_id')}), 0) AS peer_read_seq,
    (SELECT ${messageJson('message')} FROM messages message
      WHERE message.conversation_id = side.conversation_id
      ORDER BY message.seq DESC LIMIT 1) AS last_message,
    CASE WHEN ${hasBlockedSql('$1', 'side.peer_id')} THEN side.user_id
      WHEN ${hasBlockedSql('side.peer_id', '$1')} THEN side.peer_id END AS blocked_by,
    ${canReachSql('$1', 'side.peer_id')} AS can_send
  FROM conversation_sides side`;

const CONVERSATIONS_BY_ID = `${CONVERSATIONS} WHERE ${isSideSql('side', '$1', 'ANY($2)')}`;

const LATEST_CONVERSATIONS = `${CONVERSATIONS}
  WHERE side.user_id = $1 AND (side.active_at, side.conversation_id) < ($2, $3)
  ORDER BY side.active_at DESC, side.conversation_id DESC`;

const INBOX = `
  SELECT coalesce(sum(unread_count), 0)::integer AS unread_count,
    (SELECT side.active_at FROM conversation_sides side
      WHERE side.user_id = $1 AND side.active_at IS NOT NULL
        AND (SELECT last_seq > 0 FROM conversations WHERE id = side.conversation_id)
      ORDER BY side.active_at DESC LIMIT 1) AS last_message_at
  FROM (SELECT unread_count FROM conversation_sides
    WHERE user_id = $1 AND unread_count > 0 LIMIT ${COUNTED_CONVERSATIONS}) unread`;

export async function loadConversations(
  { pool, settings }: Context,
  userId: string,
  ids: readonly string[],
): Promise<Conversation[]> {
  if (ids.length === 0) return [];
  const rows = await prepared<ConversationColumns>(pool, CONVERSATIONS_BY_ID, [userId, ids]);
  return rows.map((row) => presentConversation(settings, row));
}

export async function getThread(context: Context, userId: string, id: string): Promise<Thread> {
  const { pool, settings } = context;
  const rows = await prepared<ConversationColumns>(pool, CONVERSATIONS_BY_ID, [userId, [id]]);
  const row = found(rows[0]);
  const topicOf = await loadTopics(context, userId, rows);
  return { ...presentConversation(settings, row), next_about: topicOf(row) };
}

export async function listConversations(
  { pool, settings }: Context,
  userId: string,
  paging: PageQuery,
): Promise<Page<Conversation>> {
  const page = await readUserPage<ConversationColumns>(
    pool,
    { sql: LATEST_CONVERSATIONS, userId, getPosition: (row) => [row.active_at, row.id] },
    paging,
  );
  return { ...page, items: page.items.map((row) => presentConversation(settings, row)) };
}

export async function getInbox({ pool }: Context, userId: string): Promise<Inbox> {
  type Columns = { unread_count: number; last_message_at: Date | null };
  const [row] = await prepared<Columns>(pool, INBOX, [userId]);
  const { unread_count, last_message_at } = found(row);
  return { unread_count, last_message_at: last_message_at?.toISOString() ?? null };
}
