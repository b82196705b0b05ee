import { useQueryClient } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, ScreenScroll, ScreenStatusBar, usePullToRefresh } from '@/components/ui';
import { postKeys } from '@/hooks/posts';
import { profileKeys } from '@/hooks/profiles';
import { Hero, NAME_DEPTH } from './hero';
import { ProfileBar } from './profile-bar';
import type { ProfileProps } from './profile-props';

/** The cover over the scrolling sections, and the bar that takes over the name as it leaves. */
export function ProfileFrame({ profile, children }: PropsWithChildren<ProfileProps>): ReactNode {
  const client = useQueryClient();
  const insets = useSafeAreaInsets();
  const [isPastName, setPastName] = useState(false);
  const queryKeys = [profileKeys.about(profile.id), postKeys.byProfile(profile.id)];
  const refreshControl = usePullToRefresh(
    () =>
      Promise.all(queryKeys.map((queryKey) => client.refetchQueries({ queryKey, type: 'active' }))),
    insets.top,
  );

  return (
    <Screen bleed>
      <ScreenStatusBar style="light" />
      <ProfileBar profile={profile} solid={isPastName} />
      <ScreenScroll
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) => setPastName(nativeEvent.contentOffset.y > NAME_DEPTH)}
        scrollEventThrottle={32}
        contentContainerStyle={styles.edgeToEdge}
      >
        <Hero profile={profile} />
        {children}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
});
