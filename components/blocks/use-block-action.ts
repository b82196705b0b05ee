import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/components/ui';
import { useUnblock } from '@/hooks/blocks';

/** "Unblock" given a `blockedUserId`. Otherwise "Block", which opens the caller's `BlockDialog`. */
export function useBlockAction(
  blockedUserId: string | undefined,
  openDialog: () => void,
): MenuAction {
  const { t } = useTranslation();
  const unblock = useUnblock();
  if (!blockedUserId)
    return { icon: 'block', label: t('blocks.block'), destructive: true, onPress: openDialog };
  return {
    icon: 'lock-open',
    label: t('blocks.unblock'),
    onPress: () => unblock.mutate(blockedUserId),
  };
}
