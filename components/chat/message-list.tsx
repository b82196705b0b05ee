import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { IconButton, ListCell } from '@/components/ui';
import { KEYBOARD_DISMISS_MODE } from '@/constants/keyboard';
import { FLOATING_SHADOW, space } from '@/constants/layout';
import type { TimelineItem } from './timeline';
import { TimelineRow } from './timeline-row';

/** Within this fraction of the viewport from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.3;
const ANCHORED_AT_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  // An animation would lag behind the keyboard, which resizes the list on every frame.
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  items: readonly TimelineItem[];
  renderBubble: (item: TimelineItem) => ReactNode;
  header: ReactElement;
  footer: ReactElement;
  onStartReached: () => void;
}

/** Opens at the latest message, and keeps its scroll position when older ones are prepended. */
export function MessageList({
  items,
  renderBubble,
  header,
  footer,
  onStartReached,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<TimelineItem>>(null);
  const [isNearEnd, setNearEnd] = useState(true);
  const [isLoaded, setLoaded] = useState(false);
  const isFollowing = useRef(true);
  const lastScroll = useRef({ offset: 0, contentHeight: 0 });

  // FlashList stops following when a burst or a catch-up adds more than FOLLOW_THRESHOLD at once.
  const lastKey = items.at(-1)?.key;
  const isLastQueued = items.at(-1)?.type === 'queued';
  useEffect(() => {
    if (!isLoaded) return;
    if (isFollowing.current || isLastQueued) list.current?.scrollToEnd({ animated: false });
  }, [isLastQueued, isLoaded, lastKey]);

  /** The keyboard and a growing send box both shrink the viewport. */
  function handleResize(): void {
    if (isLoaded && isFollowing.current) list.current?.scrollToEnd({ animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const viewportHeight = nativeEvent.layoutMeasurement.height;
    const isWithinThreshold =
      contentHeight - offset - viewportHeight <= viewportHeight * FOLLOW_THRESHOLD;

    // The offset also falls when rows measure smaller than estimated, but then the content shrinks.
    const shrinkage = Math.max(0, lastScroll.current.contentHeight - contentHeight);
    const hasScrolledUp = lastScroll.current.offset - offset > shrinkage + 1;
    isFollowing.current = isWithinThreshold || (isFollowing.current && !hasScrolledUp);
    lastScroll.current = { offset, contentHeight };
    setNearEnd(isWithinThreshold);
  }

  return (
    <View
      role="group"
      aria-label={t('chat.messages')}
      onLayout={handleResize}
      style={styles.container}
    >
      <FlashList
        CellRendererComponent={ListCell}
        ref={list}
        data={items}
        keyExtractor={(item) => item.key}
        renderItem={({ item }) => <TimelineRow item={item}>{renderBubble(item)}</TimelineRow>}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={ANCHORED_AT_END}
        onStartReached={onStartReached}
        onStartReachedThreshold={0.5}
        onLoad={() => setLoaded(true)}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      />
      {!isNearEnd && (
        <IconButton
          look="filled"
          icon="arrow-downward"
          label={t('chat.jumpToLatest')}
          onPress={() => list.current?.scrollToEnd({ animated: false })}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Reserves the height of the header's spinner or button, so that neither shifts the messages.
  header: { minHeight: 56, justifyContent: 'center' },
  jumpButton: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    boxShadow: FLOATING_SHADOW,
  },
});
