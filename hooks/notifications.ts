import {
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AppNotification, NotificationToggles } from '@tarima/contract';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '@/contexts/services';
import { KEPT_OFFLINE } from '@/services/offline-copy';
import { getSubjectPath, type NotificationTarget } from '@/utils/notifications';
import { BY_CURSOR, type Pages } from '@/utils/pages';

export const notificationKeys = {
  /** The list and the unread count. */
  all: ['notifications'],
  list: ['notifications', 'list'],
  unreadCount: ['notifications', 'unread-count'],
  toggles: ['notification-toggles'],
} as const;

export function useNotifications(): UseInfiniteQueryResult<Pages<AppNotification>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...BY_CURSOR,
    ...KEPT_OFFLINE,
    queryKey: notificationKeys.list,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listNotifications({ query: { cursor }, signal }),
  });
}

export function useUnreadNotificationCount(): number {
  const { api } = useServices();
  const { data } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: notificationKeys.unreadCount,
    queryFn: ({ signal }) => api.countUnreadNotifications({ signal }),
  });
  return data?.unread_count ?? 0;
}

/** One notification by `id`, or all whose `created_at` is not after `until`. */
type ReadSelection = { id: string } | { until: string };

export function useMarkNotificationsRead(): (selection: ReadSelection) => void {
  const { api } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (selection: ReadSelection) =>
      'id' in selection
        ? api.readNotification({ params: selection })
        : api.readNotifications({ body: selection }),
    // Opening a notification offline is not an error: the write waits for the connection.
    networkMode: 'online',
    onSuccess: () => client.invalidateQueries({ queryKey: notificationKeys.all }),
  }).mutate;
}

export function useOpenNotification(): (target: NotificationTarget) => void {
  const markRead = useMarkNotificationsRead();
  return useCallback(
    (target) => {
      // The server deletes a message's notification when its thread is read.
      if (target.kind !== 'message') markRead({ id: target.id });
      router.navigate(getSubjectPath(target));
    },
    [markRead],
  );
}

export function useNotificationToggles(): UseQueryResult<NotificationToggles> {
  const { api } = useServices();
  return useQuery({
    queryKey: notificationKeys.toggles,
    queryFn: ({ signal }) => api.getNotificationToggles({ signal }),
  });
}

type ToggleChanges = Partial<NotificationToggles>;

interface ToggleEditor {
  /** The saved toggles with pending changes applied. A failed change reverts. */
  toggles: NotificationToggles;
  setToggles: (changes: ToggleChanges) => void;
}

export function useToggleEditor(saved: NotificationToggles): ToggleEditor {
  const { api } = useServices();
  const client = useQueryClient();
  const mutationKey = notificationKeys.toggles;
  const { mutate } = useMutation({
    mutationKey,
    scope: { id: 'notification-toggles' },
    mutationFn: (body: ToggleChanges) => api.setNotificationToggles({ body }),
    onSuccess: (toggles) => client.setQueryData(notificationKeys.toggles, toggles),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as ToggleChanges,
  });
  return { toggles: Object.assign({}, saved, ...pendingChanges), setToggles: mutate };
}
