import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it, so Back leads to the start. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
