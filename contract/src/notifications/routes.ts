import { z } from 'zod';
import { declareRoutes, idParams, pageOf, pageQuery, queryFlag, timestamp } from '../core';
import { notificationSchema, toggleChangesSchema, togglesSchema } from './notification';

const unreadCount = z.object({ unread_count: z.int() });

// The fixed paths come before `/notifications/:id`, which would match them too.
export const notificationRoutes = declareRoutes({
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'member',
    summary: 'Your notifications, grouped, the latest first',
    query: pageQuery.extend({ unread: queryFlag.default(false) }),
    output: pageOf(notificationSchema),
  },
  countUnreadNotifications: {
    method: 'GET',
    path: '/notifications/unread-count',
    access: 'member',
    summary: 'How many notifications are unread, up to 100',
    output: unreadCount,
  },
  readNotifications: {
    method: 'PUT',
    path: '/notifications/read',
    access: 'member',
    summary: 'Marks all as read, or those `until` the `created_at` of the latest that you saw',
    body: z.object({ until: timestamp.optional() }),
    output: unreadCount,
    rate: 'reading',
  },
  getNotificationToggles: {
    method: 'GET',
    path: '/notifications/toggles',
    access: 'member',
    summary: 'Which notifications you get',
    output: togglesSchema,
  },
  setNotificationToggles: {
    method: 'PATCH',
    path: '/notifications/toggles',
    access: 'member',
    summary: 'Switches kinds of notification on or off',
    body: toggleChangesSchema,
    output: togglesSchema,
    rate: 'reaction',
  },
  getNotification: {
    method: 'GET',
    path: '/notifications/:id',
    access: 'member',
    summary: 'One of your notifications',
    params: idParams,
    output: notificationSchema,
  },
  readNotification: {
    method: 'PUT',
    path: '/notifications/:id/read',
    access: 'member',
    summary: 'Marks one notification as read',
    params: idParams,
    output: unreadCount,
    rate: 'reading',
  },
});
