import { PASSWORD_LENGTH, routes } from '@tarima/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/form/email-field';
import { FormBody } from '@/components/form/form-body';
import { FormIntro } from '@/components/form/form-intro';
import { PasswordField } from '@/components/form/password-field';
import { SubmitButton } from '@/components/form/submit-button';
import { Button, Screen, Segmented, TopBar } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { submitWith, useCheckedForm } from '@/hooks/use-checked-form';
import { useLanguage } from '@/hooks/use-language';
import { beginSession } from '@/store/session';
import { Consent } from './consent';

const MODES = ['signUp', 'signIn'] as const;
type Mode = (typeof MODES)[number];

export function EmailScreen(): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const language = useLanguage();
  const [mode, setMode] = useState<Mode>('signUp');
  const isNew = mode === 'signUp';

  const form = useCheckedForm(isNew ? routes.register.body : routes.signIn.body, {
    email: '',
    password: '',
  });
  const { control } = form;
  const submit = submitWith(form, async (credentials) => {
    const session = isNew ? auth.signUp({ ...credentials, language }) : auth.signIn(credentials);
    beginSession(await session);
  });

  function switchTo(next: Mode): void {
    form.clearErrors();
    setMode(next);
  }

  function resetPassword(): void {
    router.push({ pathname: '/reset', params: { email: form.getValues('email') } });
  }

  return (
    <Screen width="narrow">
      <TopBar />
      <FormBody
        footer={
          <SubmitButton control={control} label={t(`signIn.${mode}.submit`)} onPress={submit} />
        }
      >
        <Segmented
          label={t('signIn.mode')}
          segments={MODES.map((value) => ({ value, label: t(`signIn.${value}.tab`) }))}
          chosen={mode}
          onChoose={switchTo}
        />
        <FormIntro title={t(`signIn.${mode}.title`)} lead={t(`signIn.${mode}.lead`)} />
        <EmailField
          control={control}
          name="email"
          label={t('signIn.email')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('signIn.password')}
          hint={isNew ? t('signIn.passwordHint', PASSWORD_LENGTH) : undefined}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
        {isNew ? (
          <Consent />
        ) : (
          <Button look="text" label={t('signIn.forgot')} onPress={resetPassword} />
        )}
      </FormBody>
    </Screen>
  );
}
