import { useEffect, type ReactNode } from 'react';
import {
  closePostOverlay,
  resetPostOverlay,
  usePostOverlay,
  type PostOverlayName,
} from '@/store/post-overlay';
import { DeletePostDialog } from './delete-post-dialog';
import type { PostOverlayProps } from './overlay-props';
import { PostMenu } from './post-menu';
import { RepostMenu } from './repost-menu';
import { RepostNoteSheet } from './repost-note-sheet';

/** The sheets and dialogs that any post's card can open. */
export function PostOverlays(): ReactNode {
  const { name, post } = usePostOverlay();
  useEffect(() => resetPostOverlay, []);
  if (!post) return null;

  const getOverlay = (overlayName: PostOverlayName): PostOverlayProps['overlay'] => ({
    isOpen: name === overlayName,
    close: closePostOverlay,
  });
  return (
    <>
      <PostMenu post={post} overlay={getOverlay('menu')} />
      <RepostMenu post={post} overlay={getOverlay('repost')} />
      <RepostNoteSheet key={post.id} post={post} overlay={getOverlay('note')} />
      <DeletePostDialog post={post} overlay={getOverlay('delete')} />
    </>
  );
}
