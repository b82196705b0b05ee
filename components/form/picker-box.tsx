import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Text, Touchable, useBoxStyle } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { space } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-font-scale';

interface PickerBoxProps {
  label: string;
  icon?: IconName;
  /** What is chosen, in words. */
  text: string | null | undefined;
  placeholder: string;
  invalid?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like a box to type in, and opens a sheet or a picker. */
export function PickerBox({
  label,
  icon,
  text,
  placeholder,
  invalid,
  onPress,
  onClear,
}: PickerBoxProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={useBoxStyle({ invalid })}>
      <Touchable
        aria-label={text ? `${label}: ${text}` : label}
        onPress={onPress}
        style={styles.opener}
      >
        {icon && <Icon name={icon} size={22} tone="muted" />}
        <Text
          tone={text ? 'text' : 'muted'}
          numberOfLines={isLargeText ? 2 : 1}
          style={styles.text}
        >
          {text || placeholder}
        </Text>
      </Touchable>
      {text && onClear ? (
        <IconButton
          icon="close"
          tone="muted"
          label={t('controls.clear', { label })}
          onPress={onClear}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  text: { flex: 1 },
});
