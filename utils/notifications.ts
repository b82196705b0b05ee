import { notificationSchema, type AppNotification } from '@tarima/contract';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { z } from 'zod';
import { formatMessagePreview } from './conversations';
import { dotted } from './formats';
import { getPostTitle } from './posts';
import { formatReason } from './reasons';

/** The fields that it takes to open a notification's subject and mark it as read. */
export const notificationTargetSchema = notificationSchema.pick({
  id: true,
  kind: true,
  ref_id: true,
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

type SubjectPath =
  '/support' | `/${'post' | 'chat'}/${string}` | `/profile/${string}/${'followers' | 'ratings'}`;

export function getSubjectPath({ kind, ref_id }: NotificationTarget): SubjectPath {
  switch (kind) {
    case 'message':
      return `/chat/${ref_id}`;
    case 'follow':
      return `/profile/${ref_id}/followers`;
    case 'rating':
      return `/profile/${ref_id}/ratings`;
    case 'ticket_answered':
      return '/support';
    case 'like':
    case 'comment':
    case 'repost':
    case 'post_approved':
    case 'post_rejected':
    case 'post_removed':
      return `/post/${ref_id}`;
  }
}

export function formatActors({ actors, actor_count }: AppNotification, t: TFunction): string {
  const [first = '', second] = actors.map((actor) => actor.display_name);
  if (actor_count <= 1) return first;
  if (actor_count === 2 && second) return t('notifications.actors.two', { first, second });
  return t('notifications.actors.many', { first, count: actor_count - 1 });
}

function formatBody(notification: AppNotification, t: TFunction): string {
  const { kind, comment, conversation, post, profile, rating } = notification;
  if (comment) return comment.body;
  if (rating) return dotted('★'.repeat(rating.stars), rating.text);
  if (conversation?.last_message) return formatMessagePreview(conversation.last_message, t);
  if (post) {
    const reason = (kind === 'post_rejected' || kind === 'post_removed') && post.reject_reason;
    return dotted(reason && formatReason(reason, t), getPostTitle(post));
  }
  return profile ? t('notifications.ownProfile', { name: profile.display_name }) : '';
}

export function describeNotification(
  notification: AppNotification,
  t: TFunction,
): { title: string; body: string } {
  const { kind, actor_count, conversation, read } = notification;
  const count = conversation && !read ? Math.max(1, conversation.unread_count) : actor_count;
  return {
    title: t(`notifications.kinds.${kind}`, { actors: formatActors(notification, t), count }),
    body: formatBody(notification, t),
  };
}

/** The heading under which the list shows a notification. */
export function getPeriod(createdAt: string, now: Date): 'today' | 'week' | 'earlier' {
  const today = dayjs(now).startOf('day');
  if (!today.isAfter(createdAt)) return 'today';
  return today.subtract(7, 'day').isAfter(createdAt) ? 'earlier' : 'week';
}
