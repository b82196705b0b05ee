import type { Message } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReportAction } from '@/components/report/use-report-action';
import { Menu, Sheet, Text, type MenuAction, type SheetProps } from '@/components/ui';
import { space } from '@/constants/layout';
import { useMe } from '@/contexts/member';
import { useFormats } from '@/hooks/use-formats';
import { openLink } from '@/services/open-link';
import { findLinks } from '@/utils/find-links';
import { dotted } from '@/utils/formats';

/** A message's full date, its text to select and copy, its links, and Report. */
export function MessageMenu({
  message,
  overlay,
}: {
  message: Message;
  overlay: SheetProps['overlay'];
}): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const userId = useMe().user.id;
  const { id, body, image, sender_id, created_at } = message;
  const report = useReportAction('message', id);
  const canReport = sender_id !== null && sender_id !== userId && Boolean(body || image);
  const links = findLinks(body ?? '').map((url): MenuAction => ({
    icon: 'open-in-new',
    label: t('chat.openLink', { url }),
    onPress: () => openLink(url),
  }));

  return (
    <Sheet overlay={overlay} title={dotted(formats.date(created_at), formats.time(created_at))}>
      {body ? (
        <Text selectable style={styles.text}>
          {body}
        </Text>
      ) : null}
      <Menu overlay={overlay} actions={[...links, canReport && report]} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { marginHorizontal: space.md, marginBottom: space.sm },
});
