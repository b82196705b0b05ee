import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '@/hooks/use-overlay';
import type { ControlProps } from './bind';
import { Field } from './field';
import { PickerBox } from './picker-box';
import type { Bound } from './text-field';
import { TownSheet, type CityChoice } from './town-sheet';

/** Shows a city's name, and opens the sheet that finds another. Cleared, it gives an empty name. */
export function TownPicker({
  value,
  onChange,
  ...field
}: ControlProps<string, CityChoice>): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  return (
    <Field {...field}>
      <PickerBox
        label={field.label}
        icon="location-city"
        text={value}
        placeholder={t('controls.chooseTown')}
        invalid={Boolean(field.error)}
        onPress={sheet.open}
        onClear={() => onChange({ city: '', town: null })}
      />
      <TownSheet overlay={sheet} title={field.label} onChoose={onChange} />
    </Field>
  );
}

interface TownFieldProps<Values extends FieldValues, Clean> extends Bound<Values, Clean> {
  /** Where the form keeps the town's id. `name` is where it keeps the city. */
  idName: FieldPath<Values>;
  onChoose?: (choice: CityChoice) => void;
}

export function TownField<Values extends FieldValues, Clean>({
  control,
  name,
  idName,
  onChoose,
  ...words
}: TownFieldProps<Values, Clean>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const townId = useController({ control, name: idName });

  function choose(choice: CityChoice): void {
    onChoose?.(choice);
    townId.field.onChange(choice.town?.id ?? null);
    onChange(choice.city);
  }

  const error = (fieldState.error ?? townId.fieldState.error)?.message;
  return <TownPicker ref={ref} value={value} onChange={choose} error={error} {...words} />;
}
