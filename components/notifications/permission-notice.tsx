import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/device-notifications';

/** Offers to turn on device notifications while the permission is missing. */
export function PermissionNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { isMissing, enable } = useNotificationPermission();
  if (!isMissing) return null;
  return (
    <Notice
      icon="notifications-active"
      message={t('notifications.permission.offer')}
      action={{ label: t('notifications.permission.turnOn'), onPress: enable }}
      style={style}
    />
  );
}
