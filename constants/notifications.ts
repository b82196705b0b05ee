import type { NotificationToggle } from '@tarima/contract';
import type { IconName } from './icons';

/** Android's notification channels, and the groups of the settings screen. */
export const NOTIFICATION_CHANNELS = ['messages', 'activity', 'team'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export const NOTIFICATION_STYLES: Record<
  NotificationToggle,
  { channel: NotificationChannel; icon: IconName }
> = {
  message: { channel: 'messages', icon: 'chat-bubble' },
  unread_message_email: { channel: 'messages', icon: 'mail' },
  like: { channel: 'activity', icon: 'favorite' },
  comment: { channel: 'activity', icon: 'mode-comment' },
  repost: { channel: 'activity', icon: 'repeat' },
  follow: { channel: 'activity', icon: 'person-add' },
  rating: { channel: 'activity', icon: 'star' },
  post_approved: { channel: 'team', icon: 'check' },
  post_rejected: { channel: 'team', icon: 'close' },
  post_removed: { channel: 'team', icon: 'visibility-off' },
  ticket_answered: { channel: 'team', icon: 'support-agent' },
};
