import type { TicketWithMember } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketCard } from '@/components/support/ticket-card';
import { Dialog } from '@/components/ui';
import { useCloseTicket } from '@/hooks/admin';
import { useOverlay } from '@/hooks/use-overlay';
import { toast } from '@/store/toasts';
import { ButtonRow } from '../button-row';
import { MemberRow } from '../members/member-row';

interface AdminTicketCardProps {
  ticket: TicketWithMember;
  onReply: () => void;
  onOpenMember: () => void;
}

export function AdminTicketCard({
  ticket,
  onReply,
  onOpenMember,
}: AdminTicketCardProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useCloseTicket();
  const confirmation = useOverlay();
  const isAnswered = ticket.status === 'answered';
  const closeLabel = t('admin.tickets.close');

  function closeTicket(): void {
    confirmation.close();
    mutate(
      { params: { id: ticket.id } },
      { onSuccess: () => toast.success(t('admin.tickets.closed')) },
    );
  }

  return (
    <TicketCard
      ticket={ticket}
      sender={<MemberRow member={ticket.member} onPress={onOpenMember} />}
    >
      {ticket.status !== 'closed' && (
        <ButtonRow
          buttons={[
            {
              look: 'neutral',
              label: closeLabel,
              busy: isPending,
              onPress: isAnswered ? closeTicket : confirmation.open,
            },
            {
              look: isAnswered ? 'tonal' : 'filled',
              label: t(isAnswered ? 'admin.tickets.editReply' : 'admin.tickets.reply'),
              onPress: onReply,
            },
          ]}
        />
      )}
      <Dialog
        overlay={confirmation}
        title={t('admin.tickets.closeTitle')}
        message={t('admin.tickets.closeHint')}
        confirm={{ label: closeLabel, onPress: closeTicket }}
        destructive
      />
    </TicketCard>
  );
}
