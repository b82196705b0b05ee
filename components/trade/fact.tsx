import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/themes';
import { TEXT_STYLES } from '@/constants/typography';
import { useFontScale } from '@/hooks/use-font-scale';

interface FactProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  numberOfLines?: number;
}

/** A detail of a post, after a small icon. */
export function Fact({ icon, text, tone = 'muted', numberOfLines }: FactProps): ReactNode {
  const lineHeight = TEXT_STYLES.detail.lineHeight * useFontScale();
  return (
    <View style={styles.fact}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <Text variant="detail" tone={tone} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: 6 },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
