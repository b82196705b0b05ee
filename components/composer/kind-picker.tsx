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
  TopBar,
  Touchable,
} from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { radius, space } from '@/constants/layout';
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
                <Touchable
                  key={kind}
                  aria-label={t(`posts.kinds.${kind}`)}
                  onPress={() => onChoose(kind)}
                >
                  <LinearGradient
                    colors={gradientOf(getGradientSeed(kind))}
                    start={[1, 0]}
                    end={[0, 1]}
                    style={styles.tile}
                  >
                    <Icon name={KIND_ICONS[kind]} size={32} tone="onArtwork" />
                    <Text variant="label" weight="semibold" tone="onArtwork" numberOfLines={1}>
                      {t(`posts.kinds.${kind}`)}
                    </Text>
                  </LinearGradient>
                </Touchable>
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
  tile: { aspectRatio: 1, justifyContent: 'space-between', padding: 12, borderRadius: radius.lg },
});
