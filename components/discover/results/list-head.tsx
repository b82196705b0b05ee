import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useFontScale } from '@/hooks/use-font-scale';
import { NearChip } from '../near-chip';
import { LocationBanner } from './location-banner';
import { NamedResults } from './named-results';
import { counted, type Findings } from './use-findings';

/** When the count would be narrower than this, the chip wraps under it. */
const MIN_COUNT_WIDTH = 120;

/** How the search was read, how many it found and in what order. */
export function ListHead({ findings }: { findings: Findings }): ReactNode {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const { firstPage, count, device, understood, change, remember } = findings;
  if (!firstPage) return null;

  const { order, city, corrected } = firstPage;
  // An empty search within a distance keeps the chip, because another town may have results.
  const hasSummary = count !== 0 || understood.radius_km !== undefined;
  return (
    <View style={styles.head}>
      {corrected !== null && (
        <View role="status" aria-live="polite" style={styles.correction}>
          <Icon name="spellcheck" size={18} tone="primary" />
          <Text variant="label" style={styles.words}>
            {t('discover.corrected', { text: corrected })}
          </Text>
        </View>
      )}
      <NamedResults page={firstPage} onOpen={remember} />
      {hasSummary && (
        <View style={styles.summary}>
          <View
            role="status"
            aria-live="polite"
            style={[styles.count, { flexBasis: MIN_COUNT_WIDTH * fontScale }]}
          >
            <Text weight="semibold">
              {count === undefined ? '…' : t('discover.results', counted(count))}
            </Text>
            <Text variant="caption" weight="regular" tone="muted">
              {t(`discover.order.${order}`, { city: city ?? '' })}
            </Text>
          </View>
          <View style={styles.near}>
            <NearChip near={understood.near} device={device} onChange={change} />
          </View>
        </View>
      )}
      {count !== 0 && order !== 'distance' && <LocationBanner device={device} />}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
  correction: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.xs },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flex: 1, paddingLeft: space.xs },
  count: { flexGrow: 1, flexShrink: 1, paddingLeft: space.xs },
  near: { maxWidth: '100%' },
});
