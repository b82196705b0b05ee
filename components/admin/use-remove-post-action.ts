import type { Post } from '@tarima/contract';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/components/ui';
import { useMe } from '@/contexts/member';
import { useRemovePost } from '@/hooks/admin';
import { openRemovalPrompt } from './decision-prompts';

/** "Remove post", for a menu. False unless the viewer is an admin and the post was published. */
export function useRemovePostAction(post: Post): MenuAction | false {
  const { t } = useTranslation();
  const { user } = useMe();
  const removal = useRemovePost();
  const isRemovable = post.published_at !== null && post.status !== 'removed';
  if (user.role !== 'admin' || post.author.user_id === user.id || !isRemovable) return false;

  return {
    icon: 'gavel',
    label: t('admin.removal.postAction'),
    destructive: true,
    onPress: () =>
      openRemovalPrompt('post', (reason) =>
        removal.mutateAsync({ params: { id: post.id }, body: { reason } }),
      ),
  };
}
