import { notificationRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { NotificationActorRow } from './actor.entity';
import { countUnread, getNotification, listNotifications } from './list';
import { markAllRead, markOneRead } from './mark-read';
import { NotificationMuteRow } from './mute.entity';
import { NotificationRow } from './notification.entity';
import { getToggles, setToggles } from './toggles';

export const notifications = defineFeature(notificationRoutes, {
  entities: [NotificationRow, NotificationActorRow, NotificationMuteRow],
  handlers: (context) => ({
    listNotifications: ({ caller, query }) => listNotifications(context, caller.user_id, query),
    getNotification: ({ caller, params }) => getNotification(context, caller.user_id, params.id),
    countUnreadNotifications: ({ caller }) => countUnread(context, caller.user_id),
    readNotifications: async ({ caller, body }) => {
      await markAllRead(context, caller.user_id, body.until);
      return countUnread(context, caller.user_id);
    },
    readNotification: async ({ caller, params }) => {
      await markOneRead(context, caller.user_id, params.id);
      return countUnread(context, caller.user_id);
    },
    getNotificationToggles: ({ caller }) => getToggles(context.db, caller.user_id),
    setNotificationToggles: ({ caller, body }) => setToggles(context.db, caller.user_id, body),
  }),
});
