import {
  DEALS,
  LISTING_CATEGORIES,
  LISTING_CONDITIONS,
  LISTING_TITLE_LIMIT,
  RENT_PERIODS,
  SELLER_KINDS,
} from '@tarima/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/text-field';
import { TownField } from '@/components/form/town-picker';
import { usePostForm } from '@/hooks/use-post-form';
import { ChoiceField } from './choice-field';
import { PriceField } from './price-field';

export function ListingFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = usePostForm();
  const deal = useWatch({ control, name: 'listing.deal' });
  return (
    <>
      <TextField
        control={control}
        name="listing.title"
        label={t('composer.listing.title')}
        placeholder={t('composer.listing.titleExample')}
        limit={LISTING_TITLE_LIMIT.max}
      />
      <ChoiceField
        name="listing.deal"
        label={t('composer.listing.deal')}
        values={DEALS}
        getLabel={(value) => t(`trade.deal.${value}`)}
      />
      <PriceField
        name="listing.price"
        currencyName="listing.currency"
        label={t('composer.listing.price')}
      />
      {deal === 'rent' && (
        <ChoiceField
          name="listing.rent_period"
          label={t('composer.listing.rentPeriod')}
          values={RENT_PERIODS}
          getLabel={(value) => t(`composer.listing.periods.${value}`)}
        />
      )}
      <ChoiceField
        name="listing.category"
        label={t('composer.listing.category')}
        values={LISTING_CATEGORIES}
        getLabel={(value) => t(`trade.category.${value}`)}
      />
      <ChoiceField
        name="listing.condition"
        label={t('composer.listing.condition')}
        values={LISTING_CONDITIONS}
        getLabel={(value) => t(`trade.condition.${value}`)}
      />
      <ChoiceField
        name="listing.seller_kind"
        label={t('composer.listing.sellerKind')}
        values={SELLER_KINDS}
        getLabel={(value) => t(`trade.seller.${value}`)}
      />
      <TownField
        control={control}
        name="listing.city"
        idName="listing.town_id"
        label={t('trade.city')}
      />
    </>
  );
}
