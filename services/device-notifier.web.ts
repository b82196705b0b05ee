import type { NotificationTarget } from '@/utils/notifications';
import type { Notifier } from './notifier';

/** Uses the Notification API, so it displays only while the page is open. */
export function createNotifier(): Notifier {
  const isSupported = 'Notification' in window;
  const displayed = new Map<string, Notification>();
  let pressListener: ((target: NotificationTarget) => void) | null = null;

  return {
    hasPermission: async () => isSupported && Notification.permission === 'granted',
    requestPermission: async () =>
      isSupported && (await Notification.requestPermission()) === 'granted',
    async display({ target, title, body }) {
      const notification = new Notification(title, { body, tag: target.id });
      notification.addEventListener('click', () => {
        window.focus();
        pressListener?.(target);
      });
      displayed.set(target.id, notification);
    },
    async dismissAllExcept(ids) {
      for (const [id, notification] of displayed) {
        if (ids.includes(id)) continue;
        notification.close();
        displayed.delete(id);
      }
    },
    onPress(listener) {
      pressListener = listener;
      return () => {
        pressListener = null;
      };
    },
  };
}
