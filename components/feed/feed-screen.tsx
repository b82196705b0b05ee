import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate, Screen, ScreenHead } from '@/components/ui';

export function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHead lead={t('feed.greeting')} title="Tarima" />
      <BlankSlate icon="queue-music" title={t('feed.empty')} />
    </Screen>
  );
}
