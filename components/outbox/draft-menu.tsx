import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, IconButton, MenuSheet } from '@/components/ui';
import { useOverlay } from '@/hooks/use-overlay';

interface DraftMenuProps {
  title: string;
  onEdit: () => void;
  onDiscard: () => void;
}

export function DraftMenu({ title, onEdit, onDiscard }: DraftMenuProps): ReactNode {
  const { t } = useTranslation();
  const menu = useOverlay();
  const confirmation = useOverlay();
  return (
    <>
      <IconButton
        icon="more-vert"
        label={t('composer.order.options', { name: title })}
        onPress={menu.open}
      />
      <MenuSheet
        overlay={menu}
        title={t('outbox.draft')}
        actions={[
          { label: t('common.edit'), icon: 'edit', onPress: onEdit },
          {
            label: t('outbox.discard'),
            icon: 'delete-outline',
            destructive: true,
            onPress: confirmation.open,
          },
        ]}
      />
      <Dialog
        overlay={confirmation}
        title={t('outbox.discardTitle')}
        message={t('outbox.discardMessage')}
        confirm={{ label: t('common.discard'), onPress: onDiscard }}
        destructive
      />
    </>
  );
}
