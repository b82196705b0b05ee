import type { ControlProps } from './bind';

export interface DateTimeOptions {
  mode: 'date' | 'time';
  /** The earliest day that the calendar offers. */
  min?: string;
  clearable?: boolean;
}

export interface DateTimeBoxProps
  extends DateTimeOptions, Pick<ControlProps<string>, 'label' | 'value' | 'onChange'> {
  invalid?: boolean;
}
