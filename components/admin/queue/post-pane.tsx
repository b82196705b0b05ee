import type { Post } from '@tarima/contract';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { useServices } from '@/contexts/services';
import { useShortcuts } from '@/hooks/use-shortcuts';
import { usePlayback } from '@/store/playback';
import { FullPost } from '../full-post';

const BOTTOM_PADDING = space.md;
/** The share of the viewport that one arrow key scrolls. */
const SCROLL_STEP = 0.8;

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

interface PostPaneProps {
  post: Post;
  /** Called whenever the end of the post is in the viewport. */
  onEndVisible: () => void;
}

/** The post under review. */
export function PostPane({ post, onEndVisible }: PostPaneProps): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices();
  const scrollView = useRef<ScrollView>(null);
  const metrics = useRef<ScrollMetrics>({ offset: 0, viewportHeight: 0, contentHeight: 0 });

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metrics.current = { ...metrics.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metrics.current;
    const isMeasured = viewportHeight > 0 && contentHeight > 0;
    if (isMeasured && offset + viewportHeight >= contentHeight - BOTTOM_PADDING) onEndVisible();
  }

  function scrollByStep(direction: 1 | -1): void {
    const { offset, viewportHeight } = metrics.current;
    const y = offset + direction * viewportHeight * SCROLL_STEP;
    scrollView.current?.scrollTo({ y, animated: false });
  }

  useShortcuts({ arrowdown: () => scrollByStep(1), arrowup: () => scrollByStep(-1) });

  // A post's audio must not go on playing over the next post.
  useEffect(
    () => () => {
      if (usePlayback.getState().queue[0]?.postId === post.id) player.stopAudio();
    },
    [player, post.id],
  );

  return (
    <View role="article" aria-label={t('admin.queue.post')} style={styles.pane}>
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
        contentContainerStyle={styles.content}
      >
        <FullPost post={post} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { paddingBottom: BOTTOM_PADDING },
});
