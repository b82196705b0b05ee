import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KindArtwork } from '@/components/composer/kind-artwork';
import { Card, Notice, Row } from '@/components/ui';
import { space } from '@/constants/layout';
import { useNextDraftId } from '@/hooks/outbox';
import { useOnline } from '@/hooks/use-online';
import { recheckConnection } from '@/services/connection';
import { formatDraftFailure } from '@/services/failure-text';
import { deleteDraft, queueDraft } from '@/store/outbox';
import type { Draft } from '@/utils/draft';
import { getDraftTitle } from '@/utils/post-form';
import { DraftMenu } from './draft-menu';
import { UploadProgress } from './upload-progress';

type DisplayState = 'draft' | 'notSent' | 'waitingForConnection' | 'waiting' | 'sending';

function useDisplayState({ id, status }: Draft): DisplayState {
  const isOnline = useOnline();
  const nextDraftId = useNextDraftId();
  if (status === 'editing') return 'draft';
  if (status !== 'queued') return 'notSent';
  if (!isOnline) return 'waitingForConnection';
  return id === nextDraftId ? 'sending' : 'waiting';
}

export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const displayState = useDisplayState(draft);
  const { id, status, failure, values } = draft;
  const title = getDraftTitle(values) || t(`posts.kinds.${values.kind}`);

  function editDraft(): void {
    router.push(`/compose?draft=${id}`);
  }

  function retryDraft(): void {
    recheckConnection();
    queueDraft(draft);
  }

  return (
    <Card style={styles.card}>
      <Row
        leading={<KindArtwork kind={values.kind} />}
        title={title}
        detail={t(`outbox.${displayState}`)}
        action={<DraftMenu title={title} onEdit={editDraft} onDiscard={() => deleteDraft(id)} />}
        // Editing takes a draft out of the queue, which a stray tap must not do.
        onPress={status === 'editing' || status === 'refused' ? editDraft : undefined}
        style={styles.row}
      />
      {(displayState === 'sending' || status === 'failed') && <UploadProgress draft={draft} />}
      {failure && (
        <Notice
          look="danger"
          icon="error-outline"
          message={formatDraftFailure(failure)}
          action={
            status === 'failed'
              ? { label: t('common.retry'), onPress: retryDraft }
              : { label: t('outbox.fix'), onPress: editDraft }
          }
          style={styles.failure}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingHorizontal: 0, paddingVertical: space.sm },
  row: { paddingRight: space.xs },
  failure: { marginHorizontal: space.md, marginBottom: space.sm },
});
