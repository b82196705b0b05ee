import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import { useSignUpWithoutEmail } from '@/hooks/sign-in';

interface NoEmailDialogProps {
  provider: string;
  ticket: string;
  onClose: () => void;
}

/** Without an e-mail the server cannot match an existing account, so sign-up needs confirmation. */
export function NoEmailDialog({ provider, ticket, onClose }: NoEmailDialogProps): ReactNode {
  const { t } = useTranslation();
  const signUp = useSignUpWithoutEmail(ticket);
  return (
    <Dialog
      overlay={{ isOpen: true, close: onClose }}
      title={t('social.noEmail.title')}
      message={t('social.noEmail.message', { provider })}
      confirm={{
        label: t('signIn.signUp.submit'),
        busy: signUp.isPending,
        onPress: () => signUp.mutate(undefined, { onError: onClose }),
      }}
    />
  );
}
