import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuSheet, type SheetProps } from '@/components/ui';
import { useOverlay } from '@/hooks/use-overlay';

/** An ordered list of a form: its photos, recordings or links. */
export interface EditableList {
  count: number;
  move: (fromIndex: number, toIndex: number) => void;
  remove: (index: number) => void;
}

export interface ListItemProps {
  name: string;
  index: number;
  list: EditableList;
}

export function ItemMenu({
  overlay,
  name,
  index,
  list: { count, move, remove },
}: ListItemProps & Pick<SheetProps, 'overlay'>): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuSheet
      overlay={overlay}
      title={name}
      actions={[
        index > 1 && {
          label: t('composer.order.first'),
          icon: 'vertical-align-top',
          onPress: () => move(index, 0),
        },
        index > 0 && {
          label: t('composer.order.earlier'),
          icon: 'arrow-upward',
          onPress: () => move(index, index - 1),
        },
        index < count - 1 && {
          label: t('composer.order.later'),
          icon: 'arrow-downward',
          onPress: () => move(index, index + 1),
        },
        {
          label: t('common.remove'),
          icon: 'delete-outline',
          destructive: true,
          onPress: () => remove(index),
        },
      ]}
    />
  );
}

export function ItemMenuButton(item: ListItemProps): ReactNode {
  const { t } = useTranslation();
  const menu = useOverlay();
  return (
    <>
      <IconButton
        icon="more-vert"
        label={t('composer.order.options', { name: item.name })}
        onPress={menu.open}
      />
      <ItemMenu overlay={menu} {...item} />
    </>
  );
}
