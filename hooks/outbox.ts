import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useMe } from '@/contexts/member';
import { useServices } from '@/contexts/services';
import { getDraftFileUri } from '@/services/draft-files';
import { formatDraftFailure } from '@/services/failure-text';
import { sendDraft } from '@/services/send-draft';
import {
  deleteDraft,
  findDraft,
  listDrafts,
  requeueFailedDrafts,
  updateDraft,
  useOutbox,
  useUploadProgress,
} from '@/store/outbox';
import { toast } from '@/store/toasts';
import type { Draft } from '@/utils/draft';
import { invalidatePosts, storePost } from './posts';
import { useLatest } from './use-latest';
import { useOnline } from './use-online';

/** The signed-in account's drafts. */
export function useDrafts(): Draft[] {
  const userId = useMe().user.id;
  return useOutbox(useShallow((outbox) => listDrafts(userId, outbox)));
}

/** The id of the draft at the head of the signed-in account's queue. */
export function useNextDraftId(): string | undefined {
  const userId = useMe().user.id;
  return useOutbox(
    (outbox) => listDrafts(userId, outbox).find(({ status }) => status === 'queued')?.id,
  );
}

function waitUntilOnline(): Promise<void> {
  if (onlineManager.isOnline()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (!isOnline) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Sends the queued drafts one at a time. An attempt is aborted when its draft leaves the queue, by
 * being edited or discarded, and on sign-out, so that it never runs with another account's token.
 */
export function useOutboxSender(): void {
  const { t } = useTranslation();
  const { api, media } = useServices();
  const client = useQueryClient();
  const userId = useMe().user.id;
  const isOnline = useOnline();
  const nextDraftId = useNextDraftId();

  const sendWhenOnline = useLatest(async (draftId: string, signal: AbortSignal) => {
    await waitUntilOnline();
    const draft = findDraft(draftId);
    if (!draft || signal.aborted) return;

    const result = await sendDraft(draft, {
      api,
      media,
      signal,
      getFileUri: getDraftFileUri,
      onChange: (changes) => updateDraft(draftId, changes),
      onProgress: (attachmentId, progress) =>
        useUploadProgress.setState({ attachmentId, progress }),
    });
    useUploadProgress.setState(useUploadProgress.getInitialState());
    if (signal.aborted) return;

    if (result.status === 'sent') {
      storePost(client, result.post);
      void invalidatePosts(client);
      deleteDraft(draftId);
      // An edit that changes nothing leaves an approved post as it is.
      toast.success(t(result.post.status === 'approved' ? 'outbox.published' : 'outbox.sent'));
    } else {
      updateDraft(draftId, result);
      toast.error(t('outbox.failureToast'), { description: formatDraftFailure(result.failure) });
    }
  });

  useEffect(() => {
    if (isOnline) requeueFailedDrafts(userId);
  }, [isOnline, userId]);

  useEffect(() => {
    if (!nextDraftId) return undefined;
    const controller = new AbortController();
    void sendWhenOnline.current(nextDraftId, controller.signal);
    return () => controller.abort();
  }, [nextDraftId, sendWhenOnline]);
}
