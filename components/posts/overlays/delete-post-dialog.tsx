import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useDeletePost } from '@/hooks/posts';
import { goBack } from '@/services/navigation';
import { useCurrentTrack } from '@/store/playback';
import { toast } from '@/store/toasts';
import type { PostOverlayProps } from './overlay-props';

export function DeletePostDialog({ post, overlay }: PostOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices();
  const deletion = useDeletePost();
  const isInPlayer = useCurrentTrack()?.postId === post.id;
  const isOnPostScreen = usePathname() === `/post/${post.id}`;

  function handleDeleted(): void {
    if (isInPlayer) player.stopAudio();
    if (isOnPostScreen) goBack();
    toast.success(t('posts.deleted'));
  }

  return (
    <Dialog
      overlay={overlay}
      title={t('posts.deleteTitle')}
      message={t('posts.deleteHint')}
      confirm={{
        label: t('common.delete'),
        busy: deletion.isPending,
        onPress: () =>
          deletion.mutate(post, { onSuccess: handleDeleted, onSettled: overlay.close }),
      }}
      destructive
    />
  );
}
