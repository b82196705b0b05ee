import { MAILED_CODE, PASSWORD_LENGTH, routes } from '@tarima/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField } from '@/components/form/code-field';
import { EmailField } from '@/components/form/email-field';
import { FormBody } from '@/components/form/form-body';
import { FormIntro } from '@/components/form/form-intro';
import { PasswordField } from '@/components/form/password-field';
import { ResendCode } from '@/components/form/resend-code';
import { SubmitButton } from '@/components/form/submit-button';
import { Screen, TopBar } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { submitWith, useCheckedForm } from '@/hooks/use-checked-form';
import { beginSession } from '@/store/session';

export function ResetScreen(): ReactNode {
  const [mailedTo, setMailedTo] = useState<string>();
  return (
    <Screen width="narrow">
      <TopBar />
      {mailedTo ? <NewPasswordStep email={mailedTo} /> : <AddressStep onMailed={setMailedTo} />}
    </Screen>
  );
}

function AddressStep({ onMailed }: { onMailed: (email: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useCheckedForm(routes.requestReset.body, { email });
  const { control } = form;
  const submit = submitWith(form, async (address) => {
    await auth.requestReset(address);
    onMailed(address.email);
  });

  return (
    <FormBody
      footer={<SubmitButton control={control} label={t('signIn.reset.send')} onPress={submit} />}
    >
      <FormIntro title={t('signIn.reset.title')} lead={t('signIn.reset.lead')} />
      <EmailField
        control={control}
        name="email"
        label={t('signIn.email')}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </FormBody>
  );
}

function NewPasswordStep({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const form = useCheckedForm(routes.confirmReset.body, { email, code: '', password: '' });
  const { control } = form;
  const submit = submitWith(form, async (proof) => beginSession(await auth.confirmReset(proof)));

  return (
    <FormBody
      footer={<SubmitButton control={control} label={t('signIn.reset.submit')} onPress={submit} />}
    >
      <FormIntro
        title={t('signIn.reset.sentTitle')}
        lead={t('signIn.reset.sentLead', { email, minutes: MAILED_CODE.minutes })}
      />
      <CodeField control={control} name="code" />
      <PasswordField
        control={control}
        name="password"
        label={t('signIn.newPassword')}
        hint={t('signIn.passwordHint', PASSWORD_LENGTH)}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ResendCode send={() => auth.requestReset({ email })} />
    </FormBody>
  );
}
