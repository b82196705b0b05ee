import { router } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect, type ReactNode } from 'react';
import { Screen, ScreenScroll, Spinner } from '@/components/ui';

/** In a browser, the sign-in window ends here and hands its address to the window that opened it. */
export function ReturnScreen(): ReactNode {
  useEffect(() => {
    if (maybeCompleteAuthSession().type === 'failed') router.replace('/');
  }, []);
  return (
    <Screen>
      <ScreenScroll centered>
        <Spinner />
      </ScreenScroll>
    </Screen>
  );
}
