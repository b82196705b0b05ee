import { PASSWORD_LENGTH, routes } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormBody } from '@/components/form/form-body';
import { FormIntro } from '@/components/form/form-intro';
import { PasswordField } from '@/components/form/password-field';
import { SubmitButton } from '@/components/form/submit-button';
import { Screen, TopBar } from '@/components/ui';
import { useMe } from '@/contexts/member';
import { useServices } from '@/contexts/services';
import { useSetCachedUser } from '@/hooks/account';
import { submitWith, useCheckedForm } from '@/hooks/use-checked-form';
import { goBack } from '@/services/navigation';
import { toast } from '@/store/toasts';
import { hasPassword } from '@/utils/account';

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const { user } = useMe();
  const setCachedUser = useSetCachedUser();
  const form = useCheckedForm(routes.changePassword.body, { password: '' });
  const { control } = form;
  const submit = submitWith(form, async (body) => {
    setCachedUser(await api.changePassword({ body }));
    toast.success(t('account.password.saved'));
    goBack();
  });

  return (
    <Screen>
      <TopBar />
      <FormBody
        footer={<SubmitButton control={control} label={t('common.save')} onPress={submit} />}
      >
        <FormIntro title={t('account.password.title')} lead={t('account.password.lead')} />
        {hasPassword(user) && (
          <PasswordField
            control={control}
            name="current_password"
            label={t('account.password.current')}
            autoComplete="current-password"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
        )}
        <PasswordField
          control={control}
          name="password"
          label={t('signIn.newPassword')}
          hint={t('signIn.passwordHint', PASSWORD_LENGTH)}
          autoComplete="new-password"
          onSubmitEditing={submit}
        />
      </FormBody>
    </Screen>
  );
}
