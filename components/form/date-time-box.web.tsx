import { useState, type CSSProperties, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, useBoxStyle } from '@/components/ui';
import { space } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/contexts/theme';
import type { DateTimeBoxProps } from './date-time-props';

const BARE_INPUT: CSSProperties = {
  flex: 1,
  width: 0,
  alignSelf: 'stretch',
  marginRight: space.sm,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: TEXT_STYLES.body.fontFamily,
  fontSize: TEXT_STYLES.body.fontSize,
};

export function DateTimeBox({
  mode,
  min,
  clearable = false,
  label,
  invalid,
  value,
  onChange,
}: DateTimeBoxProps): ReactNode {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={useBoxStyle({ focused, invalid })}>
      <input
        type={mode}
        min={min}
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value || null)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...BARE_INPUT, color: colors.text, colorScheme: dark ? 'dark' : 'light' }}
      />
      {clearable && value ? (
        <IconButton
          icon="close"
          tone="muted"
          label={t('controls.clear', { label })}
          onPress={() => onChange(null)}
        />
      ) : null}
    </View>
  );
}
