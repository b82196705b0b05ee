import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, type ViewProps } from 'react-native';
import type { PostProps } from './post-props';

export function openPost(id: string): void {
  router.push(`/post/${id}`);
}

/**
 * Opens the post on a tap between the controls inside it. It is not a control itself, since one
 * cannot contain others: keyboards and screen readers use "Open post".
 */
export function OpenPostArea({ post, ...view }: PostProps & ViewProps): ReactNode {
  return <Pressable accessible={false} tabIndex={-1} onPress={() => openPost(post.id)} {...view} />;
}
