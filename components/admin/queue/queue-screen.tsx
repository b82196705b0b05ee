import { MAX_BATCH_APPROVAL, queryFlag, type Post } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReviewQueue, useVerdicts } from '@/hooks/review-queue';
import { useRouteParams } from '@/hooks/use-route-params';
import { getRevisionKey, isBatchEligible } from '@/utils/review';
import { AdminPage } from '../admin-page';
import { useWideLayout } from '../use-wide-layout';
import { BatchApproval } from './batch-approval';
import { PostPane } from './post-pane';
import { QueueControls } from './queue-controls';
import { QueueFilter } from './queue-filter';
import { QueueList } from './queue-list';
import { QueuePlaceholder } from './queue-placeholder';
import { useQueueSelection } from './use-queue-selection';

const ROUTE_PARAMS = { concerts_soon: queryFlag };

export function QueueScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useWideLayout();
  const [{ concerts_soon: concertsSoon = false }, setParams] = useRouteParams(ROUTE_PARAMS);
  const verdicts = useVerdicts();
  const queue = useReviewQueue(concertsSoon, verdicts.decidedKeys);
  const selection = useQueueSelection(queue);
  const { currentPost } = selection;

  const [seenKeys, setSeenKeys] = useState<ReadonlySet<string>>(new Set());
  const seenPosts = queue.posts
    .filter((post) => seenKeys.has(getRevisionKey(post)) && isBatchEligible(post))
    .slice(0, MAX_BATCH_APPROVAL);

  function markSeen(post: Post): void {
    const key = getRevisionKey(post);
    setSeenKeys((keys) => (keys.has(key) ? keys : new Set(keys).add(key)));
  }

  return (
    <AdminPage
      title={t('admin.sections.queue')}
      headerAction={<BatchApproval seenPosts={seenPosts} onApprove={verdicts.approveBatch} />}
    >
      <QueueFilter
        concertsSoon={concertsSoon}
        onChange={(concerts_soon) => setParams({ concerts_soon })}
      />
      {currentPost ? (
        <View style={[styles.workspace, isWide && styles.wideWorkspace]}>
          {isWide && (
            <QueueList
              posts={queue.posts}
              currentPost={currentPost}
              seenPosts={seenPosts}
              onSelect={selection.selectPost}
            />
          )}
          <PostPane
            key={getRevisionKey(currentPost)}
            post={currentPost}
            onEndVisible={() => markSeen(currentPost)}
          />
          <QueueControls post={currentPost} selection={selection} verdicts={verdicts} />
        </View>
      ) : (
        <QueuePlaceholder
          queue={queue}
          concertsSoon={concertsSoon}
          onShowAll={() => setParams({ concerts_soon: false })}
        />
      )}
    </AdminPage>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
  wideWorkspace: { flexDirection: 'row', paddingTop: 12 },
});
