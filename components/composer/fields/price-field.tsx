import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Bind } from '@/components/form/bind';
import { MoneyInput } from '@/components/form/money-input';
import { usePostForm } from '@/hooks/use-post-form';

interface PriceFieldProps {
  name: 'listing.price' | 'lesson.price_per_hour';
  currencyName: 'listing.currency' | 'lesson.currency';
  label: string;
}

export function PriceField({ name, currencyName, label }: PriceFieldProps): ReactNode {
  const { control } = usePostForm();
  const { value, onChange } = useController({ control, name: currencyName }).field;
  return (
    <Bind control={control} name={name}>
      {(field) => (
        <MoneyInput label={label} currency={value} onCurrencyChange={onChange} {...field} />
      )}
    </Bind>
  );
}
