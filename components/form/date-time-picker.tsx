import type { ReactNode } from 'react';
import type { ControlProps } from './bind';
import { DateTimeBox } from './date-time-box';
import type { DateTimeOptions } from './date-time-props';
import { Field } from './field';

/** A day ("2027-04-03") or a time of day ("21:00"), from the system's own picker. */
export function DateTimePicker({
  label,
  hint,
  error,
  ref,
  ...box
}: ControlProps<string> & DateTimeOptions): ReactNode {
  return (
    <Field label={label} hint={hint} error={error} ref={ref}>
      <DateTimeBox label={label} invalid={Boolean(error)} {...box} />
    </Field>
  );
}
