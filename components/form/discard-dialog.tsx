import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import type { Overlay } from '@/hooks/use-overlay';

interface DiscardDialogProps {
  overlay: Pick<Overlay, 'isOpen' | 'close'>;
  onDiscard: () => void;
}

export function DiscardDialog({ overlay, onDiscard }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      overlay={overlay}
      title={t('common.discardTitle')}
      message={t('common.discardHint')}
      cancelLabel={t('common.keepEditing')}
      confirm={{ label: t('common.discard'), onPress: onDiscard }}
      destructive
    />
  );
}
