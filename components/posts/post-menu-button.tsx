import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { openPostOverlay } from '@/store/post-overlay';
import type { PostProps } from './post-props';

export function PostMenuButton({ post }: PostProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="more-vert"
      tone="muted"
      label={t('common.more')}
      onPress={() => openPostOverlay('menu', post)}
    />
  );
}
