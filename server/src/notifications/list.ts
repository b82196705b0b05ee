import {
  NOTIFICATION_LIMITS,
  type AppNotification,
  type Page,
  type PageQuery,
} from '@tarima/contract';
import { isActiveSql } from '../access/people';
import { isSideSql } from '../chat/sides';
import type { Context } from '../context';
import { readUserPage } from '../database/paging';
import { prepared } from '../database/prepared';
import { summaryJson } from '../profiles/summaries';
import { found } from '../refusal';
import { presentNotifications, type NotificationColumns } from './present';

const VISIBLE_ACTS = `notification_actors act JOIN profiles actor ON actor.id = act.profile_id
  WHERE act.notification_id = notice.id AND NOT actor.hidden`;

// A block withdraws notifications for good. A suspension only hides them, so it is checked here.
const OWN_NOTIFICATIONS = `notifications notice WHERE notice.user_id = $1 AND CASE
  WHEN notice.kind = 'message' THEN (SELECT ${isActiveSql('side.peer_id')}
    FROM conversation_sides side WHERE ${isSideSql('side', '$1', 'notice.ref_id')})
  WHEN notice.actor_count > 0 THEN (SELECT true FROM ${VISIBLE_ACTS} LIMIT 1)
  ELSE true END`;

const ACT = `json_build_object(
  'actor', ${summaryJson('actor')},
  'comment', (SELECT json_build_object('id', id, 'body', body) FROM comments
    WHERE id = act.comment_id),
  'rating', (SELECT json_build_object('stars', stars, 'text', text) FROM ratings
    WHERE notice.kind = 'rating' AND rater_user_id = actor.user_id
      AND rated_profile_id = notice.ref_id))`;

const NOTIFICATIONS = `
  SELECT notice.id, notice.kind, notice.ref_id, notice.read, notice.created_at, notice.actor_count,
    notice.post_id, notice.conversation_id,
    (SELECT ${summaryJson('own')} FROM profiles own WHERE own.id = notice.profile_id) AS profile,
    array_to_json(ARRAY(SELECT ${ACT} FROM ${VISIBLE_ACTS}
      ORDER BY act.created_at DESC LIMIT ${NOTIFICATION_LIMITS.actors})) AS acts
  FROM ${OWN_NOTIFICATIONS}`;

const LATEST_FIRST = `AND (notice.created_at, notice.id) < ($2, $3)
  ORDER BY notice.created_at DESC, notice.id DESC`;

const UNREAD_COUNT = `SELECT count(*)::integer AS unread_count FROM (SELECT FROM ${OWN_NOTIFICATIONS}
  AND NOT notice.read LIMIT ${NOTIFICATION_LIMITS.unread_count}) unread`;

export async function listNotifications(
  context: Context,
  userId: string,
  { unread, ...paging }: PageQuery & { unread: boolean },
): Promise<Page<AppNotification>> {
  const sql = `${NOTIFICATIONS} ${unread ? 'AND NOT notice.read' : ''} ${LATEST_FIRST}`;
  const page = await readUserPage<NotificationColumns>(
    context.pool,
    { sql, userId, getPosition: (row) => [row.created_at, row.id] },
    paging,
  );
  return { ...page, items: await presentNotifications(context, userId, page.items) };
}

export async function getNotification(
  context: Context,
  userId: string,
  id: string,
): Promise<AppNotification> {
  const sql = `${NOTIFICATIONS} AND notice.id = $2`;
  const rows = await prepared<NotificationColumns>(context.pool, sql, [userId, id]);
  const [notification] = await presentNotifications(context, userId, rows);
  return found(notification);
}

export async function countUnread(
  { pool }: Context,
  userId: string,
): Promise<{ unread_count: number }> {
  const [count] = await prepared<{ unread_count: number }>(pool, UNREAD_COUNT, [userId]);
  return found(count);
}
