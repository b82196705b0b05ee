import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useMinute } from '@/hooks/use-minute';
import { dotted } from '@/utils/formats';
import { useDayFormatter } from './use-day-formatter';

export function DayHeading({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const formatDay = useDayFormatter();
  const now = dayjs(useMinute());
  return (
    <Text variant="section" role="heading" aria-level={2} style={styles.heading}>
      {dotted(
        now.isSame(date, 'day') && t('concerts.today'),
        now.add(1, 'day').isSame(date, 'day') && t('concerts.tomorrow'),
        formatDay(date),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.sm },
});
