import { LISTING_SEARCH_LIMIT } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ComposeButton } from '@/components/composer/compose-button';
import { CatalogEmpty } from '@/components/trade/catalog-empty';
import { CollapsibleHead, useHeadCollapse } from '@/components/trade/collapsible-head';
import { FAB_CLEARANCE, IconButton, Screen, SearchField, Text } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { space } from '@/constants/layout';
import { useActingProfile } from '@/contexts/member';
import { useMarketplace } from '@/hooks/marketplace';
import { useRouteParams } from '@/hooks/use-route-params';
import { useTyping } from '@/hooks/use-typing';
import { comparesPrices, LISTING_RULES } from '@/utils/trade-filters';
import { CurrencyNotice } from './currency-notice';
import { ListingFilterBar } from './listing-filter-bar';
import { ListingGrid } from './listing-grid';
import { useSellAction } from './use-sell-action';

export function MarketplaceScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useActingProfile();
  const sellAction = useSellAction();
  const { isCollapsed, onScroll } = useHeadCollapse();
  const [filters, setFilters] = useRouteParams(LISTING_RULES);
  const [searchText, setSearchText] = useTyping(filters.q ?? '', (q) => setFilters({ q }));

  const currency = filters.currency ?? profile.currency;
  const isSingleCurrency = comparesPrices(filters);
  const listings = useMarketplace({
    ...filters,
    currency: isSingleCurrency ? currency : undefined,
  });
  const correctedText = listings.data?.pages[0]?.corrected;

  const notes = (
    <>
      {correctedText ? (
        <Text variant="detail" tone="muted" style={styles.note}>
          {t('marketplace.corrected', { text: correctedText })}
        </Text>
      ) : null}
      {isSingleCurrency && (
        <CurrencyNotice currency={currency} onChange={setFilters} style={styles.note} />
      )}
    </>
  );
  return (
    <Screen>
      <CollapsibleHead
        lead={t('marketplace.lead')}
        title={t('tabs.marketplace')}
        isCollapsed={isCollapsed}
      >
        <IconButton
          look="neutral"
          icon="inventory-2"
          label={t('marketplace.mine.title')}
          onPress={() => router.push('/my-listings')}
        />
      </CollapsibleHead>
      <SearchField
        label={t('marketplace.search')}
        maxLength={LISTING_SEARCH_LIMIT.max}
        value={searchText}
        onChangeText={setSearchText}
        boxStyle={styles.search}
      />
      <ListingFilterBar values={filters} onChange={setFilters} currency={currency} />
      <ListingGrid
        query={listings}
        subject={JSON.stringify(filters)}
        header={notes}
        empty={
          <CatalogEmpty
            catalog="marketplace"
            icon={KIND_ICONS.marketplace}
            publishAction={sellAction}
            values={filters}
            onChange={setFilters}
          />
        }
        clearance={FAB_CLEARANCE}
        onScroll={onScroll}
      />
      <ComposeButton kind="marketplace" label={sellAction.label} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.md, marginVertical: space.sm },
  note: { margin: 6 },
});
