import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui';
import type { LinkGroup } from '@/constants/settings-links';

export function LinkSettings({ group }: { group: LinkGroup }): ReactNode {
  const { t } = useTranslation();
  const rows = group.links.map(({ icon, title, detail, href }) => ({
    icon,
    title: t(title),
    detail: detail && t(detail),
    onPress: () => router.push(href),
  }));
  return <RowGroup title={t(group.title)} rows={rows} />;
}
