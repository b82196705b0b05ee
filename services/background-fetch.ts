import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { useDeviceNotificationState } from '@/store/device-notifications';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import type { Services } from './services';
import { syncNotifications } from './sync-notifications';

const TASK_NAME = 'fetch-notifications';
/** Android's minimum. Both systems treat it as a lower bound, and iOS may wait much longer. */
const INTERVAL_MINUTES = 15;

async function fetchNotifications(services: Services): Promise<BackgroundTaskResult> {
  // A background launch renders nothing, so the root has not waited for these stores.
  for (const { persist } of [useSession, usePreferences, useDeviceNotificationState]) {
    if (!persist.hasHydrated()) await persist.rehydrate();
  }
  const succeeded = await syncNotifications(services);
  return succeeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
}

/** Call it from the entry point: the task must be defined when the system launches the bundle. */
export async function registerBackgroundFetch(services: Services): Promise<void> {
  defineTask(TASK_NAME, () => fetchNotifications(services));
  if ((await getStatusAsync()) === BackgroundTaskStatus.Available) {
    await registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
  }
}
