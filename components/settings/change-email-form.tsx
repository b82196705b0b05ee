import { routes } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/form/email-field';
import { FormBody } from '@/components/form/form-body';
import { FormIntro } from '@/components/form/form-intro';
import { PasswordField } from '@/components/form/password-field';
import { SubmitButton } from '@/components/form/submit-button';
import { useMe } from '@/contexts/member';
import { useServices } from '@/contexts/services';
import { useSetCachedUser } from '@/hooks/account';
import { submitWith, useCheckedForm } from '@/hooks/use-checked-form';
import { hasPassword } from '@/utils/account';

export function ChangeEmailForm({ onCodeSent }: { onCodeSent: () => void }): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const { user } = useMe();
  const setCachedUser = useSetCachedUser();
  const form = useCheckedForm(routes.changeEmail.body, { email: '' });
  const { control } = form;
  const submit = submitWith(form, async (body) => {
    setCachedUser(await api.changeEmail({ body }));
    onCodeSent();
  });

  return (
    <FormBody
      footer={<SubmitButton control={control} label={t('signIn.reset.send')} onPress={submit} />}
    >
      <FormIntro title={t('account.email.changeTitle')} lead={t('account.email.changeLead')} />
      <EmailField control={control} name="email" label={t('account.email.new')} />
      {hasPassword(user) && (
        <PasswordField
          control={control}
          name="password"
          label={t('signIn.password')}
          autoComplete="current-password"
          onSubmitEditing={submit}
        />
      )}
    </FormBody>
  );
}
