import type { NotificationChannel } from '@/constants/notifications';
import type { NotificationTarget } from '@/utils/notifications';

export interface DeviceNotification {
  /** A second notification with the same `target.id` replaces the first. */
  readonly target: NotificationTarget;
  readonly channel: { readonly id: NotificationChannel; readonly name: string };
  readonly title: string;
  readonly body: string;
}

/** The notifications that the operating system, or the browser, displays. */
export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if the system still allows one. Resolves to the permission. */
  requestPermission(): Promise<boolean>;
  /** Missing in a browser, whose settings no page can open. */
  readonly openSettings?: () => void;
  display(notification: DeviceNotification): Promise<void>;
  dismissAllExcept(ids: readonly string[]): Promise<void>;
  /** Also reports the press that launched the app. Returns the function that unsubscribes. */
  onPress(listener: (target: NotificationTarget) => void): () => void;
}
