import type { PropsWithChildren, ReactNode } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/ui';
import { openPost } from './open-post';

interface PostLinkProps {
  postId: string;
  style?: StyleProp<ViewStyle>;
}

/** Opens Post Detail. Screen readers read its children as its label. */
export function PostLink({ postId, style, children }: PropsWithChildren<PostLinkProps>): ReactNode {
  function handlePress(): void {
    Keyboard.dismiss();
    openPost(postId);
  }
  return (
    <Touchable onPress={handlePress} style={style}>
      {children}
    </Touchable>
  );
}
