import { useMutation } from '@tanstack/react-query';
import { MAILED_CODE, routes } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField } from '@/components/form/code-field';
import { FormBody } from '@/components/form/form-body';
import { FormIntro } from '@/components/form/form-intro';
import { ResendCode } from '@/components/form/resend-code';
import { SubmitButton } from '@/components/form/submit-button';
import { Button } from '@/components/ui';
import { useMe } from '@/contexts/member';
import { useServices } from '@/contexts/services';
import { useSetCachedUser } from '@/hooks/account';
import { submitWith, useCheckedForm } from '@/hooks/use-checked-form';
import { goBack } from '@/services/navigation';
import { toast } from '@/store/toasts';

interface ConfirmEmailFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function ConfirmEmailForm({ email, onChangeEmail }: ConfirmEmailFormProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const isChange = useMe().user.pending_email !== null;
  const setCachedUser = useSetCachedUser();
  const cancel = useMutation({
    mutationFn: () => api.cancelEmailChange(),
    onSuccess: setCachedUser,
  });
  const form = useCheckedForm(routes.confirmEmail.body, { code: '' });
  const { control } = form;
  const submit = submitWith(form, async (body) => {
    setCachedUser(await api.confirmEmail({ body }));
    toast.success(t('account.email.confirmed'));
    goBack();
  });

  return (
    <FormBody
      footer={
        <SubmitButton control={control} label={t('account.email.confirm')} onPress={submit} />
      }
    >
      <FormIntro
        title={t('account.email.confirmTitle')}
        lead={t('account.email.confirmLead', { email, minutes: MAILED_CODE.minutes })}
      />
      <CodeField control={control} name="code" onSubmitEditing={submit} />
      <ResendCode send={() => api.resendEmailCode()} />
      {isChange ? (
        <Button
          look="text"
          label={t('account.email.keepPresent')}
          busy={cancel.isPending}
          onPress={cancel.mutate}
        />
      ) : (
        <Button look="text" label={t('account.email.useAnother')} onPress={onChangeEmail} />
      )}
    </FormBody>
  );
}
