import type { Profile } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PostAuthor } from '@/components/posts/post-author';
import { PostContent } from '@/components/posts/post-content';
import { Card, IconButton, Sheet, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useAttachmentMedia } from '@/hooks/use-attachment-media';
import { useOverlay } from '@/hooks/use-overlay';
import { usePostForm } from '@/hooks/use-post-form';
import { listAttachments, type PostFormValues } from '@/utils/post-form';
import { buildPreviewPost } from '@/utils/post-preview';

/** Opens the post's card as the feed will show it. An invalid form shows its errors instead. */
export function PreviewButton({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const form = usePostForm();
  const sheet = useOverlay();
  const [values, setValues] = useState<PostFormValues>();
  const openPreview = form.handleSubmit((validValues) => {
    setValues(validValues);
    sheet.open();
  });

  return (
    <>
      <IconButton
        icon="visibility"
        label={t('composer.preview')}
        onPress={() => void openPreview()}
      />
      <Sheet tall overlay={sheet} title={t('composer.preview')}>
        {values && <PreviewCard values={values} profile={profile} />}
      </Sheet>
    </>
  );
}

function PreviewCard({ values, profile }: { values: PostFormValues; profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const media = useAttachmentMedia(listAttachments(values));
  const post = buildPreviewPost(values, profile, media);
  const isPlayable = post.kind === 'video' || post.kind === 'audio';
  return (
    <View style={styles.body}>
      <Text variant="detail" tone="muted">
        {t('composer.previewHint')}
      </Text>
      <Card style={styles.card}>
        <View style={styles.inert}>
          <PostAuthor post={post} />
        </View>
        <View style={!isPlayable && styles.inert}>
          <PostContent post={post} expanded={false} />
        </View>
      </Card>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  body: { gap: space.md, paddingHorizontal: space.md },
  card: { gap: 12, borderWidth: 1, borderColor: colors.containerHigh },
  // Apart from the players, the controls of a card would lead out of the Composer.
  inert: { pointerEvents: 'none' },
}));
