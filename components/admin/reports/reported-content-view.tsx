import type { Picture, ReportedContent } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PostContent } from '@/components/posts/post-content';
import { PostPictures } from '@/components/posts/post-pictures';
import { Stars } from '@/components/profile/ratings/stars';
import { Button, Icon, Text, type Action } from '@/components/ui';

export function ReportedContentView({ content }: { content: ReportedContent }): ReactNode {
  const { t } = useTranslation();
  switch (content.type) {
    case 'post':
      return <PostContent post={content.post} expanded />;
    case 'profile':
      return <TextAndPicture text={content.bio} picture={content.cover} />;
    case 'comment':
      return (
        <>
          <TextAndPicture text={content.body} />
          <ContextLink
            label={t('admin.reports.openPost')}
            onPress={() => router.push(`/admin/posts/${content.post_id}`)}
          />
        </>
      );
    case 'message':
      return (
        <>
          <TextAndPicture text={content.body} picture={content.image} />
          <View style={styles.privacyNote}>
            <Icon name="lock-outline" size={14} tone="muted" />
            <Text variant="caption" weight="regular" tone="muted" style={styles.privacyText}>
              {t('admin.reports.messageOnly')}
            </Text>
          </View>
        </>
      );
    case 'rating':
      return (
        <>
          <Stars value={content.stars} size={20} />
          <TextAndPicture text={content.text} />
          <ContextLink
            label={t('admin.reports.openRatedProfile')}
            onPress={() => router.push(`/profile/${content.rated_profile_id}`)}
          />
        </>
      );
  }
}

function TextAndPicture({
  text,
  picture,
}: {
  text: string | null;
  picture?: Picture | null;
}): ReactNode {
  return (
    <>
      {text ? <Text selectable>{text}</Text> : null}
      {picture && <PostPictures pictures={[picture]} expanded />}
    </>
  );
}

function ContextLink(action: Action): ReactNode {
  return <Button look="text" style={styles.contextLink} {...action} />;
}

const styles = StyleSheet.create({
  contextLink: { alignSelf: 'flex-start', marginLeft: -12, marginVertical: -8 },
  privacyNote: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  privacyText: { flex: 1 },
});
