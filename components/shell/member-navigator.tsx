import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { OutboxSender } from '@/components/outbox/outbox-sender';
import { PlayerFrame } from '@/components/player/player-frame';
import { NotLoaded, Screen, ScreenScroll, Skeleton } from '@/components/ui';
import { MemberContext } from '@/contexts/member';
import { useAccount } from '@/hooks/account';
import { prefetchChunks } from '@/services/prefetch';
import { DeferredOverlays, deferScreen } from './deferred';
import { Mark } from './mark';
import { SetupGate } from './setup-gate';

const SuspendedScreen = deferScreen('SuspendedScreen');

/** Lets a signed-in account through to its screens once it is known to be active. */
export function MemberNavigator(): ReactNode {
  const account = useAccount();
  useEffect(() => prefetchChunks(), []);

  if (account.data === 'suspended') return <SuspendedScreen />;
  if (!account.data) {
    const pulsingMark = (
      <Skeleton style={{ alignSelf: 'center' }}>
        <Mark size={96} />
      </Skeleton>
    );
    return (
      <Screen>
        <ScreenScroll centered>
          <NotLoaded query={account} skeleton={pulsingMark} />
        </ScreenScroll>
      </Screen>
    );
  }
  return (
    <MemberContext value={account.data}>
      {/* Sheets are drawn by their nearest provider, and members' sheets need to know the member. */}
      <BottomSheetModalProvider>
        <SetupGate>
          <PlayerFrame>
            <Stack screenOptions={{ headerShown: false }} />
          </PlayerFrame>
        </SetupGate>
        <DeferredOverlays />
        <OutboxSender />
      </BottomSheetModalProvider>
    </MemberContext>
  );
}
