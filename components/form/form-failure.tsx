import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';

interface FormFailureProps<Values extends FieldValues, Clean> {
  control: Control<Values, unknown, Clean>;
  onRetry: () => void;
}

/** Why the last save failed, where no single field is at fault. */
export function FormFailure<Values extends FieldValues, Clean>({
  control,
  onRetry,
}: FormFailureProps<Values, Clean>): ReactNode {
  const { t } = useTranslation();
  const failure = useFormState({ control }).errors.root;
  if (!failure?.message) return null;

  const retry = { label: t('common.retry'), onPress: onRetry };
  return (
    <Notice
      look="danger"
      icon="error-outline"
      message={failure.message}
      action={failure.type === 'passing' ? retry : undefined}
    />
  );
}
