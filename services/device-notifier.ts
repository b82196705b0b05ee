import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { notificationTargetSchema, type NotificationTarget } from '@/utils/notifications';
import type { DeviceNotification, Notifier } from './notifier';

/** The drawable that the expo-asset plugin copies from assets/brand. */
const SMALL_ICON = 'notification_icon';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Notifee renders `title` and `body` as HTML on Android, and both hold text that members wrote. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

async function displayNotification({
  target,
  channel,
  title,
  body,
}: DeviceNotification): Promise<void> {
  const isMessage = channel.id === 'messages';
  // Creating a channel that exists only updates its name, to the current language.
  await notifee.createChannel({
    ...channel,
    importance: isMessage ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: target.id,
    title: escapeText(title),
    body: escapeText(body),
    data: target,
    android: { channelId: channel.id, smallIcon: SMALL_ICON, pressAction: { id: 'default' } },
    ios: { threadId: channel.id, sound: 'default' },
  });
}

async function dismissAllExcept(ids: readonly string[]): Promise<void> {
  for (const { notification } of await notifee.getDisplayedNotifications()) {
    if (notification.id && !ids.includes(notification.id)) {
      await notifee.cancelDisplayedNotification(notification.id);
    }
  }
}

/** Call it from the entry point: Notifee needs its background handler before the app renders. */
export function createNotifier(): Notifier {
  let pressListener: ((target: NotificationTarget) => void) | null = null;
  /** A press from before the navigator mounted. */
  let pendingTarget: NotificationTarget | null = null;

  function reportPress(notification: Notification | undefined): void {
    const target = notificationTargetSchema.safeParse(notification?.data).data;
    if (!target) return;
    if (pressListener) pressListener(target);
    else pendingTarget = target;
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
  }

  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    openSettings: () => void Linking.openSettings(),
    display: displayNotification,
    dismissAllExcept,
    onPress(listener) {
      pressListener = listener;
      if (pendingTarget) listener(pendingTarget);
      pendingTarget = null;
      return () => {
        pressListener = null;
      };
    },
  };
}
