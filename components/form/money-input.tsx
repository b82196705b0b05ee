import { isAmount, parseTypedAmount, type Language } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, InputBox, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useFormats } from '@/hooks/use-formats';
import { useLanguage } from '@/hooks/use-language';
import { useOverlay } from '@/hooks/use-overlay';
import type { ControlProps } from './bind';
import { CurrencySheet } from './currency-sheet';
import { Field } from './field';

interface MoneyInputProps extends ControlProps<string> {
  currency: string;
  placeholder?: string;
  /** Lets the currency be changed too. */
  onCurrencyChange?: (currency: string) => void;
}

function read(typed: string): string | null {
  return parseTypedAmount(typed) ?? (typed.trim() || null);
}

function asTyped(value: string, language: Language): string {
  if (!isAmount(value)) return value;
  const minimumFractionDigits = Number.isInteger(Number(value)) ? 0 : 2;
  return Number(value).toLocaleString(language, { useGrouping: false, minimumFractionDigits });
}

/**
 * A price, with either decimal mark, that says how it was read. It gives the API's form ("1250.50")
 * or, where the text is no amount, that text, for the form's schema to refuse.
 */
export function MoneyInput({
  currency,
  onCurrencyChange,
  placeholder,
  value = null,
  onChange,
  hint,
  ...field
}: MoneyInputProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const language = useLanguage();
  const currencies = useOverlay();
  const [typed, setTyped] = useState('');
  const reading =
    value &&
    (isAmount(value)
      ? t('controls.readAs', { amount: formats.money(value, currency) })
      : t('problems.bad_amount'));

  return (
    <Field hint={reading || hint} {...field}>
      <InputBox
        aria-label={field.label}
        inputMode="decimal"
        placeholder={placeholder}
        value={read(typed) === value ? typed : asTyped(value ?? '', language)}
        onChangeText={(text) => {
          setTyped(text);
          onChange(read(text));
        }}
        invalid={Boolean(field.error)}
        trailing={
          onCurrencyChange ? (
            <Chip kind="menu" label={currency} onPress={currencies.open} />
          ) : (
            <Text variant="label" tone="muted" style={styles.currency}>
              {currency}
            </Text>
          )
        }
      />
      {onCurrencyChange && (
        <CurrencySheet overlay={currencies} chosen={currency} onChoose={onCurrencyChange} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  currency: { marginRight: space.md },
});
