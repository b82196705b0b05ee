import type { AdminAction } from '@tarima/contract';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconDisc, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/layout';
import { useFormats } from '@/hooks/use-formats';
import { dotted } from '@/utils/formats';
import { formatReason } from '@/utils/reasons';

const DECISION_ICONS: Record<AdminAction['decision'], ComponentProps<typeof IconDisc>> = {
  approved: { icon: 'check', look: 'tonal' },
  rejected: { icon: 'close', look: 'danger' },
  removed: { icon: 'gavel', look: 'danger' },
  dismissed: { icon: 'outlined-flag', look: 'neutral' },
  suspended: { icon: 'pause', look: 'danger' },
  restored: { icon: 'play-arrow', look: 'tonal' },
  answered: { icon: 'reply', look: 'tonal' },
  closed: { icon: 'lock-outline', look: 'neutral' },
};

interface ActionRowProps {
  action: AdminAction;
  /** Makes a decision about a post open that post. */
  linksToPost: boolean;
}

export function ActionRow({ action, linksToPost }: ActionRowProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { decision, target_type, target_id, member, reason, admin, created_at } = action;
  const detail = dotted(member?.display_name, reason && formatReason(reason, t));
  const isLink = linksToPost && target_type === 'post';

  const content = (
    <>
      <IconDisc {...DECISION_ICONS[decision]} />
      <View style={styles.columns}>
        <View style={styles.summary}>
          <Text variant="subtitle">
            {t(`admin.actions.decision.${decision}`, { target: t(`admin.targets.${target_type}`) })}
          </Text>
          {detail ? <Text variant="detail">{detail}</Text> : null}
        </View>
        <Text variant="caption" weight="regular" tone="muted" style={styles.attribution}>
          {dotted(formats.date(created_at, 'D MMM YYYY, HH:mm'), admin.email)}
        </Text>
      </View>
      <View style={styles.chevron}>{isLink && <Icon name="chevron-right" tone="muted" />}</View>
    </>
  );

  if (!isLink) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => router.push(`/admin/posts/${target_id}`)} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  // The attribution stands beside the summary where both fit, and wraps under it otherwise.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 2,
    marginLeft: space.md,
    marginRight: space.xs,
  },
  summary: { flexGrow: 1, width: 360, maxWidth: '100%' },
  attribution: { maxWidth: '100%' },
  chevron: { width: 24 },
});
