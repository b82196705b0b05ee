import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/ui';
import { useToggleRepost } from '@/hooks/reactions';
import { openPostOverlay } from '@/store/post-overlay';
import { toast } from '@/store/toasts';
import type { PostOverlayProps } from './overlay-props';

export function RepostMenu({ post, overlay }: PostOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { mutate } = useToggleRepost();

  function toggleRepost(): void {
    const message = t(post.reposted ? 'posts.repost.undone' : 'posts.repost.done');
    mutate(post, { onSuccess: () => toast.success(message) });
  }

  return (
    <MenuSheet
      overlay={overlay}
      title={t('posts.repost.action')}
      actions={[
        post.reposted && { icon: 'undo', label: t('posts.repost.undo'), onPress: toggleRepost },
        !post.reposted && {
          icon: 'repeat',
          label: t('posts.repost.now'),
          detail: t('posts.repost.nowHint'),
          onPress: toggleRepost,
        },
        {
          icon: 'edit-note',
          label: t('posts.repost.withNote'),
          detail: t('posts.repost.withNoteHint'),
          onPress: () => openPostOverlay('note', post),
        },
      ]}
    />
  );
}
