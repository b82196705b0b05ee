import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogEmpty } from '@/components/trade/catalog-empty';
import { CatalogFilters } from '@/components/trade/catalog-filters';
import { CatalogHead } from '@/components/trade/catalog-head';
import { useHeadCollapse } from '@/components/trade/collapsible-head';
import { CardsSkeleton, PagedList, Screen } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { useLessons } from '@/hooks/lessons';
import { useRouteParams } from '@/hooks/use-route-params';
import { LESSON_RULES } from '@/utils/trade-filters';
import { LessonCard } from './lesson-card';
import { createLessonFilters } from './lesson-filters';
import { SubjectTiles } from './subject-tiles';

export function LessonsScreen(): ReactNode {
  const { t } = useTranslation();
  const { isCollapsed, onScroll } = useHeadCollapse();
  const [filters, setFilters] = useRouteParams(LESSON_RULES);
  const lessons = useLessons(filters);
  const advertiseAction = {
    label: t('lessons.advertise'),
    onPress: () => router.push('/compose?kind=lesson'),
  };

  return (
    <Screen>
      <CatalogHead
        lead={t('lessons.lead')}
        title={t('lessons.title')}
        action={advertiseAction}
        isCollapsed={isCollapsed}
      />
      <CatalogFilters filters={createLessonFilters(t)} values={filters} onChange={setFilters} />
      <PagedList
        query={lessons}
        subject={JSON.stringify(filters)}
        header={
          !filters.subject && <SubjectTiles onSelect={(subject) => setFilters({ subject })} />
        }
        renderItem={(post) => <LessonCard post={post} />}
        skeleton={<CardsSkeleton />}
        empty={
          <CatalogEmpty
            catalog="lessons"
            icon={KIND_ICONS.lesson}
            publishAction={advertiseAction}
            values={filters}
            onChange={setFilters}
          />
        }
        onScroll={onScroll}
      />
    </Screen>
  );
}
