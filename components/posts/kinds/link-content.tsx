import { linkHost } from '@tarima/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconDisc, Photo, Text, Touchable } from '@/components/ui';
import { radius } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { openLink } from '@/services/open-link';
import { getAspectRatio } from '@/utils/picture-rows';
import { getPictures } from '@/utils/posts';
import type { PostContentProps } from '../post-props';
import { PostText } from '../post-text';

const BANNER_RATIO = 2;

export function LinkContent({ post, expanded }: PostContentProps): ReactNode {
  const styles = useStyles();
  const [link] = post.links;
  const [cover] = getPictures(post);
  return (
    <>
      <PostText post={post} expanded={expanded} />
      {link && (
        <Touchable role="link" onPress={() => openLink(link.url)} style={styles.preview}>
          {cover && (
            <Photo
              picture={cover}
              size="medium"
              style={{ aspectRatio: expanded ? getAspectRatio(cover, true) : BANNER_RATIO }}
            />
          )}
          <View style={styles.caption}>
            {!cover && <IconDisc icon="open-in-new" look="tonal" />}
            <View style={styles.texts}>
              <Text variant="subtitle" numberOfLines={expanded ? undefined : 3}>
                {link.title || linkHost(link.url)}
              </Text>
              <Text variant="detail" tone="muted" numberOfLines={expanded ? 3 : 1}>
                {expanded || !link.title ? link.url : linkHost(link.url)}
              </Text>
            </View>
            {cover && <Icon name="open-in-new" size={20} tone="muted" />}
          </View>
        </Touchable>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: { overflow: 'hidden', borderRadius: radius.lg, backgroundColor: colors.container },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  texts: { flex: 1 },
}));
