import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useOnline } from '@/hooks/use-online';
import { openPostOverlay } from '@/store/post-overlay';
import type { PostProps } from './post-props';

export function PostMenuButton({ post }: PostProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  return (
    <IconButton
      icon="more-vert"
      tone="muted"
      label={t('common.more')}
      disabled={!isOnline}
      onPress={() => openPostOverlay('menu', post)}
    />
  );
}
