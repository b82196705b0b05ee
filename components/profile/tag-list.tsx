import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/ui';

export function TagList({ names }: { names: readonly string[] }): ReactNode {
  if (names.length === 0) return null;
  return (
    <View style={styles.tags}>
      {names.map((name) => (
        <Tag key={name} label={name} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
