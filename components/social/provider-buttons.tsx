import { SOCIAL_PROVIDERS } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bone, Button, Notice, RetryNotice, Skeleton, Text } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { PROVIDERS } from '@/constants/providers';
import { useAbout } from '@/hooks/account';
import { useSocialSignIn } from '@/hooks/sign-in';
import { failureText } from '@/services/failure-text';
import { MatchingEmailDialog } from './matching-email-dialog';
import { NoEmailDialog } from './no-email-dialog';

/** A button for each enabled provider, and the dialogs for outcomes that need confirmation. */
export function ProviderButtons(): ReactNode {
  const { t } = useTranslation();
  const about = useAbout();
  const enabledProviders = about.data?.social_providers ?? [];
  const signIn = useSocialSignIn();
  const dialogProps = signIn.isSuccess && {
    provider: PROVIDERS[signIn.variables].name,
    onClose: signIn.reset,
  };

  return (
    <>
      {about.isLoading && <ProvidersSkeleton />}
      <RetryNotice query={about} message={t('social.loadFailed')} />
      {signIn.error && (
        <Notice look="danger" icon="error-outline" message={failureText(signIn.error)} />
      )}
      {enabledProviders.map((provider) => (
        <Button
          key={provider}
          look="neutral"
          icon={PROVIDERS[provider].icon}
          label={t('social.continueWith', { provider: PROVIDERS[provider].name })}
          busy={signIn.isPending && signIn.variables === provider}
          disabled={signIn.isPending && signIn.variables !== provider}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      {enabledProviders.includes('instagram') && (
        <Text variant="caption" weight="regular" tone="muted" centered>
          {t('social.instagramNote')}
        </Text>
      )}
      {dialogProps && signIn.data?.outcome === 'email_missing' && (
        <NoEmailDialog ticket={signIn.data.ticket} {...dialogProps} />
      )}
      {dialogProps && signIn.data?.outcome === 'email_matches' && (
        <MatchingEmailDialog match={signIn.data} {...dialogProps} />
      )}
    </>
  );
}

/** As tall as the buttons and their note, so that none of them loads under a finger. */
function ProvidersSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      {SOCIAL_PROVIDERS.map((provider) => (
        <Bone key={provider} height={48} borderRadius={radius.full} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.sm, paddingBottom: space.lg },
});
