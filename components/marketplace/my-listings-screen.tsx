import { LISTING_STATES, listingSchema } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BlankSlate,
  CardsSkeleton,
  Chip,
  ChipRow,
  IconButton,
  PagedList,
  Screen,
  TopBar,
} from '@/components/ui';
import { space } from '@/constants/layout';
import { useMyListings } from '@/hooks/marketplace';
import { useRouteParams } from '@/hooks/use-route-params';
import { MyListingCard } from './my-listing-card';
import { useSellAction } from './use-sell-action';

const PARAM_RULES = { state: listingSchema.shape.state };

export function MyListingsScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ state }, setParams] = useRouteParams(PARAM_RULES);
  const listings = useMyListings(state);
  const sellAction = useSellAction();

  const empty = state ? (
    <BlankSlate
      icon="inventory-2"
      title={t(`marketplace.mine.none.${state}`)}
      action={{
        label: t('marketplace.mine.showAll'),
        onPress: () => setParams({ state: undefined }),
      }}
    />
  ) : (
    <BlankSlate
      icon="inventory-2"
      title={t('marketplace.mine.empty')}
      hint={t('marketplace.emptyHint')}
      action={sellAction}
    />
  );
  return (
    <Screen>
      <TopBar title={t('marketplace.mine.title')}>
        <IconButton {...sellAction} />
      </TopBar>
      <View role="group" aria-label={t('filters.title')} style={styles.filters}>
        <ChipRow>
          {[undefined, ...LISTING_STATES].map((value) => (
            <Chip
              key={value ?? 'all'}
              kind="radio"
              label={t(value ? `trade.state.${value}` : 'marketplace.mine.all')}
              selected={value === state}
              onPress={() => setParams({ state: value })}
            />
          ))}
        </ChipRow>
      </View>
      <PagedList
        query={listings}
        subject={state ?? 'all'}
        renderItem={(post) => <MyListingCard post={post} />}
        skeleton={<CardsSkeleton />}
        empty={empty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: space.xs },
});
