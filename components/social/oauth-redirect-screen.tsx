import { router } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect, type ReactNode } from 'react';
import { Screen, ScreenScroll, Spinner } from '@/components/ui';

/** On the web, the OAuth popup is redirected here and posts its URL to the opener window. */
export function OAuthRedirectScreen(): ReactNode {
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
