import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import { useLeaveRequest } from '@/hooks/use-leave-request';
import { deleteDraft, findDraft, useOutbox } from '@/store/outbox';

/** On leaving, asks whether to keep the draft, which autosave has already stored. */
export function DraftGuard({ draftId }: { draftId: string }): ReactNode {
  const { t } = useTranslation();
  const isUnsent = useOutbox((outbox) => findDraft(draftId, outbox)?.status === 'editing');
  const leaveRequest = useLeaveRequest(isUnsent);

  function discardDraft(): void {
    leaveRequest.confirm();
    deleteDraft(draftId);
  }

  return (
    <Dialog
      overlay={leaveRequest}
      title={t('composer.leave.title')}
      message={t('composer.leave.message')}
      cancelLabel={t('common.keepEditing')}
      discard={{ label: t('common.discard'), onPress: discardDraft }}
      confirm={{ label: t('composer.leave.keep'), onPress: leaveRequest.confirm }}
    />
  );
}
