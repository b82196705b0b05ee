import type { Post } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogEmpty } from '@/components/trade/catalog-empty';
import { CatalogFilters } from '@/components/trade/catalog-filters';
import { CatalogHead } from '@/components/trade/catalog-head';
import { useHeadCollapse } from '@/components/trade/collapsible-head';
import { CardsSkeleton, Chip, PagedList, Screen } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { useConcerts } from '@/hooks/concerts';
import { useRouteParams } from '@/hooks/use-route-params';
import { getVenueClock } from '@/utils/concerts';
import { itemsOf } from '@/utils/pages';
import { CONCERT_PERIODS, CONCERT_RULES, type ConcertFilters } from '@/utils/trade-filters';
import { ConcertCard } from './concert-card';
import { createDateFilter } from './date-filter';
import { DayHeading } from './day-heading';

export function ConcertsScreen(): ReactNode {
  const { t } = useTranslation();
  const { isCollapsed, onScroll } = useHeadCollapse();
  const [filters, setFilters] = useRouteParams(CONCERT_RULES);
  const concerts = useConcerts(filters);
  const posts = itemsOf(concerts.data);
  const announceAction = {
    label: t('concerts.announce'),
    onPress: () => router.push('/compose?kind=concert'),
  };

  function togglePeriod(period: ConcertFilters['period']): void {
    const isSelected = period === filters.period;
    setFilters({ period: isSelected ? undefined : period, from: undefined, to: undefined });
  }

  function renderConcert(post: Post, index: number): ReactNode {
    if (!post.concert) return null;
    const { date } = getVenueClock(post.concert);
    const previous = posts[index - 1]?.concert;
    const isFirstOfDay = !previous || getVenueClock(previous).date !== date;
    return (
      <>
        {isFirstOfDay && <DayHeading date={date} />}
        <ConcertCard post={post} concert={post.concert} />
      </>
    );
  }

  return (
    <Screen>
      <CatalogHead
        lead={t('concerts.lead')}
        title={t('concerts.title')}
        action={announceAction}
        isCollapsed={isCollapsed}
      />
      <CatalogFilters
        filters={[createDateFilter(t('concerts.dates.title'))]}
        values={filters}
        onChange={setFilters}
        shortcuts={CONCERT_PERIODS.map((period) => (
          <Chip
            key={period}
            kind="checkbox"
            label={t(`concerts.period.${period}`)}
            selected={period === filters.period}
            onPress={() => togglePeriod(period)}
          />
        ))}
      />
      <PagedList
        query={concerts}
        subject={JSON.stringify(filters)}
        renderItem={renderConcert}
        skeleton={<CardsSkeleton />}
        empty={
          <CatalogEmpty
            catalog="concerts"
            icon={KIND_ICONS.concert}
            publishAction={announceAction}
            values={filters}
            onChange={setFilters}
          />
        }
        onScroll={onScroll}
      />
    </Screen>
  );
}
