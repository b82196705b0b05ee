import type { PostKind } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fab } from '@/components/ui';

interface ComposeButtonProps {
  /** Without it, the Composer asks for the kind. */
  kind?: PostKind;
  label?: string;
}

export function ComposeButton({ kind, label }: ComposeButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Fab
      icon="add"
      label={label ?? t('composer.newPost')}
      onPress={() => router.push(kind ? `/compose?kind=${kind}` : '/compose')}
    />
  );
}
