import { TICKET_LIMITS, ticketInputSchema } from '@tarima/contract';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormBody } from '@/components/form/form-body';
import { FormIntro } from '@/components/form/form-intro';
import { LeaveGuard } from '@/components/form/leave-guard';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { Screen, TopBar } from '@/components/ui';
import { useSendTicket } from '@/hooks/support';
import { submitWith, useCheckedForm } from '@/hooks/use-checked-form';
import { toast } from '@/store/toasts';

export function NewTicketScreen(): ReactNode {
  const { t } = useTranslation();
  const sendTicket = useSendTicket();
  const form = useCheckedForm(ticketInputSchema, { subject: '', message: '' });
  const { control } = form;
  const { isDirty, isSubmitSuccessful: isSent } = form.formState;
  const submit = submitWith(form, async (ticket) => {
    await sendTicket(ticket);
    toast.success(t('support.sent'));
  });
  // Leaving waits for the render in which the guard stands down.
  useEffect(() => {
    if (isSent) router.dismissTo('/support');
  }, [isSent]);

  return (
    <Screen>
      <TopBar exit="close" />
      <FormBody
        footer={<SubmitButton control={control} label={t('common.send')} onPress={submit} />}
      >
        <FormIntro title={t('support.write')} lead={t('support.lead')} />
        <TextField
          control={control}
          name="subject"
          label={t('support.subject')}
          limit={TICKET_LIMITS.subject.max}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('message')}
        />
        <TextField
          control={control}
          name="message"
          label={t('support.message')}
          limit={TICKET_LIMITS.message.max}
          multiline
        />
      </FormBody>
      <LeaveGuard unsaved={isDirty && !isSent} />
    </Screen>
  );
}
