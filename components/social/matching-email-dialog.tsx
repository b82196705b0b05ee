import { routes, type SocialOutcome } from '@tarima/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField } from '@/components/form/code-field';
import { FormFailure } from '@/components/form/form-failure';
import { PasswordField } from '@/components/form/password-field';
import { ResendCode } from '@/components/form/resend-code';
import { Button, Dialog, Notice } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { submitWith, useCheckedForm } from '@/hooks/use-checked-form';
import { failureText } from '@/services/failure-text';
import { beginSession } from '@/store/session';

interface MatchingEmailDialogProps {
  provider: string;
  match: Extract<SocialOutcome, { outcome: 'email_matches' }>;
  onClose: () => void;
}

/** Links `provider` to the account that has `match.email`, given its password or a mailed code. */
export function MatchingEmailDialog({
  provider,
  match,
  onClose,
}: MatchingEmailDialogProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const { ticket, email, has_password } = match;

  const form = useCheckedForm(routes.confirmLink.body, { ticket, password: '' });
  const { control, formState } = form;
  const submit = submitWith(form, async (body) => beginSession(await api.confirmLink({ body })));

  const sendCode = (): Promise<void> => api.requestLinkCode({ body: { ticket } });
  const codeRequest = useMutation({
    mutationFn: sendCode,
    onSuccess: () => form.reset({ ticket, code: '' }),
    meta: { quiet: true },
  });
  const initialStep = has_password ? 'byPassword' : 'needsCode';
  const step = codeRequest.isSuccess ? 'byCode' : initialStep;
  const requestCodeAction = { busy: codeRequest.isPending, onPress: codeRequest.mutate };

  return (
    <Dialog
      overlay={{ isOpen: true, close: onClose }}
      title={t('social.match.title')}
      message={t(`social.match.${step}`, { email, provider })}
      confirm={
        step === 'needsCode'
          ? { label: t('signIn.reset.send'), ...requestCodeAction }
          : { label: t('social.link'), busy: formState.isSubmitting, onPress: submit }
      }
    >
      {step === 'byPassword' && (
        <>
          <PasswordField
            control={control}
            name="password"
            label={t('signIn.password')}
            autoComplete="current-password"
            onSubmitEditing={submit}
          />
          <Button look="text" label={t('social.match.useCode')} {...requestCodeAction} />
        </>
      )}
      {step === 'byCode' && (
        <>
          <CodeField control={control} name="code" onSubmitEditing={submit} />
          <ResendCode send={sendCode} />
        </>
      )}
      {codeRequest.error && (
        <Notice look="danger" icon="error-outline" message={failureText(codeRequest.error)} />
      )}
      <FormFailure control={control} onRetry={submit} />
    </Dialog>
  );
}
