import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from '@/components/ui';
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

  return (
    <Modal label={t('viewer.title')} onClose={() => viewer.onChange(null)}>
      <StatusBar style="light" />
      <PictureStrip index={index} {...viewer} />
      <ViewerControls index={index} {...viewer} />
    </Modal>
  );
}
