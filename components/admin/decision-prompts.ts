import type { ReportTarget } from '@tarima/contract';
import { i18n } from '@/locales/i18n';
import { openReasonPrompt } from '@/store/reason-prompt';
import { toast } from '@/store/toasts';

type SubmitDecision = (reason: string) => Promise<unknown>;

export function openRemovalPrompt(targetType: ReportTarget, submitRemoval: SubmitDecision): void {
  openReasonPrompt({
    title: i18n.t(`admin.removal.title.${targetType}`),
    hint: i18n.t(`admin.removal.hint.${targetType}`),
    submitLabel: i18n.t('admin.removal.action'),
    async onSubmit(reason) {
      await submitRemoval(reason);
      toast.success(i18n.t('admin.removal.done'));
    },
  });
}

export function openSuspensionPrompt(memberName: string, submitSuspension: SubmitDecision): void {
  openReasonPrompt({
    title: i18n.t('admin.suspension.title', { name: memberName }),
    hint: i18n.t('admin.suspension.hint'),
    submitLabel: i18n.t('admin.suspension.action'),
    async onSubmit(reason) {
      await submitSuspension(reason);
      toast.success(i18n.t('admin.suspension.done'));
    },
  });
}
