import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { ControlProps } from '@/components/form/bind';
import { MoneyInput } from '@/components/form/money-input';
import { fillIn, useEnclosingForm } from '@/hooks/use-profile-form';
import { currencyOf } from '@/utils/profile-values';

/** All of a profile's prices share one currency: that of its country, until another is chosen. */
export function PriceInput(props: ControlProps<string>): ReactNode {
  const form = useEnclosingForm();
  const [currency, town, country] = useWatch({
    control: form.control,
    name: ['currency', 'town', 'country'],
  });
  return (
    <MoneyInput
      currency={currencyOf({ currency, town, country })}
      onCurrencyChange={(chosen) => fillIn(form, { currency: chosen })}
      {...props}
    />
  );
}
