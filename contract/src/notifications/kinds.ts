export const NOTIFICATION_KINDS = [
  'like',
  'comment',
  'repost',
  'follow',
  'rating',
  'message',
  'post_approved',
  'post_rejected',
  'post_removed',
  'ticket_answered',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** What a member can switch off: each kind, and the e-mail about a message left unread. */
export const NOTIFICATION_TOGGLES = [...NOTIFICATION_KINDS, 'unread_message_email'] as const;
export type NotificationToggle = (typeof NOTIFICATION_TOGGLES)[number];
