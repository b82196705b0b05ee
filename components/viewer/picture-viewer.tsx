import type { Picture } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Photo, Tag } from '@/components/ui';
import { space } from '@/constants/layout';
import { THEMES } from '@/constants/themes';
import { useViewerGestures } from './use-viewer-gestures';

interface PictureViewerProps<Index = number | null> {
  pictures: readonly Picture[];
  /** Of the picture that is shown. Null closes the viewer. */
  index: Index;
  onChange: (index: number | null) => void;
}

/** Pictures on the whole screen: swipe between them, pinch or tap twice to zoom, drag to close. */
export function PictureViewer({ index, ...viewer }: PictureViewerProps): ReactNode {
  const { t } = useTranslation();
  if (index === null) return null;
  return (
    <Modal
      onRequestClose={() => viewer.onChange(null)}
      aria-label={t('viewer.title')}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={styles.ground}>
        {/* The Offline banner and the docked player zero the insets that the screen passes down. */}
        <SafeAreaProvider>
          <Strip index={index} {...viewer} />
          <Buttons index={index} {...viewer} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Strip({ pictures, index, onChange }: PictureViewerProps<number>): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const count = pictures.length;
  const { gesture, slide, zoom } = useViewerGestures(index, count, onChange);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, styles.untouchable, zoom]}>
          <Animated.View style={[styles.fill, slide]}>
            {pictures.map(
              (picture, place) =>
                Math.abs(place - index) <= 1 && (
                  <View
                    key={picture.id}
                    aria-hidden={place !== index}
                    style={[styles.page, { left: place * width, width }]}
                  >
                    <Photo
                      picture={picture}
                      size="full"
                      contentFit="contain"
                      label={t('viewer.photo', { number: place + 1, total: count })}
                      style={styles.fill}
                    />
                  </View>
                ),
            )}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function Buttons({ pictures, index, onChange }: PictureViewerProps<number>): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const count = pictures.length;
  return (
    <>
      <IconButton
        icon="close"
        look="onArtwork"
        label={t('common.close')}
        onPress={() => onChange(null)}
        style={[styles.close, { top: top + space.sm }]}
      />
      {count > 1 && (
        <View style={[styles.steps, { bottom: bottom + space.lg }]}>
          <IconButton
            icon="chevron-left"
            look="onArtwork"
            label={t('viewer.previous')}
            disabled={index === 0}
            onPress={() => onChange(index - 1)}
          />
          <Tag look="onArtwork" label={`${index + 1} / ${count}`} style={styles.counter} />
          <IconButton
            icon="chevron-right"
            look="onArtwork"
            label={t('viewer.next')}
            disabled={index === count - 1}
            onPress={() => onChange(index + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: THEMES.black.colors.background },
  fill: { flex: 1 },
  // Or a browser would start to drag the image out of the page.
  untouchable: { pointerEvents: 'none' },
  page: { position: 'absolute', top: 0, bottom: 0 },
  close: { position: 'absolute', left: space.sm },
  steps: { position: 'absolute', flexDirection: 'row', alignSelf: 'center', gap: space.md },
  counter: { alignSelf: 'center' },
});
