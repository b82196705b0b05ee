import type { PostKind } from '@tarima/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Grid,
  Icon,
  Row,
  Screen,
  ScreenScroll,
  Section,
  Text,
  Tile,
  TopBar,
} from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { space } from '@/constants/layout';
import { gradientOf } from '@/utils/colors';
import { getGradientSeed, KindArtwork } from './kind-artwork';

const SHARED_KINDS = ['photo', 'video', 'audio', 'text', 'link', 'playlist'] as const;
const ADVERTISED_KINDS = ['concert', 'marketplace', 'lesson', 'offer'] as const;

export function KindPicker({ onChoose }: { onChoose: (kind: PostKind) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar exit="close" />
      <ScreenScroll contentContainerStyle={styles.body}>
        <Text variant="headline" role="heading" style={styles.inset}>
          {t('composer.chooseKind')}
        </Text>
        <Section title={t('composer.groups.share')}>
          <View style={styles.inset}>
            <Grid narrowest={86}>
              {SHARED_KINDS.map((kind) => (
                <Tile
                  key={kind}
                  label={t(`posts.kinds.${kind}`)}
                  onPress={() => onChoose(kind)}
                  style={styles.tile}
                >
                  <LinearGradient
                    colors={gradientOf(getGradientSeed(kind))}
                    start={[0, 0]}
                    end={[1, 1]}
                    style={[StyleSheet.absoluteFill, styles.artwork]}
                  >
                    <Icon name={KIND_ICONS[kind]} size={32} tone="onArtwork" />
                  </LinearGradient>
                </Tile>
              ))}
            </Grid>
          </View>
        </Section>
        <Section title={t('composer.groups.advertise')}>
          {ADVERTISED_KINDS.map((kind) => (
            <Row
              key={kind}
              leading={<KindArtwork kind={kind} />}
              title={t(`posts.kinds.${kind}`)}
              detail={t(`composer.kindHints.${kind}`)}
              trailing={<Icon name="chevron-right" tone="muted" />}
              onPress={() => onChoose(kind)}
            />
          ))}
        </Section>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
  inset: { paddingHorizontal: space.md },
  tile: { aspectRatio: 1 },
  artwork: { padding: space.sm },
});
