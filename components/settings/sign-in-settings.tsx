import { SOCIAL_PROVIDERS, type SocialProvider } from '@tarima/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, RowGroup, Spinner, Text, type GroupedRow } from '@/components/ui';
import { PROVIDERS } from '@/constants/providers';
import { useMe } from '@/contexts/member';
import { useAbout, useLinkProvider, useUnlinkProvider } from '@/hooks/account';
import { toast } from '@/store/toasts';
import { dotted } from '@/utils/formats';

export function SignInSettings(): ReactNode {
  const { t } = useTranslation();
  const { email, email_confirmed, auth_providers } = useMe().user;
  const offered = useAbout().data?.social_providers ?? [];
  const link = useLinkProvider();
  const unlink = useUnlinkProvider();
  const [unlinking, setUnlinking] = useState<SocialProvider | null>(null);

  function providerRow(provider: SocialProvider): GroupedRow | false {
    const { name, icon } = PROVIDERS[provider];
    const isLinked = auth_providers.includes(provider);
    if (!isLinked && !offered.includes(provider)) return false;

    const onSuccess = (user: unknown): unknown =>
      user && toast.success(t('social.nowLinked', { provider: name }));
    const verb = (
      <Text variant="label" weight="semibold" tone="primary">
        {t(isLinked ? 'social.unlink' : 'social.link')}
      </Text>
    );
    return {
      icon,
      title: name,
      detail: t(isLinked ? 'social.linked' : 'social.notLinked'),
      trailing: link.isPending && link.variables === provider ? <Spinner /> : verb,
      onPress: () => (isLinked ? setUnlinking(provider) : link.mutate(provider, { onSuccess })),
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
            detail: t(
              auth_providers.includes('email')
                ? 'account.password.change'
                : 'account.password.none',
            ),
            onPress: () => router.push('/settings/password'),
          },
          ...SOCIAL_PROVIDERS.map(providerRow),
        ]}
      />
      {unlinking && (
        <Dialog
          overlay={{ isOpen: true, close: () => setUnlinking(null) }}
          title={t('social.unlinkTitle', { provider: PROVIDERS[unlinking].name })}
          message={t('social.unlinkMessage')}
          confirm={{
            label: t('social.unlink'),
            busy: unlink.isPending,
            onPress: () => unlink.mutate(unlinking, { onSettled: () => setUnlinking(null) }),
          }}
          destructive
        />
      )}
    </>
  );
}
