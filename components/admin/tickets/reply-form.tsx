import { TICKET_LIMITS, ticketReplySchema, type Ticket } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useReplyToTicket } from '@/hooks/admin';
import { submitWith, useCheckedForm } from '@/hooks/use-checked-form';
import { toast } from '@/store/toasts';

interface ReplyFormProps {
  ticket: Ticket;
  /** Text that was typed for this ticket earlier and not sent. */
  draft: string | undefined;
  onDraftChange: (draft: string) => void;
  onSent: () => void;
}

export function ReplyForm({ ticket, draft, onDraftChange, onSent }: ReplyFormProps): ReactNode {
  const { t } = useTranslation();
  const reply = useReplyToTicket();
  const form = useCheckedForm(ticketReplySchema, {
    admin_reply: draft ?? ticket.admin_reply ?? '',
  });
  const submit = submitWith(form, async (body) => {
    await reply.mutateAsync({ params: { id: ticket.id }, body });
    toast.success(t('admin.tickets.replied'));
    onSent();
  });

  return (
    <View style={styles.form}>
      <Text tone="muted" selectable>
        {ticket.message}
      </Text>
      <TextField
        control={form.control}
        name="admin_reply"
        label={t('admin.tickets.replyLabel')}
        hint={t('admin.tickets.replyHint')}
        limit={TICKET_LIMITS.message.max}
        onChange={({ nativeEvent }) => onDraftChange(nativeEvent.text)}
        multiline
      />
      <SubmitButton control={form.control} label={t('common.send')} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md, paddingHorizontal: space.md },
});
