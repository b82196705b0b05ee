import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterBar } from '@/components/filters';
import { HAS_MAP } from '@/components/map';
import { space } from '@/constants/layout';
import type { Searching } from '@/hooks/use-search';
import { failedWith } from '@/services/api-error';
import { ResultMap } from '../map/result-map';
import { TonightChip } from '../search-filters/open-filter';
import { NearWhere } from './near-where';
import { ResultList } from './result-list';
import { counted, useFindings } from './use-findings';
import { WaysOut } from './ways-out';

/** What Discover shows during a search: its filters, over a list or a map. */
export function Results({ searching }: { searching: Searching }): ReactNode {
  const { t } = useTranslation();
  const findings = useFindings(searching);
  const { count, device, view } = findings;

  function showLabel(): string | undefined {
    if (count === undefined) return undefined;
    return count === 0 ? t('discover.empty.title') : t('discover.show', counted(count));
  }

  function body(): ReactNode {
    if (failedWith(findings.results.error, 'invalid')) return <NearWhere findings={findings} />;
    if (view === 'map' && HAS_MAP) return device.isSettled && <ResultMap findings={findings} />;
    return <ResultList findings={findings} />;
  }

  return (
    <>
      <View style={styles.filters}>
        <FilterBar
          filters={findings.filters}
          values={findings.understood}
          onChange={findings.change}
          showLabel={showLabel()}
          advice={<WaysOut ways={findings.waysOut.slice(0, 1)} />}
        >
          <TonightChip values={findings.understood} onChange={findings.change} />
        </FilterBar>
      </View>
      {body()}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: space.sm, paddingBottom: space.xs },
});
