import type { Post } from '@tarima/contract';
import { create } from 'zustand';

export type PostOverlayName = 'menu' | 'repost' | 'note' | 'delete';

interface PostOverlayState {
  name: PostOverlayName | null;
  /** Stays set while the overlay animates out. */
  post: Post | null;
}

const INITIAL_STATE: PostOverlayState = { name: null, post: null };

/** Cards are recycled, so their sheets and dialogs are mounted once, outside every list. */
export const usePostOverlay = create(() => INITIAL_STATE);

export function openPostOverlay(name: PostOverlayName, post: Post): void {
  usePostOverlay.setState({ name, post });
}

export function closePostOverlay(): void {
  usePostOverlay.setState({ name: null });
}

export function resetPostOverlay(): void {
  usePostOverlay.setState(INITIAL_STATE);
}
