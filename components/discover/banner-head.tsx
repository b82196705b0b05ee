import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HAS_MAP } from '@/components/map';
import { IconButton, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import type { Searching } from '@/hooks/use-search';
import { NearChip } from './near-chip';

export function BannerHead({ searching }: { searching: Searching }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.head}>
      <View style={styles.line}>
        <View style={styles.near}>
          <NearChip
            near={searching.wish.near}
            device={searching.device}
            onChange={searching.change}
            selected
          />
        </View>
        {HAS_MAP && (
          <IconButton
            icon="map-outline"
            tone="onPrimary"
            label={t('discover.browseMap')}
            onPress={() => searching.change({ view: 'map', places_only: true })}
          />
        )}
        <IconButton
          icon="bookmark-border"
          tone="onPrimary"
          label={t('saved.title')}
          onPress={() => router.push('/saved')}
        />
      </View>
      <Text
        variant="headline"
        weight="bold"
        tone="onPrimary"
        role="heading"
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {t('discover.title')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: 12, paddingTop: 12, paddingBottom: space.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  near: { flex: 1, alignItems: 'flex-start' },
  title: { paddingHorizontal: 20 },
});
