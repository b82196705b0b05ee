import type { ComponentProps, ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui';
import { FormFailure } from './form-failure';

/** A form's main button: busy while it saves, with the reason above it if that failed. */
export function SubmitButton<Values extends FieldValues, Clean>({
  control,
  ...button
}: ComponentProps<typeof Button> & { control: Control<Values, unknown, Clean> }): ReactNode {
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      <FormFailure control={control} onRetry={button.onPress} />
      <Button busy={isSubmitting} {...button} />
    </>
  );
}
