import { MAX_STARS } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { TOUCH_TARGET } from '@/constants/layout';
import { useFormats } from '@/hooks/use-formats';

export const STARS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

function iconOf(star: number, value: number): IconName {
  const toNearestHalf = Math.round(value * 2) / 2;
  if (toNearestHalf >= star) return 'star';
  return toNearestHalf > star - 1 ? 'star-half' : 'star-outline';
}

export function Stars({ value, size = 16 }: { value: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  const stars = useFormats().number(value);
  return (
    <View
      accessible
      role="img"
      aria-label={t('ratings.stars', { count: value, stars })}
      style={styles.line}
    >
      {STARS.map((star) => (
        <Icon key={star} name={iconOf(star, value)} size={size} tone="star" />
      ))}
    </View>
  );
}

export function StarPicker({
  value,
  onChange,
}: {
  value: number;
  onChange: (stars: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('ratings.yours')} style={[styles.line, styles.picker]}>
      {STARS.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-checked={star === value}
          aria-label={t('ratings.stars', { count: star, stars: star })}
          onPress={() => onChange(star)}
          style={styles.target}
        >
          <Icon
            name={iconOf(star, value)}
            size={TOUCH_TARGET}
            tone={star <= value ? 'star' : 'outline'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  picker: { alignSelf: 'center' },
  target: { padding: 4 },
});
