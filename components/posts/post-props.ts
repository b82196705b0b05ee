import type { Post } from '@tarima/contract';

export interface PostProps {
  post: Post;
}

export interface PostContentProps extends PostProps {
  /** Shows all the text, pictures and links, where a card in a list abridges them. */
  expanded?: boolean;
}
