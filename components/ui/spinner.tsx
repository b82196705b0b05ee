import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Tone } from '@/constants/themes';
import { useTheme } from '@/contexts/theme';

export function Spinner({ tone = 'primary' }: { tone?: Tone }): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator color={useTheme().colors[tone]} aria-label={t('common.loading')} />;
}
