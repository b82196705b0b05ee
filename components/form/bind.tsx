import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { faultsIn } from '@/utils/faults';
import type { FieldProps } from './field';

/** What every control takes. One that has been emptied gives null. */
export interface ControlProps<Value, Given = Value | null> extends FieldProps {
  value: Value | null | undefined;
  onChange: (value: Given) => void;
}

export interface Binding<Value> extends Pick<FieldProps, 'error' | 'ref'> {
  value: Value;
  onChange: (value: Value | null) => void;
}

interface BindProps<Values extends FieldValues, Clean, Name extends FieldPath<Values>> {
  control: Control<Values, unknown, Clean>;
  name: Name;
  children: (binding: Binding<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Ties a control to one value of a form: `{(field) => <Stepper {...field} label="Size" />}`. */
export function Bind<Values extends FieldValues, Clean, Name extends FieldPath<Values>>({
  control,
  name,
  children,
}: BindProps<Values, Clean, Name>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, ref } = field;
  const error = faultsIn(fieldState.error)[0]?.message;
  return children({ value, onChange, ref, error });
}
