import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';

/** Asks before a screen with unsaved input is left, whether by button, gesture or back key. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  function leave(): void {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <Dialog
      overlay={{ isOpen: leaving !== null, close: () => setLeaving(null) }}
      title={t('common.discardTitle')}
      message={t('common.discardHint')}
      cancelLabel={t('common.keepEditing')}
      confirm={{ label: t('common.discard'), onPress: leave }}
      destructive
    />
  );
}
