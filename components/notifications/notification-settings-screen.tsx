import {
  NOTIFICATION_TOGGLES,
  type NotificationToggle,
  type NotificationToggles,
} from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, RowGroup, Screen, ScreenScroll, TopBar, type GroupedRow } from '@/components/ui';
import { NOTIFICATION_CHANNELS, NOTIFICATION_STYLES } from '@/constants/notifications';
import { useMe } from '@/contexts/member';
import { useNotificationToggles, useToggleEditor } from '@/hooks/notifications';
import { PermissionNotice } from './permission-notice';

function ToggleGroups({ saved }: { saved: NotificationToggles }): ReactNode {
  const { t } = useTranslation();
  const { toggles, setToggles } = useToggleEditor(saved);
  const { email_confirmed } = useMe().user;
  const emailDetail = t(
    `notifications.settings.${email_confirmed ? 'emailDetail' : 'emailUnconfirmed'}`,
  );

  const buildRow = (toggle: NotificationToggle): GroupedRow => ({
    icon: NOTIFICATION_STYLES[toggle].icon,
    title: t(`notifications.toggles.${toggle}`),
    detail: toggle === 'unread_message_email' ? emailDetail : undefined,
    value: toggles[toggle],
    onChange: (value) => setToggles({ [toggle]: value }),
  });

  return NOTIFICATION_CHANNELS.map((channel) => (
    <RowGroup
      key={channel}
      title={t(`notifications.channels.${channel}`)}
      rows={NOTIFICATION_TOGGLES.filter(
        (toggle) => NOTIFICATION_STYLES[toggle].channel === channel,
      ).map(buildRow)}
    />
  ));
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title={t('notifications.title')} />
      <ScreenScroll>
        <PermissionNotice />
        <Loaded query={useNotificationToggles()}>
          {(saved) => <ToggleGroups saved={saved} />}
        </Loaded>
      </ScreenScroll>
    </Screen>
  );
}
