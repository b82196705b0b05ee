import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedSkeleton } from '@/components/posts/post-skeleton';
import { BlankSlate, PagedList } from '@/components/ui';
import { useReportCases } from '@/hooks/admin';
import { AdminPage } from '../admin-page';
import { useWideLayout } from '../use-wide-layout';
import { ReportCard } from './report-card';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useWideLayout();
  const query = useReportCases();
  return (
    <AdminPage title={t('admin.sections.reports')}>
      <PagedList
        query={query}
        numColumns={isWide ? 2 : 1}
        masonry={isWide}
        skeleton={<FeedSkeleton />}
        // The card holds request state, which a recycled cell must not inherit.
        renderItem={(reportCase) => <ReportCard key={reportCase.id} reportCase={reportCase} />}
        empty={
          <BlankSlate
            icon="outlined-flag"
            title={t('admin.reports.empty')}
            hint={t('admin.reports.emptyHint')}
          />
        }
      />
    </AdminPage>
  );
}
