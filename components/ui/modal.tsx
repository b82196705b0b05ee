import type { PropsWithChildren, ReactNode } from 'react';
import {
  Modal as NativeModal,
  StyleSheet,
  type ModalProps as NativeModalProps,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { InSheet } from '@/contexts/in-sheet';
import { ModalToaster } from './modal-toaster';

interface ModalProps extends Pick<NativeModalProps, 'visible' | 'animationType'> {
  label: string;
  onClose: () => void;
}

/** A transparent layer over the whole window, with its own gestures, safe areas and toasts. */
export function Modal({
  visible = true,
  animationType = 'fade',
  label,
  onClose,
  children,
}: PropsWithChildren<ModalProps>): ReactNode {
  return (
    <NativeModal
      visible={visible}
      onRequestClose={onClose}
      aria-label={label}
      animationType={animationType}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.root}>
        {/* The Offline banner and the docked player zero the insets that a screen passes down. */}
        <SafeAreaProvider>
          <InSheet value={false}>{children}</InSheet>
          <ModalToaster />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </NativeModal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
