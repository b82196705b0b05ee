import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { space } from '@/constants/layout';
import { useFormats } from '@/hooks/use-formats';

interface DistanceProps {
  km: number;
  /** Measured to a town's centre, so metres would promise too much. */
  approximate: boolean;
}

export function Distance({ km, approximate }: DistanceProps): ReactNode {
  const formats = useFormats();
  const roughly = `≈\u00a0${formats.number(Math.max(1, Math.round(km)))}\u00a0km`;
  return (
    <View style={styles.distance}>
      <Icon name="near-me" size={14} tone="primary" />
      <Text variant="label" tone="primary">
        {approximate ? roughly : formats.distance(km)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  distance: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
