import { routes } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormBody } from '@/components/form/form-body';
import { FormIntro } from '@/components/form/form-intro';
import { PasswordField } from '@/components/form/password-field';
import { SubmitButton } from '@/components/form/submit-button';
import { Button, Card, Dialog, IconDisc, Row, Screen, TopBar } from '@/components/ui';
import { useAccount } from '@/hooks/account';
import { useDeleteAccount, useDownloadData } from '@/hooks/account-data';
import { submitWith, useCheckedForm } from '@/hooks/use-checked-form';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useOverlay } from '@/hooks/use-overlay';
import { toast } from '@/store/toasts';
import { hasPassword } from '@/utils/account';

const CONSEQUENCES = [
  ['content', 'photo-library'],
  ['reactions', 'favorite-border'],
  ['messages', 'chat-bubble-outline'],
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount().data;
  const download = useDownloadData();
  const deleteAccount = useDeleteAccount();
  const isLargeText = useIsLargeText();
  const confirmation = useOverlay();
  const form = useCheckedForm(routes.deleteAccount.body, {});
  const { control } = form;
  // `auth_providers` is unknown for a suspended account, so it always gets the password field.
  const mayHavePassword = typeof account !== 'object' || hasPassword(account.user);

  const submit = submitWith(form, async (body) => {
    await deleteAccount(body);
    toast.success(t('account.deletion.done'));
  });

  return (
    <Screen>
      <TopBar />
      <FormBody
        footer={
          <SubmitButton
            control={control}
            look="danger"
            label={t('account.deletion.submit')}
            onPress={confirmation.open}
          />
        }
      >
        <FormIntro title={t('account.deletion.title')} lead={t('account.deletion.lead')} />
        <Card style={styles.consequences}>
          {CONSEQUENCES.map(([name, icon]) => (
            <Row
              key={name}
              leading={!isLargeText && <IconDisc icon={icon} look="neutral" />}
              title={t(`account.deletion.${name}`)}
            />
          ))}
        </Card>
        <Button
          look="outlined"
          icon="download"
          label={t('account.data.download')}
          busy={download.isPending}
          onPress={download.mutate}
        />
        {mayHavePassword && (
          <PasswordField
            control={control}
            name="password"
            label={t('signIn.password')}
            autoComplete="current-password"
            onSubmitEditing={confirmation.open}
          />
        )}
      </FormBody>
      <Dialog
        overlay={confirmation}
        title={t('account.deletion.sure')}
        message={t('account.deletion.lead')}
        confirm={{
          label: t('common.delete'),
          onPress() {
            confirmation.close();
            submit();
          },
        }}
        destructive
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  consequences: { gap: 0, paddingHorizontal: 0 },
});
