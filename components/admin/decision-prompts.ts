import type { ReportTarget } from '@tarima/contract';
import { i18n } from '@/locales/i18n';
import { openReasonPrompt } from '@/store/reason-prompt';
import { toast } from '@/store/toasts';

type SubmitDecision = (reason: string) => Promise<unknown>;

export function openRemovalPrompt(
  target: { id: string; type: ReportTarget },
  submitRemoval: SubmitDecision,
): void {
  openReasonPrompt({
    targetId: target.id,
    title: i18n.t(`admin.removal.title.${target.type}`),
    hint: i18n.t(`admin.removal.hint.${target.type}`),
    submitLabel: i18n.t('admin.removal.action'),
    async onSubmit(reason) {
      await submitRemoval(reason);
      toast.success(i18n.t('admin.removal.done'));
    },
  });
}

export function openSuspensionPrompt(
  member: { id: string; name: string },
  submitSuspension: SubmitDecision,
): void {
  openReasonPrompt({
    targetId: member.id,
    title: i18n.t('admin.suspension.title', { name: member.name }),
    hint: i18n.t('admin.suspension.hint'),
    submitLabel: i18n.t('admin.suspension.action'),
    async onSubmit(reason) {
      await submitSuspension(reason);
      toast.success(i18n.t('admin.suspension.done'));
    },
  });
}
