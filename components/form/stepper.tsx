import { parseTypedAmount, termName, unitName, type Unit } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, InputBox, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useLanguage } from '@/hooks/use-language';
import type { ControlProps } from './bind';
import { Field } from './field';

interface StepperProps extends ControlProps<number> {
  min: number;
  max: number;
  step?: number;
  unit?: Unit;
  placeholder?: string;
}

/** A whole number, to type or to step to. Only the buttons keep it in range. */
export function Stepper({
  min,
  max,
  step = 1,
  unit,
  placeholder,
  value = null,
  onChange,
  ...field
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [typing, setTyping] = useState<string | null>(null);
  const isLargeText = useIsLargeText();
  const count = value ?? 0;
  // Large text leaves no room for the unit beside the number.
  const label =
    unit && isLargeText ? `${field.label} (${termName(unit.many, language)})` : field.label;

  function type(text: string): void {
    const figure = text.replace(/[^\d.,]/g, '');
    const amount = parseTypedAmount(figure);
    if (figure !== '' && amount === null) return;
    setTyping(figure);
    onChange(amount === null ? null : Math.round(Number(amount)));
  }

  function stepTo(steps: number): void {
    setTyping(null);
    const isEmptied = steps * step < count && count <= min;
    onChange(isEmptied ? null : Math.min(max, Math.max(min, steps * step)));
  }

  const buttons = (
    <View style={styles.buttons}>
      {unit && !isLargeText && (
        <Text tone="muted" style={styles.unit}>
          {unitName(unit, count, language)}
        </Text>
      )}
      <IconButton
        icon="remove"
        label={t('controls.less', { label: field.label })}
        disabled={value === null}
        onPress={() => stepTo(Math.ceil(count / step) - 1)}
      />
      <IconButton
        icon="add"
        label={t('controls.greater', { label: field.label })}
        disabled={count >= max}
        onPress={() => stepTo(Math.floor(count / step) + 1)}
      />
    </View>
  );
  return (
    <Field {...field} label={label}>
      <InputBox
        aria-label={field.label}
        inputMode="numeric"
        placeholder={placeholder}
        value={typing ?? String(value ?? '')}
        onChangeText={type}
        onBlur={() => setTyping(null)}
        invalid={Boolean(field.error)}
        trailing={buttons}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center' },
  unit: { marginRight: space.sm },
});
