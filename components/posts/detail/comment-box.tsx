import { COMMENT_LIMIT, commentInput, textLength } from '@tarima/contract';
import type { ReactNode, Ref } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldFault } from '@/components/form/field';
import { FormFailure } from '@/components/form/form-failure';
import { LeaveGuard } from '@/components/form/leave-guard';
import { SendRow } from '@/components/form/send-row';
import { KeyboardStickyView, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useActingProfile } from '@/contexts/member';
import { themedStyles } from '@/contexts/theme';
import { useAddComment } from '@/hooks/comments';
import { submitWith, useCheckedForm } from '@/hooks/use-checked-form';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import type { PostProps } from '../post-props';

interface CommentBoxProps extends PostProps {
  inputRef: Ref<TextInput>;
  onSent: (commentId: string) => void;
}

export function CommentBox({ post, inputRef, onSent }: CommentBoxProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const name = useActingProfile().display_name;
  const addition = useAddComment(post.id);
  const getIdempotencyKey = useIdempotencyKey();
  const form = useCheckedForm(commentInput, { body: '' });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'body' });
  const { isSubmitting } = useFormState({ control });
  const length = textLength(field.value);

  const submit = submitWith(form, async ({ body }) => {
    const comment = await addition.mutateAsync({ body, idempotencyKey: getIdempotencyKey(body) });
    onSent(comment.id);
  });

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.footer, { paddingBottom: bottom + space.sm }]}
    >
      <FormFailure control={control} onRetry={submit} />
      <FieldFault message={fieldState.error?.message} />
      {length > 0 && (
        <View style={styles.details}>
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.fill}>
            {t('comments.as', { name })}
          </Text>
          <Text variant="caption" tone={length > COMMENT_LIMIT.max ? 'error' : 'muted'}>
            {`${length}/${COMMENT_LIMIT.max}`}
          </Text>
        </View>
      )}
      <SendRow
        ref={inputRef}
        aria-label={t('comments.add')}
        placeholder={t('comments.add')}
        value={field.value}
        onChangeText={field.onChange}
        invalid={fieldState.invalid}
        readOnly={isSubmitting}
        canSend={length > 0 && !isSubmitting}
        onSend={submit}
      />
      <LeaveGuard unsaved={length > 0} />
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: {
    gap: 6,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.background,
  },
  details: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.xs },
  fill: { flex: 1 },
}));
