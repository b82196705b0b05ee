import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Tag, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { formatReason } from '@/utils/reasons';
import type { PostProps } from './post-props';

/** Tells the author why others cannot see the post. Nothing for an approved one. */
export function PostStatus({ post }: PostProps): ReactNode {
  const { t } = useTranslation();
  const { id, status, reject_reason } = post;
  if (status === 'approved') return null;

  const label = t(`posts.status.${status}`);
  if (status === 'pending') {
    return (
      <View style={styles.pending}>
        <Tag look="outlined" icon="hourglass-top" label={label} />
        <Text variant="caption" weight="regular" tone="muted">
          {t('posts.pendingHint')}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.verdict}>
      <Notice
        look="danger"
        icon="block"
        message={reject_reason ? `${label}: ${formatReason(reject_reason, t)}` : label}
      />
      {status === 'rejected' && (
        <Button
          look="tonal"
          icon="edit"
          label={t('posts.editAndResend')}
          onPress={() => router.push(`/compose?edit=${id}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pending: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  verdict: { gap: space.sm },
});
