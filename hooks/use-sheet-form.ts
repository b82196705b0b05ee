import { useEffect } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useCheckedForm, type CheckedForm } from './use-checked-form';
import { useLatest } from './use-latest';

/** The form of a `FormSheet`. It is reset to `defaultValues` each time `isOpen` becomes true. */
export function useSheetForm<Values extends FieldValues, Clean>(
  schema: z.ZodType<Clean, Values>,
  defaultValues: DefaultValues<Values>,
  isOpen: boolean,
): CheckedForm<Values, Clean> {
  const form = useCheckedForm(schema, defaultValues);
  const latestDefaultValues = useLatest(defaultValues);
  const { reset } = form;
  useEffect(() => {
    if (isOpen) reset(latestDefaultValues.current);
  }, [isOpen, latestDefaultValues, reset]);
  return form;
}
