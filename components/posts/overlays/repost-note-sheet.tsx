import { POST_BODY_LIMIT, text } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { Avatar, Row } from '@/components/ui';
import { useRepostWithNote } from '@/hooks/reactions';
import { submitWith } from '@/hooks/use-checked-form';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useSheetForm } from '@/hooks/use-sheet-form';
import { toast } from '@/store/toasts';
import { getPostTitle } from '@/utils/posts';
import type { PostOverlayProps } from './overlay-props';

const noteSchema = z.object({ body: text({ ...POST_BODY_LIMIT, min: 1 }) });

export function RepostNoteSheet({ post, overlay }: PostOverlayProps): ReactNode {
  const { t } = useTranslation();
  const form = useSheetForm(noteSchema, { body: '' }, overlay.isOpen);
  const repost = useRepostWithNote(post.id);
  const getIdempotencyKey = useIdempotencyKey();
  const [sentCount, setSentCount] = useState(0);

  const submitNote = submitWith(form, async ({ body }) => {
    await repost.mutateAsync({ body, idempotencyKey: getIdempotencyKey({ body, sentCount }) });
    setSentCount(sentCount + 1);
    overlay.close();
    toast.success(t('posts.repost.submitted'));
  });

  return (
    <FormSheet
      overlay={overlay}
      title={t('posts.repost.withNote')}
      control={form.control}
      submitButton={{ label: t('posts.repost.submit'), onPress: submitNote }}
    >
      <Row
        leading={<Avatar profile={post.author} />}
        title={post.author.display_name}
        detail={getPostTitle(post) || t(`posts.kinds.${post.kind}`)}
        style={styles.original}
      />
      <TextField
        control={form.control}
        name="body"
        label={t('posts.repost.note')}
        limit={POST_BODY_LIMIT.max}
        multiline
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  original: { paddingHorizontal: 0 },
});
