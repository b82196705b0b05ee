import { completeUpTo, type Message, type Thread } from '@tarima/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlankSlate, Button, ScreenScroll, Spinner } from '@/components/ui';
import { PictureViewer } from '@/components/viewer/picture-viewer';
import { space } from '@/constants/layout';
import { useMe } from '@/contexts/member';
import { useCatchUp, useLoadOlderMessages, useMarkRead } from '@/hooks/messages';
import { useItemOverlay } from '@/hooks/use-item-overlay';
import { useMessageQueue } from '@/store/unsent-messages';
import { MessageList } from './message-list';
import { MessageMenu } from './message-menu';
import { OpeningSuggestion } from './opening-suggestion';
import { QueuedBubble } from './queued-bubble';
import { StoredBubble } from './stored-bubble';
import { buildTimeline, type TimelineItem } from './timeline';

interface PageStatusProps {
  isLoading: boolean;
  isError: boolean;
  onRetry: () => void;
}

function PageStatus({ isLoading, isError, onRetry }: PageStatusProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.pageStatus}>
      {isLoading && <Spinner />}
      {isError && (
        <Button look="neutral" icon="refresh" label={t('chat.loadMore')} onPress={onRetry} />
      )}
    </View>
  );
}

interface ThreadMessagesProps {
  thread: Thread;
  /** When `thread` was last fetched, in epoch milliseconds. */
  fetchedAt: number;
  history: readonly Message[];
}

export function ThreadMessages({ thread, fetchedAt, history }: ThreadMessagesProps): ReactNode {
  const { t } = useTranslation();
  const userId = useMe().user.id;
  const queue = useMessageQueue(userId);
  const menu = useItemOverlay<Message>();
  const [viewedPictureId, setViewedPictureId] = useState<string>();

  // Messages after a gap stay hidden until it is filled, so none is inserted between two others.
  const completeSeq = completeUpTo(history);
  const catchUp = useCatchUp(thread, completeSeq);
  const olderPage = useLoadOlderMessages(thread.id);
  useMarkRead(thread, completeSeq, fetchedAt);

  const items = useMemo(() => {
    const stored = history.filter(({ seq }) => seq <= completeSeq);
    const queued = queue.filter(({ conversationId }) => conversationId === thread.id);
    return buildTimeline(stored, queued, userId);
  }, [completeSeq, history, queue, thread.id, userId]);
  const pictures = history.flatMap(({ image }) => image ?? []);
  const viewedIndex = pictures.findIndex(({ id }) => id === viewedPictureId);

  function loadOlderPage(): void {
    const oldestSeq = history[0]?.seq ?? 1;
    if (oldestSeq > 1 && !olderPage.isPending) olderPage.mutate(oldestSeq);
  }

  function renderBubble(item: TimelineItem): ReactNode {
    if (item.type === 'queued') return <QueuedBubble message={item.message} />;
    return (
      <StoredBubble
        message={item.message}
        isOwn={item.isOwn}
        peerReadSeq={thread.peer_read_seq}
        onOpenMenu={menu.open}
        onOpenPicture={({ id }) => setViewedPictureId(id)}
      />
    );
  }

  if (items.length === 0) {
    return (
      <ScreenScroll centered>
        <BlankSlate icon="waving-hand" title={t('chat.noMessages')} hint={t('chat.privacyHint')} />
        <OpeningSuggestion thread={thread} />
      </ScreenScroll>
    );
  }
  return (
    <>
      <MessageList
        items={items}
        renderBubble={renderBubble}
        onStartReached={loadOlderPage}
        header={
          <PageStatus
            isLoading={olderPage.isPending}
            isError={olderPage.isError}
            onRetry={loadOlderPage}
          />
        }
        footer={
          <PageStatus
            isLoading={catchUp.isFetching}
            isError={catchUp.isError}
            onRetry={catchUp.refetch}
          />
        }
      />
      {menu.item && <MessageMenu message={menu.item} overlay={menu} />}
      <PictureViewer
        pictures={pictures}
        index={viewedIndex === -1 ? null : viewedIndex}
        onChange={(index) => setViewedPictureId(index === null ? undefined : pictures[index]?.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pageStatus: { alignItems: 'center', paddingVertical: space.xs },
});
