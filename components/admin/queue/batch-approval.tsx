import type { Post } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Icon, Sheet, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useOverlay } from '@/hooks/use-overlay';
import { toggled } from '@/utils/lists';
import { getRevisionKey } from '@/utils/review';
import { QueueRow } from './queue-row';

const MIN_BATCH_SIZE = 2;

interface BatchApprovalProps {
  /** The waiting posts that have been shown in full. */
  seenPosts: Post[];
  onApprove: (posts: Post[]) => void;
}

/** The count of seen posts, which opens a checklist that approves them together. */
export function BatchApproval({ seenPosts, onApprove }: BatchApprovalProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const checkedPosts = seenPosts.filter(({ id }) => !excludedIds.includes(id));

  function approveChecked(): void {
    sheet.close();
    onApprove(checkedPosts);
  }

  return (
    <>
      {seenPosts.length >= MIN_BATCH_SIZE && (
        <Button
          look="tonal"
          icon="done-all"
          label={t('admin.queue.batch', { count: seenPosts.length })}
          onPress={sheet.open}
          style={styles.button}
        />
      )}
      <Sheet
        overlay={sheet}
        title={t('admin.queue.batchTitle')}
        tall
        footer={
          <Button
            label={t('admin.queue.batchApprove', { count: checkedPosts.length })}
            // While the sheet closes, the next post is already seen and must not be approved.
            disabled={checkedPosts.length === 0 || !sheet.isOpen}
            onPress={approveChecked}
          />
        }
      >
        <Text variant="detail" tone="muted" style={styles.hint}>
          {t('admin.queue.batchHint')}
        </Text>
        {seenPosts.map((post) => {
          const isChecked = checkedPosts.includes(post);
          return (
            <QueueRow
              key={getRevisionKey(post)}
              role="checkbox"
              aria-checked={isChecked}
              post={post}
              trailing={
                <Icon name={isChecked ? 'check-box' : 'check-box-outline-blank'} tone="primary" />
              }
              onPress={() => setExcludedIds((ids) => toggled(ids, post.id))}
            />
          );
        })}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: space.md },
  hint: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
