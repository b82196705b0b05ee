import { amountSchema, formatMoney, termName, type Term, type Unit } from '@tarima/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ControlProps } from '@/components/form/bind';
import { MoneyInput } from '@/components/form/money-input';
import { Stepper } from '@/components/form/stepper';
import type { Params } from '@/utils/params';
import { textIn, type Filter, type Filtering, type FilterName } from './filter';
import { useFilterInput } from './use-filter-input';

/** The parameters of a lower bound, an upper bound or both. */
interface Range extends FilterName {
  least?: string;
  most?: string;
}

function boundsIn(values: Params, { least, most }: Range): (string | null)[] {
  return [least, most].map((param) => (param ? textIn(values, param) : null));
}

function inWords([from, to]: (string | null)[], t: TFunction): string {
  if (from && to) return `${from}–${to}`;
  return from ? `${from}+` : t('filters.upTo', { to: to ?? '' });
}

interface BoundProps extends ControlProps<string> {
  placeholder: string;
}

interface RangeInputsProps extends Filtering {
  range: Range;
  children: (bound: BoundProps) => ReactNode;
}

function RangeInputs({ range, values, onChange, children }: RangeInputsProps): ReactNode {
  const { t } = useTranslation();
  const [from, to] = boundsIn(values, range);
  const isBackwards = Boolean(from && to) && Number(from) > Number(to);
  return (
    <View style={styles.bounds}>
      {(['least', 'most'] as const).map((end) => {
        const param = range[end];
        if (!param) return null;
        return (
          <View key={end} style={styles.bound}>
            {children({
              label: t(`filters.${end}`, { label: range.label }),
              placeholder: t('filters.any'),
              error: isBackwards && end === 'most' ? t('filters.backwards') : undefined,
              value: textIn(values, param),
              onChange: (value) => onChange({ [param]: value ?? undefined }),
            })}
          </View>
        );
      })}
    </View>
  );
}

function rangeFilter(
  range: Range,
  describe: Filter['describe'],
  input: RangeInputsProps['children'],
): Filter {
  return {
    label: range.label,
    icon: range.icon,
    params: [range.least, range.most].filter((param) => param !== undefined),
    describe,
    control: (filtering) => (
      <RangeInputs range={range} {...filtering}>
        {input}
      </RangeInputs>
    ),
  };
}

interface NumberRange extends Range {
  min: number;
  max: number;
  step: number;
  unit: Unit;
}

export function numberFilter({ min, max, step, unit, ...range }: NumberRange): Filter {
  return rangeFilter(
    range,
    (values, { t, language }) => {
      const bounds = boundsIn(values, range);
      const figures = bounds.map((bound) => bound && Number(bound).toLocaleString(language));
      return `${inWords(figures, t)} ${termName(unit.many, language)}`;
    },
    ({ value, onChange, ...field }) => (
      <Stepper
        {...field}
        min={min}
        max={max}
        step={step}
        // Side by side, two boxes have no room for it.
        unit={range.least && range.most ? undefined : unit}
        value={value ? Number(value) : null}
        onChange={(count) => onChange(count === null ? null : String(count))}
      />
    ),
  );
}

interface PriceRange extends Range {
  currency: string;
  per?: Term;
}

function PriceBound(field: BoundProps & { currency: string }): ReactNode {
  const input = useFilterInput(amountSchema, field);
  return <MoneyInput {...field} {...input} />;
}

export function priceFilter({ currency, per, ...range }: PriceRange): Filter {
  return rangeFilter(
    range,
    (values, { t, language }) => {
      const bounds = boundsIn(values, range);
      const prices = bounds.map((bound) => bound && formatMoney(bound, currency, language));
      return inWords(prices, t) + (per ? `/${termName(per, language)}` : '');
    },
    (bound) => <PriceBound {...bound} currency={currency} />,
  );
}

const styles = StyleSheet.create({
  bounds: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  bound: { flexGrow: 1, flexBasis: 160 },
});
