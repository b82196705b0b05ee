import type { Post } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { formatReason } from '@/utils/reasons';

/** Why the post being edited was rejected or, for any other, that an edit is reviewed again. */
export function ReviewNotice({ post }: { post: Pick<Post, 'reject_reason'> }): ReactNode {
  const { t } = useTranslation();
  if (!post.reject_reason) return <Notice icon="info-outline" message={t('composer.editNotice')} />;

  const reason = formatReason(post.reject_reason, t);
  return <Notice look="danger" icon="block" message={t('composer.rejectedNotice', { reason })} />;
}
