import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate, Screen, ScreenScroll } from '@/components/ui';
import { useServices } from '@/contexts/services';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashes } = useServices();
  useEffect(() => {
    crashes.report(error);
  }, [crashes, error]);

  return (
    <Screen>
      <ScreenScroll centered>
        <BlankSlate
          icon="music-off"
          title={t('states.crashTitle')}
          hint={t('states.crashHint')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </ScreenScroll>
    </Screen>
  );
}
