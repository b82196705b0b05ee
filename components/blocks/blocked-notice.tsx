import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useUnblock } from '@/hooks/blocks';

export function BlockedNotice({ blockedUserId }: { blockedUserId: string }): ReactNode {
  const { t } = useTranslation();
  const unblock = useUnblock();
  const action = { label: t('blocks.unblock'), onPress: () => unblock.mutate(blockedUserId) };
  return <Notice icon="block" message={t('blocks.blockedByYou')} action={action} />;
}
