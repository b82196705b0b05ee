import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate, PagedList } from '@/components/ui';
import { useAdminActions } from '@/hooks/admin';
import { AdminPage } from '../admin-page';
import { ActionRow } from './action-row';

export function ActionsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useAdminActions();
  return (
    <AdminPage title={t('admin.sections.actions')}>
      <PagedList
        query={query}
        renderItem={(action) => <ActionRow action={action} linksToPost />}
        empty={
          <BlankSlate
            icon="history"
            title={t('admin.actions.empty')}
            hint={t('admin.actions.emptyHint')}
          />
        }
      />
    </AdminPage>
  );
}
