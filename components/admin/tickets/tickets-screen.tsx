import { TICKET_STATUSES, type Member, type Ticket } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { TicketsSkeleton } from '@/components/support/tickets-skeleton';
import { BlankSlate, PagedList, Segmented } from '@/components/ui';
import { space } from '@/constants/layout';
import { useTickets } from '@/hooks/admin';
import { useItemOverlay } from '@/hooks/use-item-overlay';
import { useRouteParams } from '@/hooks/use-route-params';
import { AdminPage } from '../admin-page';
import { MemberSheet } from '../members/member-sheet';
import { useWideLayout } from '../use-wide-layout';
import { AdminTicketCard } from './admin-ticket-card';
import { ReplySheet } from './reply-sheet';

const ROUTE_PARAMS = { status: z.enum(TICKET_STATUSES) };

export function TicketsScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useWideLayout();
  const [{ status = 'open' }, setParams] = useRouteParams(ROUTE_PARAMS);
  const query = useTickets(status);
  const memberSheet = useItemOverlay<Member>();
  const replySheet = useItemOverlay<Ticket>();

  return (
    <AdminPage title={t('admin.sections.tickets')}>
      <Segmented
        label={t('admin.tickets.status')}
        segments={TICKET_STATUSES.map((value) => ({
          value,
          label: t(`admin.tickets.filter.${value}`),
        }))}
        chosen={status}
        onChoose={(value) => setParams({ status: value })}
        style={styles.statusFilter}
      />
      <PagedList
        query={query}
        subject={status}
        numColumns={isWide ? 2 : 1}
        masonry={isWide}
        skeleton={<TicketsSkeleton />}
        renderItem={(ticket) => (
          <AdminTicketCard
            // The card holds request state, which a recycled cell must not inherit.
            key={ticket.id}
            ticket={ticket}
            onReply={() => replySheet.open(ticket)}
            onOpenMember={() => memberSheet.open(ticket.member)}
          />
        )}
        empty={
          <BlankSlate
            icon="support-agent"
            title={t(`admin.tickets.empty.${status}`)}
            hint={t('admin.tickets.emptyHint')}
          />
        }
      />
      {replySheet.item && <ReplySheet ticket={replySheet.item} overlay={replySheet} />}
      {memberSheet.item && <MemberSheet member={memberSheet.item} overlay={memberSheet} />}
    </AdminPage>
  );
}

const styles = StyleSheet.create({
  statusFilter: { maxWidth: 528, marginHorizontal: space.md, marginBottom: space.md },
});
