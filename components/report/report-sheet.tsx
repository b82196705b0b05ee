import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { closeReportSheet, useReportSheet } from '@/store/report-sheet';
import { toast } from '@/store/toasts';
import { ReasonForm } from './reason-form';

export function ReportSheet(): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const { isOpen, target } = useReportSheet();
  useEffect(() => closeReportSheet, []);
  if (!target) return null;

  return (
    <Sheet
      overlay={{ isOpen, close: closeReportSheet }}
      title={t(`report.title.${target.target_type}`)}
    >
      <ReasonForm
        hint={t(target.target_type === 'message' ? 'report.messagePrivacy' : 'report.privacy')}
        submitLabel={t('report.send')}
        onSubmit={async (reason) => {
          await api.createReport({ body: { ...target, reason } });
          closeReportSheet();
          toast.success(t('report.sent'));
        }}
      />
    </Sheet>
  );
}
