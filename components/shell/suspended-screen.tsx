import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSettings } from '@/components/settings/account-settings';
import { LinkSettings } from '@/components/settings/link-settings';
import { BlankSlate, Screen, ScreenScroll } from '@/components/ui';
import { SupportAddress } from '@/components/welcome/support-address';
import { HELP_LINKS } from '@/constants/settings-links';

export function SuspendedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScroll>
        <BlankSlate
          icon="pause"
          title={t('states.suspendedTitle')}
          hint={t('states.suspendedHint')}
        >
          <SupportAddress />
        </BlankSlate>
        <LinkSettings group={HELP_LINKS} />
        <AccountSettings />
      </ScreenScroll>
    </Screen>
  );
}
