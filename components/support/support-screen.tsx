import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BlankSlate, Fab, FAB_CLEARANCE, PagedList, Screen, TopBar } from '@/components/ui';
import { useOwnTickets } from '@/hooks/support';
import { itemsOf } from '@/utils/pages';
import { TicketCard } from './ticket-card';
import { TicketsSkeleton } from './tickets-skeleton';

export function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const tickets = useOwnTickets();
  const write = {
    icon: 'edit',
    label: t('support.write'),
    onPress: () => router.push('/support/new'),
  } as const;

  return (
    <Screen>
      <TopBar title={t('support.title')} />
      <PagedList
        query={tickets}
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
        skeleton={<TicketsSkeleton />}
        empty={
          <BlankSlate
            icon="support-agent"
            title={t('support.empty')}
            hint={t('support.emptyHint')}
            action={write}
          />
        }
        clearance={FAB_CLEARANCE}
      />
      {itemsOf(tickets.data).length > 0 && <Fab {...write} bottomInset={bottom} />}
    </Screen>
  );
}
