import type { SearchResult } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { HAS_MAP } from '@/components/map';
import { CardsSkeleton, FAB_CLEARANCE, PagedList, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { itemsOf } from '@/utils/pages';
import { NEARBY_KM } from '@/utils/search';
import { FoundCard } from '../found-card';
import { ListHead } from './list-head';
import { NoResults } from './no-results';
import type { Findings } from './use-findings';
import { ViewSwitch } from './view-switch';

function isFar({ distance_km }: SearchResult): boolean {
  return distance_km !== null && distance_km > NEARBY_KM;
}

export function ResultList({ findings }: { findings: Findings }): ReactNode {
  const { t } = useTranslation();
  const { results, wish, count, remember } = findings;
  const firstFar = itemsOf(results.data).find(isFar);

  return (
    <View style={styles.fill}>
      <PagedList
        query={results}
        subject={JSON.stringify(wish)}
        header={<ListHead findings={findings} />}
        renderItem={(result) => (
          <>
            {result === firstFar && (
              <Text variant="label" tone="muted" role="heading" aria-level={2} style={styles.far}>
                {t('discover.further', { km: NEARBY_KM })}
              </Text>
            )}
            <FoundCard result={result} onOpen={remember} />
          </>
        )}
        skeleton={<CardsSkeleton />}
        empty={<NoResults findings={findings} />}
        clearance={FAB_CLEARANCE}
        onScrollBeginDrag={Keyboard.dismiss}
      />
      {HAS_MAP && count ? (
        <View style={styles.floating}>
          <ViewSwitch findings={findings} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  far: { paddingHorizontal: 20, paddingTop: space.md, paddingBottom: space.xs },
  floating: { position: 'absolute', bottom: space.md, alignSelf: 'center' },
});
