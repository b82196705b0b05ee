import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './text-field';

/** For a code that came by mail. */
export function CodeField<Values extends FieldValues, Clean>(
  props: Omit<TextFieldProps<Values, Clean>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('signIn.code')}
      icon="pin"
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
