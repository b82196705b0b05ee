import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Notice } from '@/components/ui';
import { useBlock, type BlockTarget } from '@/hooks/blocks';
import type { Overlay } from '@/hooks/use-overlay';
import { failureText } from '@/services/failure-text';
import { toast } from '@/store/toasts';

interface BlockDialogProps {
  overlay: Overlay;
  name: string;
  target: BlockTarget;
}

export function BlockDialog({ overlay, name, target }: BlockDialogProps): ReactNode {
  const { t } = useTranslation();
  const block = useBlock();

  function confirmBlock(): void {
    block.mutate(target, {
      onSuccess() {
        overlay.close();
        toast.success(t('blocks.blocked', { name }));
      },
    });
  }

  return (
    <Dialog
      overlay={overlay}
      title={t('blocks.confirmTitle', { name })}
      message={t('blocks.confirmHint')}
      confirm={{ label: t('blocks.block'), busy: block.isPending, onPress: confirmBlock }}
      destructive
    >
      {block.error && (
        <Notice look="danger" icon="error-outline" message={failureText(block.error)} />
      )}
    </Dialog>
  );
}
