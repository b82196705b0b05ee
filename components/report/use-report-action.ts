import type { ReportTarget } from '@tarima/contract';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { openReasonPrompt } from '@/store/reason-prompt';
import { toast } from '@/store/toasts';

/** "Report", for a menu or a button. */
export function useReportAction(type: ReportTarget, id: string): Required<Action> {
  const { t } = useTranslation();
  const { api } = useServices();

  function openReportPrompt(): void {
    openReasonPrompt({
      title: t(`report.title.${type}`),
      hint: t(type === 'message' ? 'report.messagePrivacy' : 'report.privacy'),
      submitLabel: t('report.send'),
      async onSubmit(reason) {
        await api.createReport({ body: { target_type: type, target_id: id, reason } });
        toast.success(t('report.sent'));
      },
    });
  }

  return { icon: 'outlined-flag', label: t('report.action'), onPress: openReportPrompt };
}
