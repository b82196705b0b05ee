import type { ReportTarget } from '@tarima/contract';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/ui';
import { openReportSheet } from '@/store/report-sheet';

/** "Report", for a menu or a button. */
export function useReportAction(type: ReportTarget, id: string): Required<Action> {
  const { t } = useTranslation();
  return {
    icon: 'outlined-flag',
    label: t('report.action'),
    onPress: () => openReportSheet(type, id),
  };
}
