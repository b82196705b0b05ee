import type { Ticket } from '@tarima/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Mark } from '@/components/shell/mark';
import { Card, Tag, Text } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useFormats } from '@/hooks/use-formats';

const STATUS_ICONS = { open: 'schedule', answered: 'check', closed: 'lock-outline' } as const;

interface TicketCardProps {
  ticket: Ticket;
  /** Who wrote it, shown between the message and the reply. */
  sender?: ReactNode;
}

export function TicketCard({
  ticket,
  sender,
  children,
}: PropsWithChildren<TicketCardProps>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const { subject, message, status, admin_reply, created_at } = ticket;

  return (
    <Card role="article" aria-label={subject} style={styles.card}>
      <View style={[styles.line, styles.apart]}>
        <Tag
          icon={STATUS_ICONS[status]}
          label={t(`support.status.${status}`)}
          look={status === 'answered' ? 'tonal' : 'neutral'}
        />
        <Text variant="caption" tone="muted">
          {formats.ago(created_at)}
        </Text>
      </View>
      <Text variant="section">{subject}</Text>
      <Text tone="muted" selectable>
        {message}
      </Text>
      {sender}
      {admin_reply ? (
        <View style={styles.reply}>
          <View style={styles.line}>
            <Mark size={20} />
            <Text variant="label" tone="primary">
              {t('support.team')}
            </Text>
          </View>
          <Text selectable>{admin_reply}</Text>
        </View>
      ) : null}
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { marginHorizontal: space.md, marginBottom: 12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  apart: { justifyContent: 'space-between' },
  reply: {
    gap: space.sm,
    marginTop: space.xs,
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.container,
  },
}));
