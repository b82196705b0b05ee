import {
  DEALS,
  LISTING_CATEGORIES,
  LISTING_CONDITIONS,
  LISTING_SORTS,
  RENT_PERIODS,
} from '@tarima/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { choiceFilter, priceFilter, type Filter, type Filtering } from '@/components/filters';
import { CatalogFilters } from '@/components/trade/catalog-filters';
import { Chip, ChoiceSheet } from '@/components/ui';
import { useOverlay } from '@/hooks/use-overlay';
import type { Params } from '@/utils/params';
import type { ListingFilters } from '@/utils/trade-filters';
import { CurrencyNotice } from './currency-notice';

function createPriceFilter(t: TFunction, currency: string): Filter {
  const range = priceFilter({
    label: t('marketplace.filters.price'),
    icon: 'payments',
    least: 'price_min',
    most: 'price_max',
    currency,
  });
  return {
    ...range,
    control: (filtering) => (
      <>
        {range.control?.(filtering)}
        <CurrencyNotice currency={currency} onChange={filtering.onChange} />
      </>
    ),
  };
}

/** A price by the day and one by the month do not compare, so rentals can be narrowed to one. */
function createRentPeriodFilter(t: TFunction): Filter {
  return choiceFilter({
    param: 'rent_period',
    label: t('composer.listing.rentPeriod'),
    icon: 'schedule',
    choices: RENT_PERIODS.map((value) => ({
      value,
      label: t(`composer.listing.periods.${value}`),
    })),
  });
}

function createFilters(t: TFunction, values: ListingFilters, currency: string): Filter[] {
  const isRenting = values.deal === 'rent' || values.rent_period !== undefined;
  return [
    choiceFilter({
      param: 'deal',
      label: t('marketplace.filters.deal'),
      icon: 'sell',
      choices: DEALS.map((value) => ({ value, label: t(`trade.deal.${value}`) })),
    }),
    ...(isRenting ? [createRentPeriodFilter(t)] : []),
    choiceFilter({
      param: 'condition',
      label: t('marketplace.filters.condition'),
      icon: 'auto-awesome',
      choices: LISTING_CONDITIONS.map((value) => ({ value, label: t(`trade.condition.${value}`) })),
    }),
    choiceFilter({
      param: 'category',
      label: t('marketplace.filters.category'),
      icon: 'category',
      choices: LISTING_CATEGORIES.map((value) => ({ value, label: t(`trade.category.${value}`) })),
    }),
    createPriceFilter(t, currency),
  ];
}

interface ListingFilterBarProps extends Filtering {
  values: ListingFilters;
  currency: string;
}

export function ListingFilterBar({ values, onChange, currency }: ListingFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const sortSheet = useOverlay();
  const { sort = 'newest' } = values;

  function changeFilters(changes: Params): void {
    onChange(changes.deal === 'sale' ? { ...changes, rent_period: undefined } : changes);
  }

  return (
    <>
      <CatalogFilters
        filters={createFilters(t, values, currency)}
        values={values}
        onChange={changeFilters}
      >
        <Chip
          kind="menu"
          icon="sort"
          label={t(`marketplace.sort.${sort}`)}
          selected={sort !== 'newest'}
          onPress={sortSheet.open}
        />
      </CatalogFilters>
      <ChoiceSheet
        overlay={sortSheet}
        title={t('marketplace.sort.title')}
        choices={LISTING_SORTS.map((value) => ({ value, label: t(`marketplace.sort.${value}`) }))}
        chosen={sort}
        onChoose={(value) => onChange({ sort: value === 'newest' ? undefined : value })}
      />
    </>
  );
}
