import type { Post } from '@tarima/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui';
import { openLink } from '@/services/open-link';
import { splitAtLinks } from '@/utils/find-links';

const ABRIDGED_LINE_COUNT = 5;
const LARGE_TYPE = { variant: 'title', weight: 'medium' } as const;

interface PostTextProps {
  post: Pick<Post, 'body'>;
  expanded?: boolean;
  /** For a short text, which is then never abridged. */
  large?: boolean;
}

/** A post's text, in which each URL is a link. */
export function PostText({ post, expanded = false, large = false }: PostTextProps): ReactNode {
  if (!post.body) return null;

  const typography = large ? LARGE_TYPE : {};
  return (
    <Text
      selectable={expanded}
      numberOfLines={expanded || large ? undefined : ABRIDGED_LINE_COUNT}
      {...typography}
    >
      {splitAtLinks(post.body).map(({ text, isLink }, index) =>
        isLink ? (
          <Text
            key={index}
            role="link"
            tone="primary"
            onPress={() => openLink(text)}
            style={styles.link}
            {...typography}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
