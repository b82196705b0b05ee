import type { ReportCase } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/contexts/member';
import { useResolveReportCase } from '@/hooks/admin';
import { toast } from '@/store/toasts';
import { ButtonRow } from '../button-row';
import { openRemovalPrompt, openSuspensionPrompt } from '../decision-prompts';

export function ResolutionButtons({ reportCase }: { reportCase: ReportCase }): ReactNode {
  const { t } = useTranslation();
  const { user } = useMe();
  const dismissal = useResolveReportCase();
  const sanction = useResolveReportCase({ quiet: true });
  const { content, member, author } = reportCase;
  const params = { id: reportCase.id };
  const canSuspend = member.status === 'active' && member.id !== user.id;

  function dismissCase(): void {
    dismissal.mutate(
      { params, body: { outcome: 'dismiss' } },
      { onSuccess: () => toast.success(t('admin.reports.dismissed')) },
    );
  }

  function startRemoval(): void {
    openRemovalPrompt(content.type, (reason) =>
      sanction.mutateAsync({ params, body: { outcome: 'remove', reason } }),
    );
  }

  function startSuspension(): void {
    const name = author?.display_name ?? t('admin.members.noProfile');
    openSuspensionPrompt(name, (reason) =>
      sanction.mutateAsync({ params, body: { outcome: 'suspend', reason } }),
    );
  }

  return (
    <ButtonRow
      buttons={[
        {
          look: 'neutral',
          label: t('admin.reports.dismiss'),
          busy: dismissal.isPending,
          onPress: dismissCase,
        },
        { look: 'danger', label: t('admin.removal.action'), onPress: startRemoval },
        canSuspend && {
          look: 'outlined',
          label: t('admin.suspension.action'),
          onPress: startSuspension,
        },
      ]}
    />
  );
}
