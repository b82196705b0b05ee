import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PictureStrip } from './picture-strip';
import { ViewerControls } from './viewer-controls';
import type { ViewerProps } from './viewer-props';

interface PictureViewerProps extends Omit<ViewerProps, 'index'> {
  /** Null while the viewer is closed. */
  index: number | null;
}

/** Pictures on the whole screen: swipe between them, pinch or tap twice to zoom, drag to close. */
export function PictureViewer({ index, ...viewer }: PictureViewerProps): ReactNode {
  const { t } = useTranslation();
  if (index === null) return null;

  const close = (): void => viewer.onChange(null);
  return (
    <Modal
      onRequestClose={close}
      aria-label={t('viewer.title')}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <StatusBar style="light" />
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView onAccessibilityEscape={close} style={styles.root}>
        {/* The Offline banner and the docked player zero the insets that the screen passes down. */}
        <SafeAreaProvider>
          <PictureStrip index={index} {...viewer} />
          <ViewerControls index={index} {...viewer} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
