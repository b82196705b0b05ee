import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate, Screen, ScreenScroll } from '@/components/ui';
import { goBack } from '@/services/navigation';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScroll centered>
        <BlankSlate
          icon="explore-off"
          title={t('states.gone')}
          hint={t('states.noSuchScreen')}
          action={{ label: t('states.goBack'), onPress: goBack }}
        />
      </ScreenScroll>
    </Screen>
  );
}
