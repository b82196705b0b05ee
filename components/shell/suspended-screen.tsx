import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate, Screen, ScreenScroll } from '@/components/ui';
import { SupportAddress } from '@/components/welcome/support-address';
import { useSignOut } from '@/hooks/sign-in';

export function SuspendedScreen(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen>
      <ScreenScroll centered>
        <BlankSlate
          icon="pause"
          title={t('states.suspendedTitle')}
          hint={t('states.suspendedHint')}
          action={{ label: t('settings.signOut'), onPress: signOut.mutate }}
        >
          <SupportAddress />
        </BlankSlate>
      </ScreenScroll>
    </Screen>
  );
}
