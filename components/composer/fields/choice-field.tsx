import type { ReactNode } from 'react';
import type { FieldPathByValue } from 'react-hook-form';
import { Bind } from '@/components/form/bind';
import { ChoiceChips } from '@/components/form/choice-chips';
import { usePostForm } from '@/hooks/use-post-form';
import type { PostFormValues } from '@/utils/post-form';

interface ChoiceFieldProps<Value> {
  name: FieldPathByValue<PostFormValues, string | null>;
  label: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
}

/** One of the contract's `values`, as chips. */
export function ChoiceField<Value extends string>({
  name,
  label,
  values,
  getLabel,
}: ChoiceFieldProps<Value>): ReactNode {
  const choices = values.map((value) => ({ value, label: getLabel(value) }));
  return (
    <Bind control={usePostForm().control} name={name}>
      {(field) => <ChoiceChips<string> required label={label} choices={choices} {...field} />}
    </Bind>
  );
}
