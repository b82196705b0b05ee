import type { PostKind } from '@tarima/contract';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Fab } from '@/components/ui';

interface ComposeButtonProps {
  /** Without it, the Composer asks for the kind. */
  kind?: PostKind;
  label?: string;
}

/** The web build fetches this code on demand, which would be too late without a connection. */
function preloadComposer(): void {
  if (Platform.OS !== 'web') return;
  void Promise.allSettled([import('./composer-screen'), import('@/services/picker')]);
}

export function ComposeButton({ kind, label }: ComposeButtonProps): ReactNode {
  const { t } = useTranslation();
  useEffect(preloadComposer, []);
  return (
    <Fab
      icon="add"
      label={label ?? t('composer.newPost')}
      onPress={() => router.push(kind ? `/compose?kind=${kind}` : '/compose')}
    />
  );
}
