import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ControlProps } from '@/components/form/bind';
import { useRevealedFrame } from '@/components/form/field';
import { Chip, ChipGroup, Icon, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { space } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-font-scale';

/** Yes, no, or not said. A second tap takes an answer back. */
export function YesOrNo({
  icon,
  label,
  value,
  onChange,
  ref,
}: ControlProps<boolean> & { icon: IconName }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const frame = useRevealedFrame(ref);
  return (
    <View ref={frame} collapsable={false} style={isLargeText ? styles.stack : styles.row}>
      {!isLargeText && <Icon name={icon} size={20} tone="muted" />}
      <Text variant="label" style={!isLargeText && styles.label}>
        {label}
      </Text>
      <ChipGroup label={label}>
        {[true, false].map((answer) => (
          <Chip
            key={String(answer)}
            kind="radio"
            label={t(answer ? 'profileForm.yes' : 'profileForm.no')}
            selected={value === answer}
            onPress={() => onChange(value === answer ? null : answer)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -space.xs,
    paddingLeft: space.xs,
  },
  stack: { paddingLeft: space.xs },
  label: { flex: 1 },
});
