import { useState } from 'react';
import type { z } from 'zod';
import type { ControlProps } from '@/components/form/bind';

type InputProps = Pick<ControlProps<string>, 'value' | 'onChange'>;

/** Text that `schema` rejects stays in the input, and reaches the filter as null. */
export function useFilterInput(schema: z.ZodType, { value, onChange }: InputProps): InputProps {
  const [invalidText, setInvalidText] = useState<string | null>(null);
  return {
    value: value ?? invalidText,
    onChange(text) {
      const isValid = schema.safeParse(text).success;
      setInvalidText(isValid ? null : text);
      onChange(isValid ? text : null);
    },
  };
}
