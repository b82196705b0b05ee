import type { Concert } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag, Text } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useFormats } from '@/hooks/use-formats';
import { useMinute } from '@/hooks/use-minute';
import { getConcertStatus, getVenueClock } from '@/utils/concerts';

export function DateBlock({ concert }: { concert: Concert }): ReactNode {
  const formats = useFormats();
  const styles = useStyles();
  const { date } = getVenueClock(concert);
  return (
    <View accessible role="img" aria-label={formats.date(date)} style={styles.dateBlock}>
      <Text variant="caption" weight="bold" tone="onPrimary">
        {formats.date(date, 'MMM').toUpperCase()}
      </Text>
      <Text variant="title" weight="bold" tone="onPrimary">
        {formats.date(date, 'D')}
      </Text>
    </View>
  );
}

/** Nothing for a concert that is still to come. */
export function ConcertStatusTag({ concert }: { concert: Concert }): ReactNode {
  const { t } = useTranslation();
  const status = getConcertStatus(concert, useMinute());
  if (status === 'upcoming') return null;
  return (
    <Tag
      look={status === 'cancelled' ? 'danger' : 'tonal'}
      label={t(`concerts.status.${status}`)}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  dateBlock: {
    minWidth: 56,
    alignItems: 'center',
    padding: space.sm,
    paddingBottom: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.primary,
  },
}));
