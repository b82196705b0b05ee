import { TICKET_LIMITS, ticketReplySchema, type Ticket } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { Text, type SheetProps } from '@/components/ui';
import { useReplyToTicket } from '@/hooks/admin';
import { submitWith } from '@/hooks/use-checked-form';
import { useSheetForm } from '@/hooks/use-sheet-form';
import { toast } from '@/store/toasts';

interface ReplySheetProps extends Pick<SheetProps, 'overlay'> {
  ticket: Ticket;
}

export function ReplySheet({ ticket, overlay }: ReplySheetProps): ReactNode {
  const { t } = useTranslation();
  const reply = useReplyToTicket();
  const form = useSheetForm(
    ticketReplySchema,
    { admin_reply: ticket.admin_reply ?? '' },
    overlay.isOpen,
  );
  const submitReply = submitWith(form, async (body) => {
    await reply.mutateAsync({ params: { id: ticket.id }, body });
    overlay.close();
    toast.success(t('admin.tickets.replied'));
  });

  return (
    <FormSheet
      overlay={overlay}
      title={ticket.subject}
      control={form.control}
      submitButton={{ label: t('common.send'), onPress: submitReply }}
    >
      <Text tone="muted" selectable>
        {ticket.message}
      </Text>
      <TextField
        control={form.control}
        name="admin_reply"
        label={t('admin.tickets.replyLabel')}
        hint={t('admin.tickets.replyHint')}
        limit={TICKET_LIMITS.message.max}
        multiline
      />
    </FormSheet>
  );
}
