import { textLength } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { InputBox, type InputBoxProps } from '@/components/ui';
import { Field } from './field';

/** Ties a control to one value of a form. */
export interface Bound<Values extends FieldValues, Clean> {
  control: Control<Values, unknown, Clean>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export interface TextFieldProps<Values extends FieldValues, Clean>
  extends Bound<Values, Clean>, InputBoxProps {
  /** Shows a counter. Typing past it is allowed, so that pasted text is never cut. */
  limit?: number;
}

export function TextField<Values extends FieldValues, Clean>({
  control,
  name,
  label,
  hint,
  limit,
  ...input
}: TextFieldProps<Values, Clean>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const text: string = field.value ?? '';
  const counter = limit === undefined ? undefined : { used: textLength(text), limit };
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} counter={counter}>
      <InputBox
        ref={field.ref}
        aria-label={label}
        value={text}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        invalid={fieldState.invalid}
        style={input.multiline && styles.paragraph}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  paragraph: { minHeight: 124, maxHeight: 260, lineHeight: 22 },
});
