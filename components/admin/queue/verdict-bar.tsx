import { PRESET_REASONS } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip, ChipRow, IconButton, Text } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { formatReason } from '@/utils/reasons';
import { ButtonRow } from '../button-row';
import type { VerdictControls } from './verdict-controls';

/** The verdicts on a phone, pinned within reach of the thumb. */
export function VerdictBar({ controls }: { controls: VerdictControls }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const disabled = controls.isCoolingDown;

  return (
    <View style={[styles.bar, { paddingBottom: bottom + 12 }]}>
      <View role="group" aria-label={t('admin.queue.rejectAs')}>
        <ChipRow>
          <Text variant="label" tone="error" style={styles.reasonsLabel}>
            {t('admin.queue.rejectAs')}
          </Text>
          {PRESET_REASONS.map((reason) => (
            <Chip
              key={reason}
              label={formatReason(reason, t)}
              disabled={disabled}
              onPress={() => controls.reject(reason)}
            />
          ))}
        </ChipRow>
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="chevron-left"
          label={t('admin.queue.previous')}
          disabled={!controls.hasPrevious}
          onPress={controls.selectPrevious}
        />
        <View style={styles.verdicts}>
          <ButtonRow
            buttons={[
              {
                look: 'danger',
                label: t('admin.queue.reject'),
                disabled,
                onPress: controls.openRejectionPrompt,
              },
              { label: t('admin.queue.approve'), disabled, onPress: controls.approve },
            ]}
          />
        </View>
        <IconButton
          icon="chevron-right"
          label={t('admin.queue.next')}
          disabled={!controls.hasNext}
          onPress={controls.selectNext}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    gap: space.sm,
    paddingTop: space.sm,
    overflow: 'hidden',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.containerLow,
  },
  reasonsLabel: { alignSelf: 'center' },
  buttons: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  verdicts: { flex: 1, marginHorizontal: space.xs },
}));
