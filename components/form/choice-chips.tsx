import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import type { ControlProps } from './bind';
import { Field } from './field';

interface ChoiceChipsProps<Value> extends ControlProps<Value> {
  choices: readonly { value: Value; label: string; icon?: IconName }[];
  /** Otherwise a second tap takes the choice back. */
  required?: boolean;
}

/** One of a few. */
export function ChoiceChips<Value extends string>({
  choices,
  required = false,
  value: chosen,
  onChange,
  ...field
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <ChipGroup label={field.label}>
        {choices.map(({ value, ...words }) => (
          <Chip
            key={value}
            kind="radio"
            selected={value === chosen}
            onPress={() => onChange(value === chosen && !required ? null : value)}
            {...words}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
