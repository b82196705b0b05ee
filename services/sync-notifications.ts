import type { AppNotification } from '@tarima/contract';
import { NOTIFICATION_STYLES } from '@/constants/notifications';
import { i18n, loadLanguage } from '@/locales/i18n';
import { getHandledUntil, setHandledUntil } from '@/store/device-notifications';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import { describeNotification } from '@/utils/notifications';
import { ApiError } from './api-error';
import type { DeviceNotification } from './notifier';
import type { Services } from './services';

/** After a long absence, only the latest few are displayed. The bell counts them all. */
const MAX_DISPLAYED_PER_SYNC = 5;

function buildDeviceNotification(notification: AppNotification): DeviceNotification {
  const { id, kind, ref_id } = notification;
  // A background launch does not render the root, which sets i18n's language.
  const t = i18n.getFixedT(usePreferences.getState().language);
  const { channel } = NOTIFICATION_STYLES[kind];
  return {
    ...describeNotification(notification, t),
    target: { id, kind, ref_id },
    channel: { id: channel, name: t(`notifications.channels.${channel}`) },
  };
}

type NotificationServices = Pick<Services, 'api' | 'crashes' | 'notifier'>;
type DisplayFilter = (notification: AppNotification) => boolean;

async function displayUnhandled(
  { api, notifier }: NotificationServices,
  shouldDisplay: DisplayFilter,
): Promise<void> {
  const { userId } = useSession.getState();
  if (!userId || !(await notifier.hasPermission())) return;

  await loadLanguage(usePreferences.getState().language);
  const { items: unread } = await api.listNotifications({ query: { unread: true } });
  if (useSession.getState().userId !== userId) return;

  // No `await` between reading and writing `handledUntil`: concurrent calls must not both display.
  const handledUntil = getHandledUntil(userId);
  const unhandled = unread.filter(({ created_at }) => created_at > handledUntil);
  if (unhandled[0]) setHandledUntil(userId, unhandled[0].created_at);

  await notifier.dismissAllExcept(unread.map(({ id }) => id));
  const oldestFirst = unhandled.filter(shouldDisplay).slice(0, MAX_DISPLAYED_PER_SYNC).reverse();
  for (const notification of oldestFirst)
    await notifier.display(buildDeviceNotification(notification));
}

/**
 * Displays the unread notifications that this device has not handled yet, and dismisses those that
 * were read. Socket events and the background task both call it, so nothing is displayed twice.
 * A notification that `shouldDisplay` rejects still counts as handled. Resolves to false on failure.
 */
export async function syncNotifications(
  services: NotificationServices,
  shouldDisplay: DisplayFilter = () => true,
): Promise<boolean> {
  try {
    await displayUnhandled(services, shouldDisplay);
    return true;
  } catch (error) {
    // After a failed request, the next call finds the same notifications.
    if (error instanceof Error && !(error instanceof ApiError)) services.crashes.report(error);
    return false;
  }
}
