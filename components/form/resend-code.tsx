import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { toast } from '@/store/toasts';

export function ResendCode({ send }: { send: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const resend = useMutation({
    mutationFn: send,
    onSuccess: () => toast.success(t('signIn.codeResent')),
  });
  return (
    <Button
      look="text"
      label={t('signIn.resendCode')}
      busy={resend.isPending}
      onPress={resend.mutate}
    />
  );
}
