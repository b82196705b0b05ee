import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Photo } from '@/components/ui';
import { THEMES } from '@/constants/themes';
import { useViewerGestures } from './use-viewer-gestures';
import type { ViewerProps } from './viewer-props';

/** The pictures side by side. Only the current one and its neighbours are mounted. */
export function PictureStrip({ pictures, index, onChange }: ViewerProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { gesture, stripStyle, zoomStyle, backdropStyle } = useViewerGestures({
    pictures,
    index,
    viewport: { width, height },
    onChange,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
        <Animated.View style={[styles.fill, styles.inert, zoomStyle]}>
          <Animated.View style={[styles.fill, stripStyle]}>
            {pictures.map(
              (picture, pageIndex) =>
                Math.abs(pageIndex - index) <= 1 && (
                  <View
                    key={picture.id}
                    aria-hidden={pageIndex !== index}
                    style={[styles.page, { left: pageIndex * width, width }]}
                  >
                    <Photo
                      picture={picture}
                      size="full"
                      contentFit="contain"
                      label={t('viewer.photo', { number: pageIndex + 1, total: pictures.length })}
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { backgroundColor: THEMES.black.colors.background },
  // Otherwise a browser starts to drag the image out of the page.
  inert: { pointerEvents: 'none' },
  page: { position: 'absolute', top: 0, bottom: 0 },
});
