import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import { useLeaveRequest } from '@/hooks/use-leave-request';

/** Asks before a screen with unsaved input is left. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const { t } = useTranslation();
  const leaveRequest = useLeaveRequest(unsaved);
  return (
    <Dialog
      overlay={leaveRequest}
      title={t('common.discardTitle')}
      message={t('common.discardHint')}
      cancelLabel={t('common.keepEditing')}
      confirm={{ label: t('common.discard'), onPress: leaveRequest.confirm }}
      destructive
    />
  );
}
