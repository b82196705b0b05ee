import { useEffect, useState } from 'react';
import { useFormState, type FieldPath, type FieldValues } from 'react-hook-form';
import { faultsIn, isWithin } from '@/utils/faults';
import type { CheckedForm } from './use-checked-form';
import { useLatest } from './use-latest';

/**
 * The paths that a form with folded parts must bring into view: the one it opens at, and after each
 * refused save those at fault. Once they are unfolded, it goes to the first of them in `order`.
 */
export function useSoughtFields<Values extends FieldValues, Clean>(
  form: CheckedForm<Values, Clean>,
  order: readonly string[],
  opensAt?: string,
): readonly string[] {
  const { errors, submitCount } = useFormState({ control: form.control });
  const [sought, setSought] = useState({ submitCount, paths: opensAt ? [opensAt] : [] });
  if (sought.submitCount !== submitCount) {
    setSought({ submitCount, paths: faultsIn(errors).map(({ path }) => path) });
  }

  const focusFirstField = useLatest((paths: string[]) => {
    const [first] = order.flatMap((field) => paths.filter((path) => isWithin(path, field)));
    const keys = first?.split('.') ?? [];
    // A list may be one control, or have one for each item: the innermost that exists has the last word.
    keys.forEach((_key, depth) =>
      form.setFocus(keys.slice(0, depth + 1).join('.') as FieldPath<Values>),
    );
  });
  useEffect(() => {
    const frame = requestAnimationFrame(() => focusFirstField.current(sought.paths));
    return () => cancelAnimationFrame(frame);
  }, [sought, focusFirstField]);

  return sought.paths;
}
