import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/ui';

export function useSellAction(): Required<Action> {
  const { t } = useTranslation();
  return {
    icon: 'add',
    label: t('marketplace.sell'),
    onPress: () => router.push('/compose?kind=marketplace'),
  };
}
