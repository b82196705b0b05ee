import { pictureUrl, type Picture } from '@tarima/contract';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemovePostAction } from '@/components/admin/use-remove-post-action';
import { useReportAction } from '@/components/report/use-report-action';
import { MenuSheet } from '@/components/ui';
import { useMe } from '@/contexts/member';
import { useServices } from '@/contexts/services';
import { openPostOverlay } from '@/store/post-overlay';
import { toast } from '@/store/toasts';
import { getPictures, isPlainRepost } from '@/utils/posts';
import { openPost } from '../open-post';
import type { PostOverlayProps } from './overlay-props';

export function PostMenu({ post, overlay }: PostOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const isOwn = useMe().user.id === post.author.user_id;
  const isOnPostScreen = usePathname() === `/post/${post.id}`;
  const report = useReportAction('post', post.id);
  const removal = useRemovePostAction(post);
  const [picture] = getPictures(post);

  function sharePicture(file: Picture): void {
    const name = `tarima-${post.kind}.jpg`;
    sharing
      .shareFile({ name, mimeType: 'image/jpeg', url: pictureUrl(file, 'full') })
      .catch(() => toast.error(t('posts.fileNotShared')));
  }

  return (
    <MenuSheet
      overlay={overlay}
      title={t('common.more')}
      untitled
      actions={[
        !isOnPostScreen && {
          icon: 'open-in-full',
          label: t('posts.open'),
          onPress: () => openPost(post.id),
        },
        picture !== undefined && {
          icon: 'image',
          label: t(post.kind === 'concert' ? 'posts.sharePoster' : 'posts.sharePhoto'),
          onPress: () => sharePicture(picture),
        },
        isOwn &&
          post.status !== 'removed' &&
          !isPlainRepost(post) && {
            icon: 'edit',
            label: t('common.edit'),
            onPress: () => router.push(`/compose?edit=${post.id}`),
          },
        isOwn && {
          icon: 'delete-outline',
          label: t('common.delete'),
          destructive: true,
          onPress: () => openPostOverlay('delete', post),
        },
        !isOwn && report,
        removal,
      ]}
    />
  );
}
