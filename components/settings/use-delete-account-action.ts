import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/components/ui';

export function useDeleteAccountAction(): MenuAction {
  const { t } = useTranslation();
  return {
    icon: 'no-accounts',
    label: t('account.deletion.title'),
    destructive: true,
    onPress: () => router.push('/delete-account'),
  };
}
