import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { deviceStorage } from './device-storage';

interface DeviceNotificationState {
  hasRequestedPermission: boolean;
  /** By user id, the `created_at` of the latest notification that this device has handled. */
  handledUntil: Partial<Record<string, string>>;
}

export const useDeviceNotificationState = create<DeviceNotificationState>()(
  persist((): DeviceNotificationState => ({ hasRequestedPermission: false, handledUntil: {} }), {
    name: 'tarima.device-notifications',
    storage: deviceStorage(),
  }),
);

export function getHandledUntil(userId: string): string {
  return useDeviceNotificationState.getState().handledUntil[userId] ?? '';
}

export function setHandledUntil(userId: string, timestamp: string | undefined): void {
  useDeviceNotificationState.setState(({ handledUntil }) => ({
    handledUntil: { ...handledUntil, [userId]: timestamp },
  }));
}
