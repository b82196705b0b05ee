import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

export function EmailField<Values extends FieldValues, Clean>(
  props: TextFieldProps<Values, Clean>,
): ReactNode {
  return (
    <TextField
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
