import { POST_BODY_LIMIT, text } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { Avatar, Row, Sheet } from '@/components/ui';
import { space } from '@/constants/layout';
import { useRepostWithNote } from '@/hooks/reactions';
import { submitWith, useCheckedForm } from '@/hooks/use-checked-form';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { saveNoteDraft, usePostOverlay } from '@/store/post-overlay';
import { toast } from '@/store/toasts';
import { getPostTitle } from '@/utils/posts';
import type { PostOverlayProps } from './overlay-props';

const noteSchema = z.object({ body: text({ ...POST_BODY_LIMIT, min: 1 }) });

/** Closing the sheet keeps the note, for when it is opened on the same post again. */
export function RepostNoteSheet({ post, overlay }: PostOverlayProps): ReactNode {
  const { t } = useTranslation();
  const draft = usePostOverlay(({ noteDrafts }) => noteDrafts[post.id] ?? '');
  const form = useCheckedForm(noteSchema, { body: draft });
  const repost = useRepostWithNote(post.id);
  const getIdempotencyKey = useIdempotencyKey();
  const [sentCount, setSentCount] = useState(0);

  function close(): void {
    saveNoteDraft(post.id, form.getValues('body'));
    overlay.close();
  }

  const submit = submitWith(form, async ({ body }) => {
    await repost.mutateAsync({ body, idempotencyKey: getIdempotencyKey({ body, sentCount }) });
    setSentCount(sentCount + 1);
    form.reset({ body: '' });
    close();
    toast.success(t('posts.repost.submitted'));
  });

  return (
    <Sheet
      overlay={{ isOpen: overlay.isOpen, close }}
      title={t('posts.repost.withNote')}
      footer={
        <SubmitButton control={form.control} label={t('posts.repost.submit')} onPress={submit} />
      }
    >
      <Row
        leading={<Avatar profile={post.author} />}
        title={post.author.display_name}
        detail={getPostTitle(post) || t(`posts.kinds.${post.kind}`)}
      />
      <View style={styles.field}>
        <TextField
          control={form.control}
          name="body"
          label={t('posts.repost.note')}
          limit={POST_BODY_LIMIT.max}
          multiline
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
