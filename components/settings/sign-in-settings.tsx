import { SOCIAL_PROVIDERS, type SocialProvider, type User } from '@tarima/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, RowGroup, Spinner, Text, type GroupedRow } from '@/components/ui';
import { PROVIDERS } from '@/constants/providers';
import { useMe } from '@/contexts/member';
import { useAbout, useLinkProvider, useUnlinkProvider } from '@/hooks/account';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { toast } from '@/store/toasts';
import { hasPassword } from '@/utils/account';
import { dotted } from '@/utils/formats';

export function SignInSettings(): ReactNode {
  const { t } = useTranslation();
  const { user } = useMe();
  const { email, email_confirmed, auth_providers } = user;
  const enabledProviders = useAbout().data?.social_providers ?? [];
  const isLargeText = useIsLargeText();
  const link = useLinkProvider();
  const unlink = useUnlinkProvider();
  const [providerToUnlink, setProviderToUnlink] = useState<SocialProvider | null>(null);

  function buildProviderRow(provider: SocialProvider): GroupedRow | false {
    const { name, icon } = PROVIDERS[provider];
    const isLinked = auth_providers.includes(provider);
    if (!isLinked && !enabledProviders.includes(provider)) return false;

    function handleLinked(updatedUser: User | null): void {
      if (updatedUser) toast.success(t('social.nowLinked', { provider: name }));
    }
    const actionLabel = t(isLinked ? 'social.unlink' : 'social.link');
    const actionText = !isLargeText && (
      <Text variant="label" weight="semibold" tone="primary">
        {actionLabel}
      </Text>
    );
    return {
      icon,
      title: name,
      detail: isLargeText ? actionLabel : t(isLinked ? 'social.linked' : 'social.notLinked'),
      trailing: link.isPending && link.variables === provider ? <Spinner /> : actionText,
      onPress: () =>
        isLinked
          ? setProviderToUnlink(provider)
          : link.mutate(provider, { onSuccess: handleLinked }),
    };
  }

  return (
    <>
      <RowGroup
        title={t('account.title')}
        rows={[
          {
            icon: 'mail-outline',
            title: t('signIn.email'),
            detail: email
              ? dotted(email, !email_confirmed && t('account.email.unconfirmed'))
              : t('account.email.none'),
            onPress: () => router.push('/settings/email'),
          },
          email !== null && {
            icon: 'lock-outline',
            title: t('signIn.password'),
            detail: t(hasPassword(user) ? 'account.password.change' : 'account.password.none'),
            onPress: () => router.push('/settings/password'),
          },
          ...SOCIAL_PROVIDERS.map(buildProviderRow),
        ]}
      />
      {providerToUnlink && (
        <Dialog
          overlay={{ isOpen: true, close: () => setProviderToUnlink(null) }}
          title={t('social.unlinkTitle', { provider: PROVIDERS[providerToUnlink].name })}
          message={t('social.unlinkMessage')}
          confirm={{
            label: t('social.unlink'),
            busy: unlink.isPending,
            onPress: () =>
              unlink.mutate(providerToUnlink, { onSettled: () => setProviderToUnlink(null) }),
          }}
          destructive
        />
      )}
    </>
  );
}
