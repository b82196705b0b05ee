import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Screen, ScreenScroll, TopBar } from '@/components/ui';
import { HELP_LINKS, NOTIFICATION_LINKS } from '@/constants/settings-links';
import { useMe } from '@/contexts/member';
import { getUnconfirmedEmail } from '@/utils/account';
import { AccountSettings } from './account-settings';
import { AppearanceSettings } from './appearance-settings';
import { LinkSettings } from './link-settings';
import { SignInSettings } from './sign-in-settings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const email = getUnconfirmedEmail(useMe().user);

  return (
    <Screen>
      <TopBar title={t('settings.title')} />
      <ScreenScroll>
        {email !== null && (
          <Notice
            look="tonal"
            icon="mark-email-unread"
            message={t('account.email.reminder', { email })}
            action={{
              label: t('account.email.confirm'),
              onPress: () => router.push('/settings/email'),
            }}
          />
        )}
        <AppearanceSettings />
        <LinkSettings group={NOTIFICATION_LINKS} />
        <SignInSettings />
        <LinkSettings group={HELP_LINKS} />
        <AccountSettings />
      </ScreenScroll>
    </Screen>
  );
}
