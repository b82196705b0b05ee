import type { ProfileSummary } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/themes';
import { useFormats } from '@/hooks/use-formats';
import { Icon } from './icon';
import { Text } from './text';

interface RatingLineProps {
  profile: Pick<ProfileSummary, 'rating_avg' | 'rating_count'>;
  tone?: Tone;
}

/** A star, then "4.5 (2)". Nothing for a profile that nobody has rated. */
export function RatingLine({ profile, tone }: RatingLineProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const count = profile.rating_count;
  if (count === 0) return null;

  const average = formats.rating(profile.rating_avg);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rated', { average, count })}
      style={styles.line}
    >
      <Icon name="star" size={16} tone={tone ?? 'star'} />
      <Text variant="label" tone={tone}>{`${average} (${formats.number(count)})`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
