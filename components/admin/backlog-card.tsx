import type { Backlog } from '@tarima/contract';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc, Tag, Text, Touchable } from '@/components/ui';
import type { BacklogSection } from '@/constants/admin-sections';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useFormats } from '@/hooks/use-formats';
import { useMinute } from '@/hooks/use-minute';
import { dotted } from '@/utils/formats';

/** Every backlog is meant to be cleared daily. */
const OVERDUE_HOURS = 24;

interface BacklogCardProps {
  section: BacklogSection;
  backlog: Backlog;
}

export function BacklogCard({ section, backlog }: BacklogCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const now = useMinute();

  const { oldest_at } = backlog;
  const title = t(`admin.overview.${section.name}`);
  const count = formats.number(backlog.count);
  const age = oldest_at
    ? t('admin.overview.oldest', { age: formats.ago(oldest_at) })
    : t('admin.overview.clear');
  const isOverdue = oldest_at !== null && dayjs(now).diff(oldest_at, 'hour') >= OVERDUE_HOURS;
  const isPrimary = section.name === 'queue';
  const tone = isPrimary ? 'onPrimaryContainer' : 'text';

  return (
    <Touchable
      aria-label={dotted(`${title}: ${count}`, age)}
      onPress={() => router.push(section.href)}
      style={[styles.card, isPrimary && styles.primaryCard]}
    >
      <View style={styles.header}>
        <View style={styles.headerText}>
          <Text variant="display" tone={tone}>
            {count}
          </Text>
          <Text variant="subtitle" tone={tone}>
            {title}
          </Text>
        </View>
        <IconDisc icon={section.icon} look={isPrimary ? 'filled' : 'tonal'} size={48} />
      </View>
      <Tag
        icon={isOverdue ? 'warning-amber' : 'schedule'}
        look={isOverdue ? 'danger' : 'neutral'}
        label={age}
      />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexGrow: 1,
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.xl,
    backgroundColor: colors.containerLow,
  },
  primaryCard: { backgroundColor: colors.primaryContainer },
  header: { flexDirection: 'row', gap: space.sm },
  headerText: { flex: 1 },
}));
