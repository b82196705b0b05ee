import type { Thread } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BlockedNotice } from '@/components/blocks/blocked-notice';
import { IconButton, Notice, useReanimatedKeyboardAnimation } from '@/components/ui';
import { space } from '@/constants/layout';
import { useMe } from '@/contexts/member';
import { useRemoveNextTopic } from '@/hooks/conversations';
import { getBlockedPeerId } from '@/utils/conversations';
import { SendBox } from './send-box';
import { TopicCard } from './topic-card';

function FooterContent({ thread }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const removeTopic = useRemoveNextTopic(thread.id);
  const blockedPeerId = getBlockedPeerId(thread, useMe().user.id);

  if (blockedPeerId) return <BlockedNotice blockedUserId={blockedPeerId} />;
  if (!thread.peer_profile) {
    return <Notice icon="person-off" message={t('failures.cannot_message')} />;
  }

  // The peer's block is not announced: the member learns of it only when a message is refused.
  return (
    <>
      {thread.next_about && (
        <TopicCard
          topic={thread.next_about}
          action={
            <IconButton
              icon="close"
              label={t('chat.removeTopic')}
              disabled={removeTopic.isPending}
              onPress={removeTopic.mutate}
            />
          }
        />
      )}
      <SendBox conversationId={thread.id} />
    </>
  );
}

/** Grows with the keyboard, so the list above it shrinks and stays fully visible. */
export function ThreadFooter({ thread }: { thread: Thread }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // `height` is negative while the keyboard is open.
  const { height } = useReanimatedKeyboardAnimation();
  const keyboardInset = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottom, -height.value) + space.sm,
  }));
  return (
    <Animated.View style={[styles.footer, keyboardInset]}>
      <FooterContent thread={thread} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm, paddingTop: space.xs, paddingHorizontal: 12 },
});
