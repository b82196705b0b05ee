import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isActive } from '@/components/filters';
import { Chip, ChipRow } from '@/components/ui';
import { useMe } from '@/contexts/member';
import { useLanguage } from '@/hooks/use-language';
import { forgetSearches, useRecentSearches } from '@/store/recent-searches';
import { dotted } from '@/utils/formats';
import type { Wish } from '@/utils/search';
import { useSearchFilters } from '../search-filters/use-search-filters';

interface RecentSearchesProps {
  onChoose: (wish: Wish) => void;
}

export function RecentSearches({ onChoose }: RecentSearchesProps): ReactNode {
  const { t } = useTranslation();
  const wishes = useRecentSearches(useMe().user.id);
  if (wishes.length === 0) return null;
  return (
    <View role="group" aria-label={t('discover.recent')}>
      <ChipRow wrapsWhenWide>
        {wishes.map((wish) => (
          <RecentSearch key={JSON.stringify(wish)} wish={wish} onChoose={onChoose} />
        ))}
        <Chip icon="delete-outline" label={t('discover.forgetRecent')} onPress={forgetSearches} />
      </ChipRow>
    </View>
  );
}

function RecentSearch({ wish, onChoose }: RecentSearchesProps & { wish: Wish }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const filters = useSearchFilters(wish).filter((filter) => isActive(filter, wish));
  return (
    <View style={styles.short}>
      <Chip
        icon="history"
        label={dotted(wish.q, ...filters.map((filter) => filter.describe(wish, { t, language })))}
        onPress={() => onChoose({ near: undefined, ...wish })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  short: { maxWidth: 280 },
});
