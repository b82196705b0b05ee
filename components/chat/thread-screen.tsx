import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Bone, NotLoaded, Screen, Skeleton, TopBar } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { useThread } from '@/hooks/conversations';
import { useHistory } from '@/hooks/messages';
import { ThreadFooter } from './thread-footer';
import { ThreadHeader } from './thread-header';
import { ThreadMessages } from './thread-messages';

function ThreadSkeleton(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Skeleton style={[styles.skeleton, { marginBottom: bottom }]}>
      <Bone width="65%" height={64} borderRadius={radius.lg} />
      <Bone width="50%" height={44} borderRadius={radius.lg} alignSelf="flex-end" />
      <Bone width="40%" height={44} borderRadius={radius.lg} />
      <Bone width="70%" height={64} borderRadius={radius.lg} alignSelf="flex-end" />
      <Bone height={52} borderRadius={radius.full} />
    </Skeleton>
  );
}

export function ThreadScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const thread = useThread(id);
  const history = useHistory(id);

  return (
    <Screen>
      {thread.data ? <ThreadHeader thread={thread.data} /> : <TopBar />}
      {thread.data && history.data ? (
        <>
          <ThreadMessages
            thread={thread.data}
            fetchedAt={thread.dataUpdatedAt}
            history={history.data}
          />
          <ThreadFooter thread={thread.data} />
        </>
      ) : (
        <NotLoaded query={thread.data ? history : thread} skeleton={<ThreadSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: 12, padding: space.md },
});
