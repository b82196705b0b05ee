import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Toaster } from './toaster';

/** An Android modal is a window above the root's toaster. On iOS that toaster overlays it. */
export function ModalToaster(): ReactNode {
  return Platform.OS === 'android' && <Toaster />;
}
