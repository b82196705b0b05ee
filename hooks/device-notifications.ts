import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { syncNotifications } from '@/services/sync-notifications';
import { useDeviceNotificationState } from '@/store/device-notifications';
import { useSession } from '@/store/session';
import { toast } from '@/store/toasts';
import { useOpenNotification } from './notifications';

const PERMISSION_KEY = ['notification-permission'] as const;

interface NotificationPermission {
  isMissing: boolean;
  /** Prompts, unless this device has been prompted before. */
  requestOnce: () => void;
  /** Prompts or, once the system no longer does, leads to its settings. */
  enable: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const { t } = useTranslation();
  const services = useServices();
  const { notifier } = services;
  const client = useQueryClient();
  const hasRequested = useDeviceNotificationState((state) => state.hasRequestedPermission);

  const { data: isGranted } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifier.hasPermission(),
    networkMode: 'always',
    // Refetched on each return to the foreground, which may be from the system's settings.
    staleTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifier.requestPermission(),
    onSuccess(granted) {
      useDeviceNotificationState.setState({ hasRequestedPermission: true });
      client.setQueryData(PERMISSION_KEY, granted);
      // Marks the backlog as handled: only what arrives from now on is displayed.
      void syncNotifications(services, () => false);
    },
  });

  function showSettings(): void {
    if (notifier.openSettings) notifier.openSettings();
    else toast.info(t('notifications.permission.blockedInBrowser'));
  }

  const isMissing = isGranted === false;
  return {
    isMissing,
    requestOnce() {
      if (isMissing && !hasRequested) requestPermission();
    },
    enable() {
      requestPermission(undefined, {
        onSuccess(granted) {
          if (!granted && hasRequested) showSettings();
        },
      });
    },
  };
}

/** Opens the subject of a pressed device notification. Call it under the member's navigator. */
export function useNotificationPresses(): void {
  const { notifier } = useServices();
  const openNotification = useOpenNotification();
  useEffect(() => notifier.onPress(openNotification), [notifier, openNotification]);
}

/** The next person on this device must not see the previous account's notifications. */
export function useDismissNotificationsOnSignOut(): void {
  const { notifier } = useServices();
  useEffect(
    () =>
      useSession.subscribe(({ token }) => {
        if (!token) void notifier.dismissAllExcept([]);
      }),
    [notifier],
  );
}
