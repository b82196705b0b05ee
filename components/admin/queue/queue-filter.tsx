import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { space } from '@/constants/layout';
import { useQueueSummary } from '@/hooks/review-queue';
import { useFormats } from '@/hooks/use-formats';
import { dotted } from '@/utils/formats';

interface QueueFilterProps {
  concertsSoon: boolean;
  onChange: (concertsSoon: boolean) => void;
}

export function QueueFilter({ concertsSoon, onChange }: QueueFilterProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const summary = useQueueSummary().data;
  return (
    <View role="radiogroup" aria-label={t('admin.overview.queue')} style={styles.filter}>
      <ChipRow>
        <Chip
          kind="radio"
          label={dotted(t('admin.queue.all'), summary && formats.number(summary.count))}
          selected={!concertsSoon}
          onPress={() => onChange(false)}
        />
        <Chip
          kind="radio"
          icon={KIND_ICONS.concert}
          label={dotted(
            t('admin.queue.concertsSoon'),
            summary && formats.number(summary.concerts_soon),
          )}
          selected={concertsSoon}
          onPress={() => onChange(true)}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingBottom: space.xs },
});
