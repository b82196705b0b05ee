import type { ReportCase, ReportTarget } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProfileLink } from '@/components/profile/profile-link';
import { Card, Icon, Tag, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useFormats } from '@/hooks/use-formats';
import { dotted } from '@/utils/formats';
import { formatReason } from '@/utils/reasons';
import { SuspendedTag } from '../members/member-row';
import { ReportedContentView } from './reported-content-view';
import { ResolutionButtons } from './resolution-buttons';

const TARGET_ICONS: Record<ReportTarget, IconName> = {
  post: 'article',
  comment: 'chat-bubble-outline',
  profile: 'person-outline',
  message: 'mail-outline',
  rating: 'star-outline',
};

interface ReportCardProps {
  reportCase: ReportCase;
}

/** One reported record, shown in place with all its reports. */
export function ReportCard({ reportCase }: ReportCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const { content, author, member, created_at } = reportCase;
  const targetName = t(`admin.targets.${content.type}`);
  const isSuspended = member.status === 'suspended';

  return (
    <Card role="article" aria-label={dotted(targetName, author?.display_name)} style={styles.card}>
      <View style={styles.header}>
        <Tag icon={TARGET_ICONS[content.type]} look="tonal" label={targetName} />
        {isSuspended && <SuspendedTag />}
        <Text variant="caption" tone="muted" style={styles.age}>
          {formats.ago(created_at)}
        </Text>
      </View>
      {author && (
        <View style={styles.author}>
          <ProfileLink profile={author} isSuspended={isSuspended} />
        </View>
      )}
      <ReportedContentView content={content} />
      <ReportReasons reportCase={reportCase} />
      <ResolutionButtons reportCase={reportCase} />
    </Card>
  );
}

function ReportReasons({ reportCase }: ReportCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.reasons}>
      <View style={styles.line}>
        <Icon name="flag" size={18} tone="error" />
        <Text variant="label" weight="semibold" tone="error">
          {t('admin.reports.count', { count: reportCase.report_count })}
        </Text>
      </View>
      {reportCase.reasons.map(({ reason, count }) => (
        <View key={reason} style={styles.line}>
          <Text variant="detail" selectable style={styles.reason}>
            {formatReason(reason, t)}
          </Text>
          <Text variant="label" tone="muted">{`×${count}`}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { marginHorizontal: space.md, marginBottom: 12 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  age: { marginLeft: 'auto' },
  author: { marginHorizontal: -space.md },
  reasons: {
    gap: 6,
    marginVertical: space.sm,
    padding: 12,
    borderRadius: radius.lg,
    backgroundColor: colors.container,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  reason: { flex: 1 },
}));
