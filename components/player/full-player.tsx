import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton, Modal, Text } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { THEMES } from '@/constants/themes';
import { usePlayback } from '@/store/playback';
import { deepened, gradientOf } from '@/utils/colors';
import { DRAFT_POST_ID } from '@/utils/posts';
import type { Track } from '@/utils/tracks';
import { SeekBar } from './seek-bar';
import { TrackCover } from './track-cover';
import { TransportControls } from './transport-controls';

const MAX_WIDTH = 480;

export function FullPlayer({ track, onClose }: { track: Track; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const hasFailed = usePlayback(({ status }) => status === 'failed');
  const coverSize = Math.min(Math.min(width, MAX_WIDTH) - 2 * space.lg, 0.41 * height);
  const topColor = deepened(track.cover?.color ?? gradientOf(track.postId)[0]);

  function openPost(): void {
    onClose();
    router.navigate(`/post/${track.postId}`);
  }

  return (
    <Modal onClose={onClose} label={t('player.title')} animationType="slide">
      <StatusBar style="light" />
      <LinearGradient colors={[topColor, THEMES.black.colors.background]} style={styles.fill}>
        <SafeAreaView onAccessibilityEscape={onClose} style={styles.column}>
          <View style={styles.bar}>
            <IconButton
              icon="expand-more"
              tone="onArtwork"
              label={t('common.close')}
              onPress={onClose}
            />
            <Text variant="label" tone="onArtwork" centered style={styles.fill}>
              {t('player.title')}
            </Text>
            <IconButton
              icon="chat-bubble-outline"
              tone="onArtwork"
              label={t('posts.open')}
              disabled={track.postId === DRAFT_POST_ID}
              onPress={openPost}
            />
          </View>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
            <View style={styles.cover}>
              <TrackCover track={track} size={coverSize} />
            </View>
            <View style={styles.details}>
              <Text variant="title" tone="onArtwork" role="heading" numberOfLines={2}>
                {track.title}
              </Text>
              <Text tone="onArtwork" numberOfLines={1}>
                {hasFailed ? t('player.failed') : track.artist}
              </Text>
              <SeekBar durationSeconds={track.durationSeconds} />
            </View>
            <TransportControls />
          </ScrollView>
        </SafeAreaView>
      </LinearGradient>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  body: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
  // The outline separates a dark cover from the background, which has the same colour.
  cover: { alignSelf: 'center', borderRadius: radius.xxl, boxShadow: '0 0 0 1px #ffffff24' },
  details: { gap: space.xs },
});
