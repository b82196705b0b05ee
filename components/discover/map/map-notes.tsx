import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui';
import { space } from '@/constants/layout';
import { useResultCount } from '@/hooks/discover';
import { NamedResults } from '../results/named-results';
import { counted, type Findings } from '../results/use-findings';
import { WaysOut } from '../results/ways-out';

interface MapNotesProps {
  findings: Findings;
  /** Whether every point that the search finds has its marker. */
  isComplete: boolean;
  onShowUnmapped: () => void;
}

/** Whatever the markers leave out. */
export function MapNotes({ findings, isComplete, onShowUnmapped }: MapNotesProps): ReactNode {
  const { t } = useTranslation();
  const { search, firstPage, count, waysOut, remember } = findings;
  const unmapped = useResultCount({ ...search, unmapped: true }) ?? 0;
  return (
    <View style={styles.notes}>
      {count === 0 && (
        <>
          {firstPage && <NamedResults page={firstPage} onOpen={remember} />}
          <Notice icon="search-off" message={t('discover.empty.title')} />
          <WaysOut ways={waysOut.slice(0, 1)} />
        </>
      )}
      {!isComplete && <Notice icon="zoom-out-map" message={t('discover.map.partial')} />}
      {unmapped > 0 && (
        <Notice
          icon="wrong-location"
          message={t('discover.map.unmapped', counted(unmapped))}
          action={{ label: t('common.show'), onPress: onShowUnmapped }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.xs, paddingHorizontal: space.md },
});
