import { PROFILE_TYPES, type Profile } from '@tarima/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/components/ui';
import { useMe } from '@/contexts/member';

/** What a member does with their own profiles, wherever it is offered. */
export function useOwnActions({ id }: Profile): { edit: MenuAction; addType: MenuAction | false } {
  const { t } = useTranslation();
  const hasEveryType = useMe().profiles.length === PROFILE_TYPES.length;
  return {
    edit: {
      icon: 'edit',
      label: t('profile.edit'),
      onPress: () => router.push(`/profile/${id}/edit`),
    },
    addType: !hasEveryType && {
      icon: 'add',
      label: t('profile.addType'),
      onPress: () => router.push('/profile/new'),
    },
  };
}
