import { router } from 'expo-router';
import { useSession } from '@/store/session';

/** A screen opened by a link has nothing behind it, so Back leads to the start. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  // The router ignores navigation to a protected route, which `/` is for a guest.
  else router.replace(useSession.getState().token ? '/' : '/welcome');
}
