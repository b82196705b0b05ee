import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cityFilter, FilterBar, isActive, type Filter, type Filtering } from '@/components/filters';
import { Chip } from '@/components/ui';
import { space } from '@/constants/layout';
import { useActingProfile } from '@/contexts/member';

interface CatalogFiltersProps extends Filtering {
  filters: readonly Filter[];
  /** Further one-tap chips. Unlike `children`, they follow the city. */
  shortcuts?: ReactNode;
}

/** A filter bar that adds the city filter, with a one-tap chip for the acting profile's city. */
export function CatalogFilters({
  filters,
  shortcuts,
  children,
  ...filtering
}: PropsWithChildren<CatalogFiltersProps>): ReactNode {
  const { t } = useTranslation();
  const { city, town_id } = useActingProfile();
  const byCity = cityFilter(t('trade.city'));
  const homeCityChip = city !== '' && !isActive(byCity, filtering.values) && (
    <Chip
      icon="place"
      label={t('trade.inCity', { city })}
      onPress={() => filtering.onChange({ city, town_id })}
    />
  );
  const suggestion = (
    <>
      {homeCityChip}
      {shortcuts}
    </>
  );
  return (
    <View style={styles.bar}>
      <FilterBar filters={[...filters, byCity]} suggestion={suggestion} {...filtering}>
        {children}
      </FilterBar>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: space.xs },
});
